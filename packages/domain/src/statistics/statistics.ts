import type { Item } from '../items/item';
import { formatCount } from '../values/text';
import { createMissingValueLink, type Chart, type MissingValueLink } from './chart';
import {
  createBrandChart,
  createConditionChart,
  createDecadeChart,
  createLocationChart,
  createSpendingChart,
} from './charts';
import { computeTotals, isItemOwned, type CollectionTotals } from './totals';

const MOST_VALUABLE_COUNT = 5;

export interface Statistics {
  totals: CollectionTotals;
  brandCount: number;
  unvaluedDolls: MissingValueLink | null;
  charts: Record<'brand' | 'decade' | 'condition' | 'location' | 'spending', Chart>;
  /** Ranked by the value of one piece. */
  mostValuableItems: Item[];
}

function compareValues(first: Item, second: Item): number {
  const difference = (second.currentValueCents ?? 0) - (first.currentValueCents ?? 0);
  return difference || (first.dollId < second.dollId ? -1 : 1);
}

function findMostValuableItems(items: readonly Item[]): Item[] {
  let topItems: Item[] = [];
  for (const item of items) {
    const lastItem = topItems[MOST_VALUABLE_COUNT - 1];
    if (!item.currentValueCents || (lastItem && compareValues(lastItem, item) < 0)) continue;
    topItems = [...topItems, item].sort(compareValues).slice(0, MOST_VALUABLE_COUNT);
  }
  return topItems;
}

/** Summarizes the owned items of `items`; wishlist and removed items are left out. */
export function computeStatistics(items: readonly Item[]): Statistics {
  const ownedItems = items.filter(isItemOwned);
  const totals = computeTotals(ownedItems);
  const charts = {
    brand: createBrandChart(ownedItems),
    decade: createDecadeChart(ownedItems),
    condition: createConditionChart(ownedItems),
    location: createLocationChart(ownedItems),
    spending: createSpendingChart(ownedItems),
  };
  return {
    totals,
    brandCount: charts.brand.bars.length,
    unvaluedDolls: createMissingValueLink('currentValueCents', totals.unvaluedDollCount, 'a value'),
    charts,
    mostValuableItems: findMostValuableItems(ownedItems),
  };
}

/** Describes the gain and the dolls it covers. Returns null when no doll has both figures. */
export function formatGain(
  { gainCents, gainDollCount }: CollectionTotals,
  formatMoney: (cents: number) => string,
): { label: string; scope: string } | null {
  if (gainDollCount === 0) return null;
  const difference = `${formatMoney(Math.abs(gainCents))} ${gainCents > 0 ? 'above' : 'below'}`;
  return {
    label: gainCents === 0 ? 'Equal to cost' : `${difference} cost`,
    scope: `Gain counts the ${formatCount(gainDollCount, 'doll')} with both a price and a value.`,
  };
}
