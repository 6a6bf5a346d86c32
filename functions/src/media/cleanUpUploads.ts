import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { readPages } from '../common/readPages';
import { getUploadReference } from '../common/references';
import { createRemovalUpdate, deletePhotoFiles, isPhotoInUse } from './deletePhoto';
import type { ObjectStore } from './objectStore';
import { readUpload, UNUSED_UPLOAD_RETENTION_MS } from './uploadRecord';

/** Marks an unused upload as removed and returns true, or schedules its next examination. */
function markIfUnused(firestore: Firestore, key: string, now: number): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const upload = await readUpload(firestore, transaction, key);
    if (upload === undefined || upload.dollIds.length > 0) return false;

    // An item can drop a photo without telling the server, so its photos are examined again.
    const isInUse = await isPhotoInUse(firestore, transaction, key, upload);
    const cleanUpAt = Timestamp.fromMillis(now + UNUSED_UPLOAD_RETENTION_MS.personal);
    const update = isInUse ? { cleanUpAt } : createRemovalUpdate();
    transaction.update(getUploadReference(firestore, key), update);
    return !isInUse;
  });
}

/** Deletes the files of each upload that is due and that no doll, revision or item uses. */
export async function cleanUpUploads(
  firestore: Firestore,
  objectStore: ObjectStore,
  now: number,
): Promise<void> {
  const dueUploadsQuery = firestore
    .collection('uploads')
    .where('cleanUpAt', '<=', Timestamp.fromMillis(now))
    .orderBy('cleanUpAt');

  for await (const page of readPages(dueUploadsQuery)) {
    await Promise.all(
      page.map(async ({ id: key }) => {
        if (await markIfUnused(firestore, key, now)) {
          await deletePhotoFiles(firestore, objectStore, key);
        }
      }),
    );
  }
}
