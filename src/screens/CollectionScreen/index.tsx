import { useCollectionStatus } from '@vitrine/client';
import { IconButton } from '../../components/IconButton';
import { ItemListScreen } from '../../components/itemList/ItemListScreen';
import { useShakeListener } from '../../hooks/useShakeListener';
import { useIsSelecting } from '../../store/selectionStore';
import { useIsSheetOpen } from '../../store/sheetStore';
import { useRandomDoll } from './useRandomDoll';

export function CollectionScreen() {
  const openRandomDoll = useRandomDoll();
  const isReady = useCollectionStatus() === 'ready';
  const isSelecting = useIsSelecting();
  const isSheetOpen = useIsSheetOpen();
  useShakeListener(openRandomDoll, isReady && !isSelecting && !isSheetOpen);

  return (
    <ItemListScreen
      status="owned"
      extraButton={<IconButton icon="shuffle" label="Random doll" onPress={openRandomDoll} />}
    />
  );
}
