import { useState } from 'react';
import { RequestError } from '../requests/requestResult';
import { getUploadFailureMessage, usePhotoUpload, type LocalPhoto } from './usePhotoUpload';

export interface PreparedPhoto {
  imageKey: string | null;
  /** True when the upload failed and can be retried; `imageKey` is then the photo without it. */
  isPending: boolean;
}

/** The photo field of Catalog Edit. A chosen photo uploads at once, while the user keeps typing. */
export function useCatalogPhoto(storedImageKey: string | null) {
  const { upload, startUpload, clearUpload } = usePhotoUpload('catalog');
  const [isRemoved, setIsRemoved] = useState(false);
  const [pickerErrorMessage, setPickerErrorMessage] = useState<string | null>(null);

  const imageKey = isRemoved ? null : storedImageKey;
  const failure = upload?.result && upload.result.kind !== 'ok' ? upload.result : null;
  const chosenUpload = failure?.kind === 'rejected' ? null : upload;

  return {
    imageKey,
    previewUri: chosenUpload?.photo.uri ?? null,
    uploadProgress: upload?.result === null ? upload.progress : null,
    errorMessage: pickerErrorMessage ?? (failure && getUploadFailureMessage(failure)),
    hasFailedUpload: chosenUpload !== null && failure !== null,
    isChanged: chosenUpload !== null || imageKey !== storedImageKey,
    showError: setPickerErrorMessage,

    select(photo: LocalPhoto): void {
      setPickerErrorMessage(null);
      startUpload(photo);
    },

    retryUpload(): void {
      if (chosenUpload) startUpload(chosenUpload.photo, chosenUpload.key);
    },

    /** Drops the chosen photo if there is one, else the doll's stored photo. */
    remove(): void {
      setPickerErrorMessage(null);
      if (chosenUpload === null) setIsRemoved(true);
      clearUpload();
    },

    /** Waits for the upload, after restarting one that failed. Throws if the file is rejected. */
    async prepareForSave(): Promise<PreparedPhoto> {
      if (chosenUpload === null) return { imageKey, isPending: false };
      const { key, photo } = chosenUpload;
      const result = await (failure ? startUpload(photo, key) : chosenUpload).completion;
      if (result.kind === 'rejected') throw new RequestError(result);
      return result.kind === 'ok'
        ? { imageKey: key, isPending: false }
        : { imageKey, isPending: true };
    },
  };
}
