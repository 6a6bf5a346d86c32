import {
  createAccountToken,
  validatePurchaseResponseSchema,
  type Product,
  type PurchaseReceipt,
} from '@vitrine/domain';
import type { Unsubscribe } from '../clientOptions';
import type { Session } from '../session/session';
import type { Billing } from './billing';
import { createOpenPurchases, type OpenPurchase } from './openPurchases';
import { combineOutcomes, getPurchaseNotice, type PurchaseOutcome } from './purchaseOutcome';
import { startResubmission } from './startResubmission';

/** The App Store discards an unanswered "Ask to Buy" request after 24 hours, and reports nothing. */
const APPROVAL_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export type PurchaseManager = ReturnType<typeof createPurchaseManager>;

/** Takes each purchase from the store's dialog to the server's final answer. */
export function createPurchaseManager(session: Session, billing: Billing) {
  const { store, savePurchase, removePurchase } = createOpenPurchases(session.storage);
  const productsInCheckout = new Set<Product>();

  async function validateReceipt(receipt: PurchaseReceipt): Promise<PurchaseOutcome> {
    const { product } = receipt;
    const result = await session.callFunction(
      'validatePurchase',
      receipt,
      validatePurchaseResponseSchema,
    );
    if (result.kind !== 'ok') return { kind: 'unconfirmed' };
    const response = result.value;
    if (response.kind === 'pending') {
      await savePurchase({ product, state: 'pending', receipt, startedAt: Date.now() });
      return response;
    }
    if (response.kind === 'granted') session.showGrantedProduct(product);
    await removePurchase(product);
    return response.kind === 'granted' ? { kind: 'unlocked', products: [product] } : response;
  }

  async function submitReceipt(receipt: PurchaseReceipt): Promise<PurchaseOutcome> {
    const { product } = receipt;
    await savePurchase({ product, state: 'purchased', receipt, startedAt: Date.now() });
    return validateReceipt(receipt);
  }

  async function runCheckout(product: Product): Promise<PurchaseOutcome> {
    const startedAt = Date.now();
    await savePurchase({ product, state: 'started', receipt: null, startedAt });
    const result = await billing.buy(product, createAccountToken(session.userId)).catch(() => null);
    // The outcome is unknown, so the purchase stays open and the resubmission asks the store.
    if (result === null) return { kind: 'storeUnreachable' };
    if (result.kind === 'purchased') return submitReceipt(result.receipt);
    if (result.kind === 'pending') {
      await savePurchase({ product, state: 'pending', receipt: result.receipt, startedAt });
    } else {
      await removePurchase(product);
    }
    return { kind: result.kind };
  }

  /** Asks the store about a purchase that has no receipt. Resolves to null if there is none yet. */
  async function recoverPurchase({ product, state, startedAt }: OpenPurchase) {
    const result = await billing.restore().catch(() => null);
    if (result === null) return null;
    const receipts = result.kind === 'restored' ? result.receipts : [];
    const receipt = receipts.find((candidate) => candidate.product === product);
    if (receipt) return submitReceipt(receipt);
    const isExpired = state === 'started' || Date.now() - startedAt > APPROVAL_TIMEOUT_MS;
    if (isExpired && !productsInCheckout.has(product)) await removePurchase(product);
    return null;
  }

  async function resubmitPurchases(): Promise<void> {
    for (const purchase of store.getState().purchases) {
      if (productsInCheckout.has(purchase.product)) continue;
      const { receipt } = purchase;
      const outcome = await (receipt ? validateReceipt(receipt) : recoverPurchase(purchase));
      const isFinal = outcome?.kind === 'unlocked' || outcome?.kind === 'rejected';
      const notice = isFinal ? getPurchaseNotice(outcome) : null;
      if (notice) session.showNotice(notice);
    }
  }

  return {
    openPurchaseStore: store,

    /** Submits open purchases in the background, also those of an earlier start, until stopped. */
    startResubmission: (): Unsubscribe =>
      startResubmission(session.syncStore, store, resubmitPurchases),

    async buyProduct(product: Product): Promise<PurchaseOutcome> {
      productsInCheckout.add(product);
      return runCheckout(product).finally(() => productsInCheckout.delete(product));
    },

    async restorePurchases(): Promise<PurchaseOutcome> {
      const result = await billing.restore().catch(() => null);
      if (result === null) return { kind: 'storeUnreachable' };
      if (result.kind === 'unavailable') return result;
      return combineOutcomes(await Promise.all(result.receipts.map(submitReceipt)));
    },
  };
}
