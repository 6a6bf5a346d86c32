import { useMutation } from '@tanstack/react-query';
import {
  createItemEdit,
  getValuesWithoutPhoto,
  getValuesWithPhoto,
  MAX_PERSONAL_PHOTO_COUNT,
  type Item,
} from '@vitrine/domain';
import { useSession } from '../hooks/ClientProvider';
import { useConnection } from '../hooks/syncHooks';
import { useItemActions } from '../hooks/useItemActions';
import { convertToFailure } from '../requests/convertToFailure';
import { RequestError } from '../requests/requestResult';
import type { Session } from '../session/session';
import {
  getUploadFailureMessage,
  usePhotoUpload,
  type LocalPhoto,
  type PhotoUpload,
} from './usePhotoUpload';

export const PHOTO_LIMIT_MESSAGE = `A doll holds up to ${MAX_PERSONAL_PHOTO_COUNT} of your photos. Remove one to add another.`;

/** Appends `photoKey` to the item's current photos, whatever another device added meanwhile. */
async function attachPhoto(session: Session, item: Item, photoKey: string): Promise<void> {
  const values = getValuesWithPhoto(item, photoKey);
  if ((values.photoKeys?.length ?? 0) > MAX_PERSONAL_PHOTO_COUNT) {
    throw new RequestError({ kind: 'rejected', message: PHOTO_LIMIT_MESSAGE });
  }
  const { conflicts, failure } = await session.editItems([createItemEdit(item, values)]);
  if (failure) throw new RequestError(failure);

  const latestItem = conflicts[0]?.item;
  if (latestItem === undefined) return;
  if (latestItem.removedAt !== null) {
    throw new RequestError({ kind: 'rejected', message: 'This doll was removed.' });
  }
  return attachPhoto(session, latestItem, photoKey);
}

export type PersonalPhotos = ReturnType<typeof usePersonalPhotos>;

/** The user's own photos of `item`. They never enter the catalog. */
export function usePersonalPhotos(item: Item) {
  const session = useSession();
  const { setItemFields } = useItemActions();
  const { canEditCatalog } = useConnection();
  const { upload, startUpload, clearUpload } = usePhotoUpload('personal');

  const mutation = useMutation({
    mutationFn: async ({ key, completion }: PhotoUpload) => {
      const result = await completion;
      if (result.kind !== 'ok') throw new RequestError(result);
      await attachPhoto(session, item, key);
      clearUpload();
    },
  });
  const failure = mutation.error && convertToFailure(mutation.error);
  const canRetry = failure !== null && failure.kind !== 'rejected';
  const hasRoom = item.photoKeys.length < MAX_PERSONAL_PHOTO_COUNT;

  return {
    canAddPhoto: canEditCatalog && hasRoom && !mutation.isPending && !canRetry,
    addPhoto: (photo: LocalPhoto) => mutation.mutate(startUpload(photo)),
    upload: upload && {
      previewUri: upload.photo.uri,
      progress: upload.progress,
      errorMessage: failure && getUploadFailureMessage(failure),
      canRetry,
    },
    retryUpload(): void {
      if (upload) mutation.mutate(startUpload(upload.photo, upload.key));
    },
    discardUpload(): void {
      clearUpload();
      mutation.reset();
    },
    removePhoto: (photoKey: string) => setItemFields([item], getValuesWithoutPhoto(item, photoKey)),
    /** Null shows the catalog photo again. */
    setCoverPhoto: (coverPhotoKey: string | null) => setItemFields([item], { coverPhotoKey }),
  };
}
