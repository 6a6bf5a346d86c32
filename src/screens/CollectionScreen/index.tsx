import { useCollectionStatus } from '@vitrine/client';
import { IconButton } from '../../components/IconButton';
import { ItemListScreen } from '../../components/itemList/ItemListScreen';
import { useShakeListener } from '../../hooks/useShakeListener';
import { useIsSelecting } from '../../store/selectionStore';
import { useIsSheetOpen } from '../../store/sheetStore';
import { useRandomDoll } from './useRandomDoll';

export function CollectionScreen() {
  return (
    <>
      <ItemListScreen status="owned" extraButton={<RandomDollButton />} />
      <ShakeListener />
    </>
  );
}

function RandomDollButton() {
  const openRandomDoll = useRandomDoll();
  return <IconButton icon="shuffle" label="Random doll" onPress={openRandomDoll} />;
}

/** A component of its own, so that its subscriptions do not re-render the screen. */
function ShakeListener() {
  const openRandomDoll = useRandomDoll();
  const isReady = useCollectionStatus() === 'ready';
  const isSelecting = useIsSelecting();
  const isSheetOpen = useIsSheetOpen();
  useShakeListener(openRandomDoll, isReady && !isSelecting && !isSheetOpen);
  return null;
}
