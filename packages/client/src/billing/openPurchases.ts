import { productSchema, purchaseReceiptSchema, type Product } from '@vitrine/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountStorage } from '../storage/accountStorage';

const STORAGE_NAME = 'openPurchases';

const openPurchaseSchema = z.object({
  product: productSchema,
  /** `started`: the store has not answered, because its dialog is open or the app was closed. */
  state: z.enum(['started', 'pending', 'purchased']),
  receipt: purchaseReceiptSchema.nullable(),
  startedAt: z.number(),
});
/** A purchase for which the server has not given a final answer. */
export type OpenPurchase = z.infer<typeof openPurchaseSchema>;

/** Keeps at most one open purchase per product, on disk, so that none is lost when the app exits. */
export function createOpenPurchases(storage: AccountStorage) {
  const store = createStore<{ purchases: OpenPurchase[] }>(() => ({ purchases: [] }));
  const loading = storage
    .readValue(STORAGE_NAME, z.array(openPurchaseSchema))
    .then((purchases) => store.setState({ purchases: purchases ?? [] }));

  async function replacePurchase(product: Product, replacements: OpenPurchase[]): Promise<void> {
    await loading;
    const others = store.getState().purchases.filter((purchase) => purchase.product !== product);
    const purchases = [...others, ...replacements];
    store.setState({ purchases });
    // A failed write must not stop the validation; "Restore purchases" can still find the receipt.
    await storage.writeValue(STORAGE_NAME, purchases).catch(() => undefined);
  }

  return {
    store,
    savePurchase: (purchase: OpenPurchase) => replacePurchase(purchase.product, [purchase]),
    removePurchase: (product: Product) => replacePurchase(product, []),
  };
}
