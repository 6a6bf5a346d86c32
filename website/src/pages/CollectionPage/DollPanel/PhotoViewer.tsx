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
import { useEffect, useState } from 'react';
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
  const [imageKey, setImageKey] = useState(initialKey);
  const index = imageKeys.indexOf(imageKey);

  // The photo was removed, here or on another device.
  const isRemoved = index < 0;
  useEffect(() => {
    if (isRemoved) onClose();
  }, [isRemoved, onClose]);
  if (isRemoved) return null;

  const sourceLabel = imageKey === catalogKey ? 'Catalog photo' : 'My photo';
  const stepIndex = (step: number) =>
    setImageKey(imageKeys.at((index + step) % imageKeys.length) ?? imageKey);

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
        {imageKey !== catalogKey && <PersonalPhotoActions item={item} photoKey={imageKey} />}
        {imageKeys.length > 1 && (
          <IconButton icon={chevronForward} label="Next photo" onClick={() => stepIndex(1)} />
        )}
      </div>
    </Modal>
  );
}

function PersonalPhotoActions({ item, photoKey }: { item: Item; photoKey: string }) {
  const { canEditItems } = useConnection();
  const { setCoverPhoto, removePhoto } = usePersonalPhotos(item);
  const isCover = photoKey === item.coverPhotoKey;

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
        onClick={() => removePhoto(photoKey)}
      />
    </>
  );
}
