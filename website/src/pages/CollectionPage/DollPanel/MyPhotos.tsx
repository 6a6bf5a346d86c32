import { usePersonalPhotos } from '@vitrine/client';
import { MAX_PERSONAL_PHOTO_COUNT, type Item } from '@vitrine/domain';
import { cameraOutline } from 'ionicons/icons';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DollPhoto } from '../../../components/DollPhoto';
import { FileButton } from '../../../components/FileButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { PHOTO_FILE_TYPES, readPhotoFile } from '../../../services/readPhotoFile';
import styles from './MyPhotos.module.css';
import { PanelSection } from './PanelSection';
import { PhotoViewer } from './PhotoViewer';

export function MyPhotos({ item }: { item: Item }) {
  const photos = usePersonalPhotos(item);
  const { upload } = photos;
  const [viewedKey, setViewedKey] = useState<string | null>(null);

  return (
    <PanelSection
      title="My photos"
      actions={
        <FileButton
          variant="text"
          icon={cameraOutline}
          accept={PHOTO_FILE_TYPES}
          disabled={!photos.canAddPhoto}
          onChooseFiles={async ([file]) => photos.addPhoto(await readPhotoFile(file))}
        >
          Add a photo
        </FileButton>
      }
    >
      <div className={styles.content}>
        <div className={styles.photos}>
          {item.photoKeys.map((photoKey, index) => (
            <button key={photoKey} type="button" onClick={() => setViewedKey(photoKey)}>
              <span className="visually-hidden">My photo {index + 1}</span>
              <DollPhoto doll={item.catalogDoll} imageKey={photoKey} />
              {photoKey === item.coverPhotoKey && <small>Cover</small>}
            </button>
          ))}
          {upload && !upload.errorMessage && (
            <div className={styles.upload} style={{ backgroundImage: `url(${upload.previewUri})` }}>
              <ProgressBar label="Uploading photo" fraction={upload.progress} />
            </div>
          )}
        </div>
        {upload?.errorMessage && (
          <Banner tone="danger">
            {upload.errorMessage}
            <div className={styles.uploadActions}>
              {upload.canRetry && (
                <Button variant="outline" onClick={photos.retryUpload}>
                  Retry
                </Button>
              )}
              <Button variant="outline" onClick={photos.discardUpload}>
                Discard
              </Button>
            </div>
          </Banner>
        )}
        <p>
          {item.photoKeys.length} of {MAX_PERSONAL_PHOTO_COUNT}. Only you can see these; they never
          enter the shared catalog.
        </p>
      </div>
      {viewedKey !== null && (
        <PhotoViewer item={item} initialKey={viewedKey} onClose={() => setViewedKey(null)} />
      )}
    </PanelSection>
  );
}
