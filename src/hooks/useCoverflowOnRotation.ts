import type { ItemStatus } from '@vitrine/domain';
import { Keyboard } from 'react-native';
import { useRootNavigation } from '../navigation/routes';
import { useIsSelecting } from '../store/selectionStore';
import { useIsSheetOpen } from '../store/sheetStore';
import { useOrientationChange } from './useOrientationChange';

/** Opens Coverflow when the focused list turns to landscape, unless that would interrupt a task. */
export function useCoverflowOnRotation(status: ItemStatus): void {
  const navigation = useRootNavigation();
  const isSheetOpen = useIsSheetOpen();
  const isSelecting = useIsSelecting();

  useOrientationChange((orientation) => {
    if (orientation !== 'landscape' || !navigation.isFocused()) return;
    if (isSheetOpen || isSelecting) return;
    Keyboard.dismiss();
    navigation.navigate('Coverflow', { status });
  });
}
