import {
  createAccountToken,
  purchaseReceiptSchema,
  type PurchaseReceipt,
  type ValidatePurchaseResponse,
} from '@vitrine/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { createHash } from 'node:crypto';
import { runUserTransaction } from '../common/authentication';
import { createRequestError, parseRequest } from '../common/errors';
import { getUserReference } from '../common/references';
import type { StoreVerifiers, VerifiedPurchase } from './storeVerifier';

const REJECTION_MESSAGES = {
  invalid: 'The store does not recognize this purchase.',
  refunded: 'This purchase was cancelled or refunded.',
  otherAccount: 'This purchase belongs to another Vitrine account.',
};

/** Logs `cause` for the operator and throws the error after which a client submits again. */
function throwStoreUnavailable(cause: unknown): never {
  logger.error('Purchase validation failed.', cause);
  throw createRequestError('unavailable', 'The store request failed.', {
    userMessage: 'Your purchase could not be confirmed yet. Vitrine will try again.',
  });
}

/** A purchase serves the account that made it, and any account once that one is deleted. */
async function isClaimable(firestore: Firestore, userId: string, accountToken: string | null) {
  if (accountToken === null || accountToken === createAccountToken(userId)) return true;
  const markers = await firestore
    .collection('deletedUsers')
    .where('accountToken', '==', accountToken)
    .limit(1)
    .get();
  return !markers.empty;
}

/** Writes the entitlement and returns true, unless `purchase` serves another account. */
async function grantEntitlement(
  firestore: Firestore,
  userId: string,
  { store, product }: PurchaseReceipt,
  purchase: VerifiedPurchase,
): Promise<boolean> {
  if (!(await isClaimable(firestore, userId, purchase.accountToken))) return false;

  // Hashed because a Play purchase token is a credential and has no maximum length.
  const documentId = createHash('sha256').update(`${store}:${purchase.purchaseId}`).digest('hex');
  const purchaseReference = firestore.collection('purchases').doc(documentId);

  return runUserTransaction(firestore, userId, async (transaction) => {
    const boundUserId: unknown = (await transaction.get(purchaseReference)).get('userId');
    if (typeof boundUserId === 'string' && boundUserId !== userId) return false;

    const entitlement = {
      userId,
      product,
      purchasedAt: Timestamp.fromMillis(purchase.purchasedAt),
      storeTransactionId: purchase.storeTransactionId,
    };
    transaction.set(purchaseReference, { ...entitlement, store });
    transaction.set(
      getUserReference(firestore, userId).collection('entitlements').doc(product),
      entitlement,
    );
    return true;
  });
}

export async function validatePurchase(
  firestore: Firestore,
  storeVerifiers: StoreVerifiers,
  userId: string,
  data: unknown,
): Promise<ValidatePurchaseResponse> {
  const receipt = parseRequest(purchaseReceiptSchema, data);
  const verifyReceipt = storeVerifiers[receipt.store];
  if (verifyReceipt === undefined) throwStoreUnavailable(`${receipt.store} is not configured.`);

  const verdict = await verifyReceipt(receipt).catch(throwStoreUnavailable);
  if (verdict.kind === 'pending') return { kind: 'pending' };
  if (verdict.kind !== 'purchased') {
    return { kind: 'rejected', message: REJECTION_MESSAGES[verdict.kind] };
  }
  if (!(await grantEntitlement(firestore, userId, receipt, verdict))) {
    return { kind: 'rejected', message: REJECTION_MESSAGES.otherAccount };
  }
  await verdict.acknowledge?.().catch(throwStoreUnavailable);
  return { kind: 'granted' };
}
