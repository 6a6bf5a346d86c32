import { useImageUri, type CatalogEditor } from '@vitrine/client';
import { imagesOutline, refresh } from 'ionicons/icons';
import { PHOTO_FILE_TYPES, readPhotoFile } from '../../services/readPhotoFile';
import { Button } from '../Button';
import { FileButton } from '../FileButton';
import { ProgressBar } from '../ProgressBar';
import { Silhouette } from '../Silhouette';
import styles from './CatalogEditDialog.module.css';

export function CatalogPhotoField({ photo }: { photo: CatalogEditor['photo'] }) {
  const storedUri = useImageUri(photo.imageKey, 'thumbnail');
  const uri = photo.previewUri ?? storedUri;
  const isUploading = photo.uploadProgress !== null;

  return (
    <div className={styles.photoField}>
      <div className={styles.preview}>
        {uri === null ? <Silhouette /> : <img src={uri} alt="Catalog photo" />}
      </div>
      <div className={styles.photoActions}>
        <FileButton
          variant="secondary"
          icon={imagesOutline}
          accept={PHOTO_FILE_TYPES}
          disabled={isUploading}
          onChooseFiles={async ([file]) => photo.select(await readPhotoFile(file))}
        >
          {uri === null ? 'Add a photo' : 'Replace photo'}
        </FileButton>
        {photo.uploadProgress !== null && (
          <ProgressBar label="Uploading photo" fraction={photo.uploadProgress} />
        )}
        {photo.errorMessage && !photo.isRetryOffered ? (
          <p role="alert">{photo.errorMessage}</p>
        ) : (
          <p>JPEG or PNG, up to 15 MB</p>
        )}
        {photo.hasFailedUpload && !photo.isRetryOffered && (
          <Button variant="outline" icon={refresh} onClick={() => photo.retryUpload()}>
            Retry upload
          </Button>
        )}
        {uri !== null && (
          <Button variant="text" disabled={isUploading} onClick={photo.remove}>
            Remove photo
          </Button>
        )}
      </div>
    </div>
  );
}
