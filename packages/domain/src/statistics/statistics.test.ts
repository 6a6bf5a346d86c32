import fc from 'fast-check';
import { buildItem } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { itemsArbitrary, SEED } from '../../../../test/helpers/queryArbitraries';
import { ItemIndex } from '../query/itemIndex';
import { DEFAULT_ITEM_QUERY } from '../query/itemQuery';
import { computeStatistics, formatGain } from './statistics';
import { computeTotals } from './totals';

function listBars(chart) {
  return chart.bars.map(({ label, value }) => [label, value]);
}

test('totals multiply by quantity and leave the wishlist out', () => {
  const totals = computeTotals([
    buildItem({ currentValueCents: 4000, quantity: 2 }),
    buildItem({ currentValueCents: 1550 }),
    buildItem(),
    buildItem({ currentValueCents: 30000, status: 'wishlist' }),
  ]);
  expect(totals).toMatchObject({
    totalValueCents: 9550,
    dollCount: 3,
    pieceCount: 4,
    unvaluedDollCount: 1,
  });
});

test('a removed doll is not counted', () => {
  expect(computeTotals([buildItem({ removedAt: 1 })]).dollCount).toBe(0);
});

test('gain counts only dolls with both figures, a price of 0 included', () => {
  const totals = computeTotals([
    buildItem({ purchasePriceCents: 0, currentValueCents: 1000, quantity: 2 }),
    buildItem({ purchasePriceCents: 9000 }),
    buildItem({ currentValueCents: 50000 }),
  ]);
  expect(totals).toMatchObject({ gainCents: 2000, gainDollCount: 1 });
});

test.each([
  [1500, '$5.00 above cost'],
  [1000, 'Equal to cost'],
  [500, '$5.00 below cost'],
  [null, undefined],
])('a value of %p cents on a price of 1000 reads %p', (currentValueCents, expectedLabel) => {
  const totals = computeTotals([buildItem({ purchasePriceCents: 1000, currentValueCents })]);
  expect(formatGain(totals, testFormatters.formatMoney)?.label).toBe(expectedLabel);
});

test('the decade chart keeps a decade without dolls between two others', () => {
  const { charts } = computeStatistics([1979, 1990].map((year) => buildItem({ year })));
  expect(listBars(charts.decade)).toEqual([
    ['1970s', 1],
    ['1980s', 0],
    ['1990s', 1],
  ]);
});

test('decades before the last eight share one bar', () => {
  const { charts } = computeStatistics([1894, 1949, 2021].map((year) => buildItem({ year })));
  expect(listBars(charts.decade)[0]).toEqual(['Before 1950', 2]);
});

test('spending sums price times quantity per year of purchase', () => {
  const { charts } = computeStatistics([
    buildItem({ purchaseDate: '2023-12-31', purchasePriceCents: 1000, quantity: 3 }),
    buildItem({ purchaseDate: '2024-01-01', purchasePriceCents: 500 }),
    buildItem({ purchaseDate: '2024-06-01', purchasePriceCents: 250 }),
  ]);
  expect(listBars(charts.spending)).toEqual([
    ['2024', 750],
    ['2023', 3000],
  ]);
});

test('a chart says how many dolls it leaves out', () => {
  const { charts } = computeStatistics([buildItem({ year: 1998 }), buildItem(), buildItem()]);
  expect(charts.decade.missingValues.label).toBe('2 dolls without a year');
});

test('the five most valuable dolls are listed from the highest value', () => {
  const items = [3, null, 7, 1, 0, 9, 5, 8].map((cents) => buildItem({ currentValueCents: cents }));
  const { mostValuableItems } = computeStatistics(items);
  expect(mostValuableItems.map((item) => item.currentValueCents)).toEqual([9, 8, 7, 5, 3]);
});

test('the filter of each bar selects as many dolls as the bar shows', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const { brand, decade, condition, location } = computeStatistics(items).charts;
      for (const { filter, value } of [brand, decade, condition, location].flatMap(
        (chart) => chart.bars,
      )) {
        const query = { ...DEFAULT_ITEM_QUERY, filters: [filter] };
        expect(new ItemIndex().selectItems(items, query, true)).toHaveLength(value);
      }
    }),
    { seed: SEED },
  );
});
