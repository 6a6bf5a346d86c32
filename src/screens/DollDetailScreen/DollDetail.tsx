import { usePersonalPhotos } from '@vitrine/client';
import { getCoverImageKey, type Item } from '@vitrine/domain';
import { useState } from 'react';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { ShareSheet } from '../../components/ShareSheet';
import { useRootNavigation } from '../../navigation/routes';
import { AddPhotoSheet } from './AddPhotoSheet';
import { DetailActions } from './DetailActions';
import { DetailCard } from './DetailCard';
import { DetailLayout } from './DetailLayout';
import { DetailSummary } from './DetailSummary';
import { HeroPhoto } from './HeroPhoto';
import { MyPhotosCard } from './MyPhotosCard';
import { PhotoUploadStatus } from './PhotoUploadStatus';

const PENDING_PHOTO_WORDING = {
  title: 'Leave without your photo?',
  message: "The photo hasn't been uploaded yet, and it may be lost.",
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay',
};

interface DollDetailProps {
  item: Item;
  isRemoving: boolean;
  onRemove: () => void;
}

export function DollDetail({ item, isRemoving, onRemove }: DollDetailProps) {
  const navigation = useRootNavigation();
  const photos = usePersonalPhotos(item);
  const [openSheet, setOpenSheet] = useState<'share' | 'addPhoto' | null>(null);
  const coverImageKey = getCoverImageKey(item);

  const closeSheet = () => setOpenSheet(null);
  const shareDoll = () => setOpenSheet('share');
  const addPhoto = photos.canAddPhoto ? () => setOpenSheet('addPhoto') : undefined;
  const openPhoto = (imageKey: string) =>
    navigation.navigate('PhotoViewer', { dollId: item.dollId, imageKey });
  const openCover = coverImageKey === null ? undefined : () => openPhoto(coverImageKey);

  // Without a cover, the photo was added from the top of the screen and its progress belongs there.
  const uploadStatus = <PhotoUploadStatus photos={photos} />;
  const { upload } = photos;
  const hasPendingPhoto = upload !== null && (upload.errorMessage === null || upload.canRetry);

  return (
    <>
      <DetailLayout
        title={item.catalogDoll.title}
        renderPhoto={(frame) => (
          <HeroPhoto item={item} frame={frame} onOpen={openCover} onAddPhoto={addPhoto} />
        )}
        onBack={navigation.goBack}
        onOpenPhoto={openCover}
        onShare={shareDoll}
      >
        <ConnectionBanner />
        {coverImageKey === null && uploadStatus}
        <DetailSummary item={item} onShare={shareDoll} />
        <DetailCard item={item} source="catalog" />
        <DetailCard item={item} source="personal" />
        <MyPhotosCard item={item} onOpenPhoto={openPhoto} onAddPhoto={addPhoto}>
          {coverImageKey !== null && uploadStatus}
        </MyPhotosCard>
        <DetailActions item={item} isRemoving={isRemoving} onRemove={onRemove} />
      </DetailLayout>
      <ShareSheet item={item} isOpen={openSheet === 'share'} onClose={closeSheet} />
      <AddPhotoSheet
        item={item}
        isOpen={openSheet === 'addPhoto'}
        onPick={photos.addPhoto}
        onClose={closeSheet}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={hasPendingPhoto && !isRemoving}
        wording={PENDING_PHOTO_WORDING}
      />
    </>
  );
}
