import type { Firestore } from 'firebase-admin/firestore';
import { runUserTransaction } from '../common/authentication';
import { createRequestError } from '../common/errors';
import { getUploadReference } from '../common/references';
import { createRemovalUpdate, deletePhotoFiles, isPhotoInUse } from './deletePhoto';
import type { ObjectStore } from './objectStore';
import { readUpload } from './uploadRecord';

/** Deletes an unused photo that `userId` uploaded. An unknown or removed key is not an error. */
export async function removePhoto(
  firestore: Firestore,
  objectStore: ObjectStore,
  { userId, key }: { userId: string; key: string },
): Promise<void> {
  const isKnownKey = await runUserTransaction(firestore, userId, async (transaction) => {
    const upload = await readUpload(firestore, transaction, key);
    if (upload === undefined) return false;
    if (upload.userId !== userId) {
      throw createRequestError('permission-denied', `User ${userId} did not upload ${key}.`, {
        userMessage: 'Only the collector who added this photo can remove it.',
      });
    }
    if (await isPhotoInUse(firestore, transaction, key, upload)) {
      throw createRequestError('failed-precondition', `Photo ${key} is in use.`, {
        userMessage: 'This photo is still in use.',
      });
    }
    transaction.update(getUploadReference(firestore, key), createRemovalUpdate());
    return true;
  });
  if (isKnownKey) await deletePhotoFiles(firestore, objectStore, key);
}
