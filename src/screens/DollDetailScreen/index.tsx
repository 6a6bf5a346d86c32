import { useItem, useItemActions } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { useState } from 'react';
import { MissingDollState } from '../../components/MissingDollState';
import type { RootScreenProps } from '../../navigation/routes';
import { DollDetail } from './DollDetail';
import { RemovedDollState } from './RemovedDollState';

export function DollDetailScreen({ navigation, route }: RootScreenProps<'DollDetail'>) {
  const item = useItem(route.params.dollId);
  const { removeItems } = useItemActions();
  // Keeps the details on screen, instead of the removed state, until the screen has closed.
  const [isRemoving, setIsRemoving] = useState(false);

  async function removeDoll(itemToRemove: Item) {
    setIsRemoving(true);
    const { savedEdits } = await removeItems([itemToRemove]);
    if (savedEdits.length > 0 && navigation.isFocused()) navigation.goBack();
    else setIsRemoving(false);
  }

  if (item === undefined) return <MissingDollState title="Doll" />;
  if (item.removedAt !== null && !isRemoving) return <RemovedDollState item={item} />;
  return (
    <DollDetail
      key={item.dollId}
      item={item}
      isRemoving={isRemoving}
      onRemove={() => void removeDoll(item)}
    />
  );
}
