import type { ImageContentType, MediaResult, PhotoPurpose } from '@vitrine/domain';
import { useState } from 'react';
import { useSession } from '../hooks/ClientProvider';
import { getFailureMessage, type RequestFailure } from '../requests/requestResult';

export const PHOTO_NOT_UPLOADED_MESSAGE = 'Photo not uploaded, retry.';

export interface LocalPhoto {
  /** A local URI for the preview. */
  uri: string;
  bytes: Uint8Array;
  contentType: ImageContentType;
}

export interface PhotoUpload {
  key: string;
  photo: LocalPhoto;
  /** The fraction of bytes sent, from 0 to 1. */
  progress: number;
  /** Null while the upload runs. */
  result: MediaResult | null;
  completion: Promise<MediaResult>;
}

export function getUploadFailureMessage(failure: RequestFailure): string {
  if (failure.kind === 'offline') return PHOTO_NOT_UPLOADED_MESSAGE;
  const message = getFailureMessage(failure);
  return failure.kind === 'rateLimited' ? `Photo not uploaded. ${message}` : message;
}

/** Tracks the upload of one photo at a time. Starting another upload replaces it. */
export function usePhotoUpload(purpose: PhotoPurpose) {
  const { mediaStore, createRandomId } = useSession();
  const [upload, setUpload] = useState<PhotoUpload | null>(null);

  /** A retry passes the `key` of its first attempt, so that it stores no second copy. */
  function startUpload(photo: LocalPhoto, key = createRandomId()): PhotoUpload {
    const updateUpload = (changes: Partial<PhotoUpload>) =>
      setUpload((current) => (current?.key === key ? { ...current, ...changes } : current));
    const completion = mediaStore.upload(key, photo.bytes, photo.contentType, {
      purpose,
      onProgress: (progress) => updateUpload({ progress }),
    });
    const startedUpload = { key, photo, progress: 0, result: null, completion };
    setUpload(startedUpload);
    void completion.then((result) => updateUpload({ result }));
    return startedUpload;
  }

  return { upload, startUpload, clearUpload: () => setUpload(null) };
}
