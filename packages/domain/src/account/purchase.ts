import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { productSchema, type Product } from './product';

/** The ID of each pack's non-consumable product, the same in both stores. */
export const STORE_PRODUCT_IDS: Record<Product, string> = {
  offline: 'vitrine.pack.offline',
  export: 'vitrine.pack.export',
  themes: 'vitrine.pack.themes',
};

// Changing this value would detach every existing purchase from its account.
const ACCOUNT_TOKEN_NAMESPACE = '5f0b7c52-3a0e-4c8e-9d47-6b1e2f8a94c3';

/**
 * Returns the UUID that binds a purchase to an account. A store adapter passes it as
 * `appAccountToken` (App Store) or `obfuscatedAccountId` (Google Play).
 */
export function createAccountToken(userId: string): string {
  return createNameBasedUuid(userId, ACCOUNT_TOKEN_NAMESPACE);
}

/** The request of `validatePurchase`. */
export const purchaseReceiptSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  product: productSchema,
  /** The transaction ID (App Store) or the purchase token (Google Play). */
  token: z.string().min(1).max(4096),
});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;

/** `granted` and `rejected` are final. Submit the receipt again after `pending` or an error. */
export const validatePurchaseResponseSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('granted') }),
  z.object({ kind: z.literal('pending') }),
  z.object({ kind: z.literal('rejected'), message: z.string() }),
]);
export type ValidatePurchaseResponse = z.infer<typeof validatePurchaseResponseSchema>;
