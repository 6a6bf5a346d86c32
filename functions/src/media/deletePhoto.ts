import { getPhotoPath } from '@vitrine/domain';
import { Filter, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getItemsCollection, getUploadReference } from '../common/references';
import type { ObjectStore } from './objectStore';
import type { UploadRecord } from './uploadRecord';

/** Tells whether a doll, a revision or one of the uploader's items, even a removed one, has `key`. */
export async function isPhotoInUse(
  firestore: Firestore,
  transaction: Transaction,
  key: string,
  upload: UploadRecord,
): Promise<boolean> {
  if (upload.dollIds.length > 0) return true;
  if (upload.userId === null || upload.state !== 'stored') return false;
  const itemsQuery = getItemsCollection(firestore, upload.userId)
    .where(
      Filter.or(
        Filter.where('photoKeys', 'array-contains', key),
        Filter.where('coverPhotoKey', '==', key),
      ),
    )
    .select()
    .limit(1);
  return !(await transaction.get(itemsQuery)).empty;
}

/**
 * Returns the record update that precedes `deletePhotoFiles`. From then on no doll can take the
 * photo, and `cleanUpUploads` deletes the files if the caller fails to.
 */
export function createRemovalUpdate() {
  return { state: 'removed', contentHash: null, cleanUpAt: Timestamp.now() };
}

export async function deletePhotoFiles(
  firestore: Firestore,
  objectStore: ObjectStore,
  key: string,
): Promise<void> {
  await Promise.all([
    objectStore.deleteObject(getPhotoPath(key, 'original')),
    objectStore.deleteObject(getPhotoPath(key, 'thumbnail')),
  ]);
  await getUploadReference(firestore, key).update({ cleanUpAt: null });
}
