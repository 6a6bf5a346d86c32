import type { Product, PurchaseReceipt } from '@vitrine/domain';

export interface StoreProduct {
  product: Product;
  /** The store's localized price, such as "$3.99". */
  formattedPrice: string;
}

export type BuyResult =
  | { kind: 'purchased'; receipt: PurchaseReceipt }
  /** The payment awaits approval. The App Store issues no receipt until then. */
  | { kind: 'pending'; receipt: PurchaseReceipt | null }
  | { kind: 'cancelled' }
  | { kind: 'refused' }
  | { kind: 'unavailable' };

export type RestoreResult =
  { kind: 'restored'; receipts: PurchaseReceipt[] } | { kind: 'unavailable' };

/** An app store's billing. Each method rejects when the store cannot be reached. */
export interface Billing {
  /** Resolves to an empty list when this device cannot make purchases. */
  listProducts(): Promise<StoreProduct[]>;
  /** `accountToken` is the UUID that binds the purchase to the Vitrine account. */
  buy(product: Product, accountToken: string): Promise<BuyResult>;
  /** Lists the store account's purchases. It must show no prompt: it also runs unattended. */
  restore(): Promise<RestoreResult>;
}
