import { useConnection, usePersonalPhotos } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import {
  chevronBack,
  chevronForward,
  close,
  star,
  starOutline,
  trashOutline,
} from 'ionicons/icons';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { Modal } from '../../../components/Modal';
import styles from './PhotoViewer.module.css';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  item: Item;
  initialKey: string;
  onClose: () => void;
}

/** Shows the catalog photo and the user's own photos of `item`, one at a time. */
export function PhotoViewer({ item, initialKey, onClose }: PhotoViewerProps) {
  const { title, imageKey: catalogKey } = item.catalogDoll;
  const imageKeys = [catalogKey, ...item.photoKeys].filter((key) => key !== null);
  const [requestedIndex, setRequestedIndex] = useState(imageKeys.indexOf(initialKey));
  const index = Math.min(requestedIndex, imageKeys.length - 1);
  const imageKey = imageKeys[index];
  if (imageKey === undefined) return null;

  const sourceLabel = imageKey === catalogKey ? 'Catalog photo' : 'My photo';
  const stepIndex = (step: number) =>
    setRequestedIndex((index + step + imageKeys.length) % imageKeys.length);

  return (
    <Modal className={styles.viewer} aria-label={`Photos of ${title}`} onClose={onClose}>
      <div className={styles.header}>
        <div>
          <h2>{title}</h2>
          <p aria-live="polite">
            {sourceLabel} · {index + 1} of {imageKeys.length}
          </p>
        </div>
        <IconButton icon={close} label="Close" onClick={onClose} />
      </div>
      <ZoomablePhoto
        key={imageKey}
        imageKey={imageKey}
        description={`${sourceLabel} of ${title}`}
      />
      <div className={styles.footer}>
        {imageKeys.length > 1 && (
          <IconButton icon={chevronBack} label="Previous photo" onClick={() => stepIndex(-1)} />
        )}
        {imageKey !== catalogKey && (
          <PersonalPhotoActions item={item} photoKey={imageKey} onRemoved={onClose} />
        )}
        {imageKeys.length > 1 && (
          <IconButton icon={chevronForward} label="Next photo" onClick={() => stepIndex(1)} />
        )}
      </div>
    </Modal>
  );
}

interface PersonalPhotoActionsProps {
  item: Item;
  photoKey: string;
  onRemoved: () => void;
}

function PersonalPhotoActions({ item, photoKey, onRemoved }: PersonalPhotoActionsProps) {
  const { canEditItems } = useConnection();
  const { setCoverPhoto, removePhoto } = usePersonalPhotos(item);
  const isCover = photoKey === item.coverPhotoKey;

  async function handleRemove() {
    const { savedEdits } = await removePhoto(photoKey);
    if (savedEdits.length > 0) onRemoved();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isCover ? star : starOutline}
        disabled={!canEditItems}
        onClick={() => setCoverPhoto(isCover ? null : photoKey)}
      >
        {isCover ? 'Stop using as cover' : 'Use as cover'}
      </Button>
      <IconButton
        variant="danger"
        icon={trashOutline}
        label="Remove photo"
        disabled={!canEditItems}
        onClick={handleRemove}
      />
    </>
  );
}
