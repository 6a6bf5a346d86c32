import { EMPTY_PERSONAL_FIELDS, REMOVED_ITEM_RETENTION_DAYS } from '@vitrine/domain';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { readUpload } from '../media/uploadRecord';
import { DAY_MS } from '../common/durations';
import { readPages } from '../common/readPages';
import { getUploadReference } from '../common/references';

const removalSchema = z.object({
  userId: z.string(),
  photoKeys: z.array(z.string()),
  removedAt: z.instanceof(Timestamp).nullable(),
  updatedAt: z.instanceof(Timestamp),
});

async function purgeItem(firestore: Firestore, reference: DocumentReference, now: number) {
  await firestore.runTransaction(async (transaction) => {
    const item = removalSchema.optional().parse((await transaction.get(reference)).data());
    if (item === undefined || item.removedAt === null) return;
    // removedAt comes from a device's clock; updatedAt is the server's time of the last edit.
    if (item.updatedAt.toMillis() > getRetentionCutoff(now)) return;

    const ownedPhotoKeys = [];
    for (const key of item.photoKeys) {
      const upload = await readUpload(firestore, transaction, key);
      if (upload?.purpose === 'personal' && upload.userId === item.userId) ownedPhotoKeys.push(key);
    }

    transaction.update(reference, {
      ...EMPTY_PERSONAL_FIELDS,
      photoKeys: [],
      coverPhotoKey: null,
      purgedAt: FieldValue.serverTimestamp(),
      syncedAt: FieldValue.serverTimestamp(),
    });
    for (const key of ownedPhotoKeys) {
      transaction.update(getUploadReference(firestore, key), {
        cleanUpAt: Timestamp.fromMillis(now),
      });
    }
  });
}

function getRetentionCutoff(now: number): number {
  return now - REMOVED_ITEM_RETENTION_DAYS * DAY_MS;
}

/**
 * Reduces each item whose retention period has ended to a tombstone, which tells a device that has
 * been offline about the removal, and makes its photos due for `cleanUpUploads`.
 */
export async function purgeRemovedItems(firestore: Firestore, now: number): Promise<void> {
  const expiredItemsQuery = firestore
    .collectionGroup('items')
    .where('purgedAt', '==', null)
    .where('removedAt', '<=', Timestamp.fromMillis(getRetentionCutoff(now)))
    .orderBy('removedAt')
    .select('removedAt');

  for await (const page of readPages(expiredItemsQuery)) {
    await Promise.all(page.map((item) => purgeItem(firestore, item.ref, now)));
  }
}
