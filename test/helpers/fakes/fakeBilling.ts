import type { Billing, BuyResult } from '@vitrine/client';
import { PRODUCTS, type Product, type PurchaseReceipt } from '@vitrine/domain';
import { createFakeReceipt } from '../../../dev/functions/fakeReceipts';

const PRICES: Record<Product, string> = { offline: '$3.99', export: '$2.99', themes: '$1.99' };

export interface FakeBilling extends Billing {
  /** `unreachable` makes every method reject. */
  storeStatus: 'available' | 'unavailable' | 'unreachable';
  nextOutcome: Exclude<BuyResult['kind'], 'unavailable'>;
  /** The store account's purchases, which `restore` returns. */
  receipts: PurchaseReceipt[];
  /** Completes every pending payment. */
  approvePendingPurchases(): void;
}

/** A store with canned outcomes. Only the dev functions accept its receipts. */
export function createFakeBilling(): FakeBilling {
  const pendingReceipts: PurchaseReceipt[] = [];

  function checkAvailability(): boolean {
    if (billing.storeStatus === 'unreachable') throw new Error('The fake store is unreachable.');
    return billing.storeStatus === 'available';
  }

  const billing: FakeBilling = {
    storeStatus: 'available',
    nextOutcome: 'purchased',
    receipts: [],

    async listProducts() {
      if (!checkAvailability()) return [];
      return PRODUCTS.map((product) => ({ product, formattedPrice: PRICES[product] }));
    },

    async buy(product, accountToken) {
      if (!checkAvailability()) return { kind: 'unavailable' };
      const kind = billing.nextOutcome;
      if (kind === 'cancelled' || kind === 'refused') return { kind };
      const receipt = createFakeReceipt(product, accountToken);
      (kind === 'pending' ? pendingReceipts : billing.receipts).push(receipt);
      return kind === 'pending' ? { kind, receipt: null } : { kind, receipt };
    },

    async restore() {
      if (!checkAvailability()) return { kind: 'unavailable' };
      return { kind: 'restored', receipts: [...billing.receipts] };
    },

    approvePendingPurchases() {
      billing.receipts.push(...pendingReceipts.splice(0));
    },
  };
  return billing;
}
