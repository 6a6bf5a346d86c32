import {
  getPhotoPath,
  MAX_PHOTO_BYTES,
  PHOTO_TOO_LARGE_MESSAGE,
  type PhotoPurpose,
} from '@vitrine/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { runUserTransaction } from '../common/authentication';
import { createRequestError } from '../common/errors';
import { consumeRateLimit } from '../common/rateLimit';
import { getUploadReference } from '../common/references';
import { deletePhotoFiles } from './deletePhoto';
import type { ObjectStore } from './objectStore';
import { processPhoto } from './processPhoto';
import { readUpload, UNUSED_UPLOAD_RETENTION_MS, type UploadRecord } from './uploadRecord';

interface PhotoUpload {
  userId: string;
  key: string;
  purpose: PhotoPurpose;
  bytes: Uint8Array;
}

function createUnavailableKeyError(key: string) {
  return createRequestError('already-exists', `Key ${key} belongs to another upload.`, {
    userMessage: 'This photo could not be stored. Choose it again.',
  });
}

/** Claims `key` for these bytes before any file is written, and returns the upload's state. */
function reserveKey(firestore: Firestore, { userId, key, purpose, bytes }: PhotoUpload) {
  const contentHash = createHash('sha256').update(bytes).digest('hex');

  return runUserTransaction(firestore, userId, async (transaction) => {
    const upload = await readUpload(firestore, transaction, key);
    const isRetry =
      upload?.userId === userId && upload.purpose === purpose && upload.contentHash === contentHash;
    if (upload !== undefined && !isRetry) throw createUnavailableKeyError(key);
    if (upload?.state === 'stored') return 'stored';

    await consumeRateLimit(firestore, transaction, { userId, action: 'upload' });
    const record: UploadRecord = { userId, purpose, contentHash, state: 'pending', dollIds: [] };
    transaction.set(getUploadReference(firestore, key), {
      ...record,
      cleanUpAt: Timestamp.fromMillis(Date.now() + UNUSED_UPLOAD_RETENTION_MS[purpose]),
    });
    return 'pending';
  });
}

/** Returns false when the upload was removed, or its account deleted, while it was pending. */
function markAsStored(firestore: Firestore, key: string): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const upload = await readUpload(firestore, transaction, key);
    if (upload?.state === 'removed') return false;
    transaction.update(getUploadReference(firestore, key), { state: 'stored' });
    return true;
  });
}

/** Stores a photo and its thumbnail. Repeating an upload of the same bytes is harmless. */
export async function uploadPhoto(
  firestore: Firestore,
  objectStore: ObjectStore,
  upload: PhotoUpload,
): Promise<void> {
  const { key, bytes } = upload;
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw createRequestError('invalid-argument', `The body has ${bytes.length} bytes.`, {
      userMessage: PHOTO_TOO_LARGE_MESSAGE,
    });
  }
  if ((await reserveKey(firestore, upload)) === 'stored') return;

  const { original, thumbnail } = await processPhoto(bytes);
  await Promise.all([
    objectStore.putObject(getPhotoPath(key, 'original'), original),
    objectStore.putObject(getPhotoPath(key, 'thumbnail'), thumbnail),
  ]);

  if (await markAsStored(firestore, key)) return;
  await deletePhotoFiles(firestore, objectStore, key);
  throw createUnavailableKeyError(key);
}
