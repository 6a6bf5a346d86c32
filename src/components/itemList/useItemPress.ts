import { formatBrandAndYear, type Item } from '@vitrine/domain';
import { use } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useRootNavigation } from '../../navigation/routes';
import { toggleDollSelection, useIsDollSelected } from '../../store/selectionStore';
import type { TouchableProps } from '../Touchable';
import { ItemListContext } from './ItemListContext';

function describeItem({ catalogDoll, quantity }: Item): string {
  const description = `${catalogDoll.title}, ${formatBrandAndYear(catalogDoll)}`;
  return quantity > 1 ? `${description}, quantity ${quantity}` : description;
}

/** Returns the behaviour of a tile or row: a press opens it, and a long press starts selecting. */
export function useItemPress(item: Item) {
  const { dollId } = item;
  const { canEditItems, isSelecting } = use(ItemListContext);
  const { haptics } = useServices();
  const navigation = useRootNavigation();
  const isSelected = useIsDollSelected(dollId);

  function openItem() {
    Keyboard.dismiss();
    navigation.navigate('DollDetail', { dollId });
  }

  function selectItem() {
    haptics.playFeedback('selection');
    toggleDollSelection(dollId);
  }

  const modeProps: TouchableProps = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: () => toggleDollSelection(dollId) }
    : { onPress: openItem };
  const onLongPress = canEditItems ? selectItem : undefined;
  return {
    isSelecting,
    isSelected,
    pressProps: { 'aria-label': describeItem(item), onLongPress, ...modeProps },
  };
}
