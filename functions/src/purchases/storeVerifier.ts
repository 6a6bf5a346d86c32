import type { PurchaseReceipt } from '@vitrine/domain';

export const STORE_REQUEST_TIMEOUT_MS = 10_000;

export interface VerifiedPurchase {
  kind: 'purchased';
  /** Identifies the purchase within its store, and stays the same when it is restored. */
  purchaseId: string;
  storeTransactionId: string;
  purchasedAt: number;
  /** The result of `createAccountToken` for the buyer, or null when the store holds none. */
  accountToken: string | null;
  /** Tells the store that the pack was delivered. Present when the store is waiting for that. */
  acknowledge?: () => Promise<void>;
}

export type StoreVerdict = VerifiedPurchase | { kind: 'pending' | 'refunded' | 'invalid' };

/** Asks a store for the current state of a purchase. Throws when the store gives no answer. */
export type StoreVerifier = (receipt: PurchaseReceipt) => Promise<StoreVerdict>;

/** A store that is not configured has no verifier. */
export type StoreVerifiers = Partial<Record<PurchaseReceipt['store'], StoreVerifier>>;
