import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { DAY_MS } from '../common/durations';
import { getUploadReference } from '../common/references';

export const photoPurposeSchema = z.enum(['catalog', 'personal']);

/**
 * How long an unused upload is kept. A personal photo gets longer because the edit that adds it to
 * an item can wait in a device's offline queue.
 */
export const UNUSED_UPLOAD_RETENTION_MS = { catalog: DAY_MS, personal: 30 * DAY_MS };

/**
 * `uploads/{key}`. The record outlives its files, so that no key is ever used for other bytes. The
 * document also holds `cleanUpAt`: when `cleanUpUploads` next examines it, or null for never.
 */
const uploadRecordSchema = z.object({
  /** Null once the uploader has deleted their account. */
  userId: z.string().nullable(),
  purpose: photoPurposeSchema,
  state: z.enum(['pending', 'stored', 'removed']),
  /** SHA-256 of the received bytes; it tells a retry from an overwrite. */
  contentHash: z.string().nullable(),
  /** The dolls that have ever had this photo. */
  dollIds: z.array(z.string()),
});
export type UploadRecord = z.infer<typeof uploadRecordSchema>;

export async function readUpload(
  firestore: Firestore,
  transaction: Transaction,
  key: string,
): Promise<UploadRecord | undefined> {
  const snapshot = await transaction.get(getUploadReference(firestore, key));
  return uploadRecordSchema.optional().parse(snapshot.data());
}
