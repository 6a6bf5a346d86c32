import type { CatalogDoll } from '@vitrine/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { readUpload } from '../media/uploadRecord';
import { createRequestError } from '../common/errors';
import { getUploadReference } from '../common/references';

/**
 * Throws unless `doll.imageKey` is null, a catalog photo that `userId` uploaded, or a photo that
 * the doll has had before, which is how a revision is restored.
 */
export async function assertPhotoIsAttachable(
  firestore: Firestore,
  transaction: Transaction,
  doll: CatalogDoll,
  userId: string,
): Promise<void> {
  if (doll.imageKey === null) return;
  const upload = await readUpload(firestore, transaction, doll.imageKey);
  const isCatalogPhoto = upload?.state === 'stored' && upload.purpose === 'catalog';
  if (isCatalogPhoto && (upload.userId === userId || upload.dollIds.includes(doll.id))) return;
  throw createRequestError(
    'failed-precondition',
    `imageKey ${doll.imageKey} is not a stored catalog upload of user ${userId}.`,
    { userMessage: 'This photo is no longer available. Choose it again.' },
  );
}

/** Marks the photo of `doll` as permanent, since a revision now refers to it. */
export function markPhotoAsUsed(
  firestore: Firestore,
  transaction: Transaction,
  doll: CatalogDoll,
): void {
  if (doll.imageKey === null) return;
  transaction.update(getUploadReference(firestore, doll.imageKey), {
    dollIds: FieldValue.arrayUnion(doll.id),
    cleanUpAt: null,
  });
}
