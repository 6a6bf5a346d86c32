import type { Item } from '../items/item';

/** Every amount is multiplied by the item's quantity. */
export interface CollectionTotals {
  dollCount: number;
  pieceCount: number;
  totalCostCents: number;
  totalValueCents: number;
  /** Dolls without a current value. */
  unvaluedDollCount: number;
  /** Dolls with both a purchase price and a current value. */
  gainDollCount: number;
  /** Value minus cost, over the dolls of `gainDollCount` only. */
  gainCents: number;
}

export function isItemOwned(item: Item): boolean {
  return item.status === 'owned' && item.removedAt === null;
}

/** Totals the owned items of `items`; wishlist and removed items are left out. */
export function computeTotals(items: readonly Item[]): CollectionTotals {
  const totals = {
    dollCount: 0,
    pieceCount: 0,
    totalCostCents: 0,
    totalValueCents: 0,
    unvaluedDollCount: 0,
    gainDollCount: 0,
    gainCents: 0,
  };
  for (const { quantity, purchasePriceCents, currentValueCents } of items.filter(isItemOwned)) {
    totals.dollCount += 1;
    totals.pieceCount += quantity;
    totals.totalCostCents += (purchasePriceCents ?? 0) * quantity;
    totals.totalValueCents += (currentValueCents ?? 0) * quantity;
    if (currentValueCents === null) {
      totals.unvaluedDollCount += 1;
    } else if (purchasePriceCents !== null) {
      totals.gainDollCount += 1;
      totals.gainCents += (currentValueCents - purchasePriceCents) * quantity;
    }
  }
  return totals;
}
