import type { Product, PurchaseReceipt } from '@vitrine/domain';

export const FAKE_TOKEN_PATTERN = /^fake:(purchased|pending|refunded):(.+)$/;

/**
 * Creates a receipt that only the dev functions accept. Receipts with the same `product` and
 * `purchaseId` are one purchase, which serves one account.
 */
export function createFakeReceipt(
  product: Product,
  purchaseId: string,
  state: 'purchased' | 'pending' | 'refunded' = 'purchased',
): PurchaseReceipt {
  return { store: 'appStore', product, token: `fake:${state}:${purchaseId}` };
}
