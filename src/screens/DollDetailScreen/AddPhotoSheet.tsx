import { useSession, type LocalPhoto } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { Button } from '../../components/Button';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { useRootNavigation } from '../../navigation/routes';

interface AddPhotoSheetProps {
  item: Item;
  isOpen: boolean;
  onPick: (photo: LocalPhoto) => void;
  onClose: () => void;
}

/** Picks a personal photo. For a doll without a catalog photo it also leads to Catalog Edit. */
export function AddPhotoSheet({ item, ...sheetProps }: AddPhotoSheetProps) {
  const navigation = useRootNavigation();
  const { showNotice } = useSession();

  function openCatalogEdit() {
    sheetProps.onClose();
    navigation.navigate('CatalogEdit', { dollId: item.dollId });
  }

  return (
    <PhotoSourceSheet
      {...sheetProps}
      title="Add to my photos"
      subtitle="Only you can see it. It never enters the shared catalog."
      onError={(message) => showNotice({ message, tone: 'error' })}
    >
      {item.catalogDoll.imageKey === null && (
        <Button label="Add a photo for everyone instead" variant="text" onPress={openCatalogEdit} />
      )}
    </PhotoSourceSheet>
  );
}
