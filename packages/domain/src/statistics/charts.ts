import { range, sumBy } from 'es-toolkit';
import type { FieldName } from '../fields';
import { CONDITION_LABELS, CONDITIONS, type Item } from '../items/item';
import type { Filter } from '../query/filter';
import {
  createCalendarYearFilter,
  createDecadeFilter,
  getCalendarYear,
  getDecade,
} from '../query/periodFilters';
import { countFieldValues, type ValueCount } from '../query/valueCounts';
import { createMissingValueLink, type Chart, type ChartBar } from './chart';

/** Earlier decades share one "Older" bar. */
const MAX_DECADE_COUNT = 8;

function createBar(label: string, value: number, filter: Filter): ChartBar {
  return { label, shortLabel: label, value, filter };
}

function getMaxValue(bars: readonly ChartBar[]): number {
  return bars.reduce((maxValue, bar) => Math.max(maxValue, bar.value), 0);
}

function createCountChart(
  items: readonly Item[],
  field: FieldName,
  text: { title: string; caption: string; fieldDescription: string },
  createBars: (valueCounts: ValueCount[]) => ChartBar[],
): Chart {
  const valueCounts = countFieldValues(items, field);
  const bars = valueCounts.length === 0 ? [] : createBars(valueCounts);
  const missingCount = items.length - sumBy(valueCounts, ({ count }) => count);
  return {
    title: text.title,
    caption: text.caption,
    emptyMessage: `Give your dolls ${text.fieldDescription} to see this chart.`,
    unit: 'dolls',
    bars,
    maxValue: getMaxValue(bars),
    missingValues: createMissingValueLink(field, missingCount, text.fieldDescription),
  };
}

function createValueBars(field: FieldName, valueCounts: ValueCount[]): ChartBar[] {
  return valueCounts.map(({ value, count }) =>
    createBar(String(value), count, { field, op: 'eq', value }),
  );
}

function createDecadeBars(yearCounts: ValueCount[]): ChartBar[] {
  const decades = yearCounts.map(({ value }) => getDecade(Number(value)));
  const lastDecade = Math.max(...decades);
  const firstDecade = Math.max(Math.min(...decades), lastDecade - (MAX_DECADE_COUNT - 1) * 10);
  const countDolls = (isCounted: (decade: number) => boolean) =>
    sumBy(yearCounts, ({ value, count }) => (isCounted(getDecade(Number(value))) ? count : 0));

  const bars = range(firstDecade, lastDecade + 1, 10).map((decade) => ({
    label: `${decade}s`,
    shortLabel: `’${String(decade).slice(-2)}s`,
    value: countDolls((dollDecade) => dollDecade === decade),
    filter: createDecadeFilter(decade),
  }));
  const olderBar: ChartBar = {
    label: `Before ${firstDecade}`,
    shortLabel: 'Older',
    value: countDolls((dollDecade) => dollDecade < firstDecade),
    filter: { field: 'year', op: 'between', value: [null, firstDecade - 1] },
  };
  return olderBar.value === 0 ? bars : [olderBar, ...bars];
}

export function createBrandChart(items: readonly Item[]): Chart {
  const text = { title: 'By brand', caption: 'Dolls', fieldDescription: 'a brand' };
  return createCountChart(items, 'brand', text, (counts) => createValueBars('brand', counts));
}

export function createDecadeChart(items: readonly Item[]): Chart {
  const text = { title: 'By decade', caption: 'Year of release', fieldDescription: 'a year' };
  return createCountChart(items, 'year', text, createDecadeBars);
}

export function createConditionChart(items: readonly Item[]): Chart {
  const text = { title: 'By condition', caption: 'Dolls', fieldDescription: 'a condition' };
  return createCountChart(items, 'condition', text, (counts) =>
    CONDITIONS.map((condition) =>
      createBar(
        CONDITION_LABELS[condition],
        counts.find(({ value }) => value === condition)?.count ?? 0,
        { field: 'condition', op: 'eq', value: condition },
      ),
    ),
  );
}

export function createLocationChart(items: readonly Item[]): Chart {
  const text = { title: 'By storage location', caption: 'Dolls', fieldDescription: 'a location' };
  return createCountChart(items, 'storageLocation', text, (counts) =>
    createValueBars('storageLocation', counts),
  );
}

/** Sums purchase price times quantity per year of purchase, the latest year first. */
export function createSpendingChart(items: readonly Item[]): Chart {
  const centsByYear = new Map<string, number>();
  let missingCount = 0;
  for (const { purchaseDate, purchasePriceCents, quantity } of items) {
    if (purchaseDate === null) {
      missingCount += 1;
    } else if (purchasePriceCents !== null) {
      const year = getCalendarYear(purchaseDate);
      centsByYear.set(year, (centsByYear.get(year) ?? 0) + purchasePriceCents * quantity);
    }
  }
  const bars = Array.from(centsByYear, ([year, cents]) =>
    createBar(year, cents, createCalendarYearFilter('purchaseDate', year)),
  ).sort((first, second) => Number(second.label) - Number(first.label));
  return {
    title: 'Spending by year',
    caption: 'Paid',
    emptyMessage: 'Give your dolls a purchase price and date to see this chart.',
    unit: 'cents',
    bars,
    maxValue: getMaxValue(bars),
    missingValues: createMissingValueLink('purchaseDate', missingCount, 'a purchase date'),
  };
}
