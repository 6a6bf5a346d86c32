import { useItemActions } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { use, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../Button';
import { ItemListContext } from './ItemListContext';

export function GotItButton({ item, style }: { item: Item; style?: StyleProp<ViewStyle> }) {
  const { canEditItems, isSelecting } = use(ItemListContext);
  const { haptics } = useServices();
  const { moveItems } = useItemActions();
  // An ID instead of a flag, because the list recycles this button for other dolls.
  const [movingDollId, setMovingDollId] = useState<string | null>(null);

  async function moveToCollection() {
    setMovingDollId(item.dollId);
    const { savedEdits } = await moveItems([item], 'owned');
    setMovingDollId(null);
    if (savedEdits.length > 0) haptics.playFeedback('success');
  }

  return (
    <Button
      label="Got it"
      accessibilityLabel={`Got it: ${item.catalogDoll.title}`}
      icon="checkmark"
      variant="secondary"
      size="small"
      isLoading={movingDollId === item.dollId}
      disabled={!canEditItems || isSelecting}
      style={style}
      onPress={moveToCollection}
    />
  );
}
