import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createRequestError } from './errors';
import { getDeletedUserReference } from './references';

/** Returns the caller's user ID, or throws `unauthenticated` for a guest. */
export function requireUserId(auth: { uid: string } | undefined): string {
  if (auth !== undefined) return auth.uid;
  throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
}

/**
 * Throws `permission-denied` when the account is deleted; its ID token stays valid for up to an
 * hour. Reading the marker inside `transaction` orders the caller's writes before the deletion.
 */
async function assertAccountIsActive(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const marker = await transaction.get(getDeletedUserReference(firestore, userId));
  if (!marker.exists) return;
  throw createRequestError('permission-denied', `Account ${userId} is deleted.`, {
    userMessage: 'This account has been deleted.',
  });
}

/** Runs `update` in a transaction on behalf of `userId`, unless that account is deleted. */
export function runUserTransaction<Result>(
  firestore: Firestore,
  userId: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    await assertAccountIsActive(firestore, transaction, userId);
    return update(transaction);
  });
}
