import { useItems, useSession } from '@vitrine/client';
import { pickRandomItem } from '@vitrine/domain';
import { useServices } from '../../context/ServicesContext';
import { useRootNavigation } from '../../navigation/routes';
import { useBrowsedItems } from '../../store/browseStore';

/** Returns a function that opens a random one of the owned dolls that Collection shows. */
export function useRandomDoll(): () => void {
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const { showNotice } = useSession();
  const ownedCount = useItems('owned').length;
  const matchingItems = useBrowsedItems('owned');

  return () => {
    const pick = pickRandomItem(matchingItems, ownedCount, Math.random);
    if (pick.kind === 'none') {
      showNotice({ message: pick.message });
      return;
    }
    haptics.playFeedback('impact');
    navigation.navigate('DollDetail', { dollId: pick.item.dollId });
  };
}
