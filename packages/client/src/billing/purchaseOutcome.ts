import { PACK_WORDING, type Product } from '@vitrine/domain';
import type { Notice } from '../session/notice';

export type PurchaseOutcome =
  | { kind: 'unlocked'; products: Product[] }
  | { kind: 'rejected'; message: string }
  | { kind: keyof typeof NOTICES | 'cancelled' };

const NOTICES = {
  pending: { message: 'Your payment is waiting for approval. The pack unlocks when it clears.' },
  unconfirmed: {
    message: "Your purchase is safe. Vitrine couldn't confirm it yet and will keep trying.",
  },
  nothingToRestore: { message: 'No earlier purchases were found for this store account.' },
  refused: { tone: 'error', message: "The store declined the payment. You weren't charged." },
  unavailable: { tone: 'error', message: "Purchases aren't available on this device." },
  storeUnreachable: { tone: 'error', message: "The store couldn't be reached. Try again." },
} satisfies Record<string, Notice>;

/** Returns null for a cancellation, which needs no message. */
export function getPurchaseNotice(outcome: PurchaseOutcome): Notice | null {
  switch (outcome.kind) {
    case 'cancelled':
      return null;
    case 'rejected':
      return { tone: 'error', message: outcome.message };
    case 'unlocked': {
      const names = outcome.products.map((product) => PACK_WORDING[product].name);
      return { message: `Unlocked: ${names.join(', ')}.` };
    }
    default:
      return NOTICES[outcome.kind];
  }
}

/** Reduces the outcomes of a restore to one. A problem takes priority over a success. */
export function combineOutcomes(outcomes: PurchaseOutcome[]): PurchaseOutcome {
  const products = outcomes.flatMap((outcome) =>
    outcome.kind === 'unlocked' ? outcome.products : [],
  );
  const problem = outcomes.find((outcome) => outcome.kind !== 'unlocked');
  if (problem) return problem;
  return products.length > 0 ? { kind: 'unlocked', products } : { kind: 'nothingToRestore' };
}
