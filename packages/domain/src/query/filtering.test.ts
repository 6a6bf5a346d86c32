import fc from 'fast-check';
import { buildItem } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { filterArbitrary, itemsArbitrary, SEED } from '../../../../test/helpers/queryArbitraries';
import { convertToCalendarDate } from '../values/calendarDate';
import { filterSchema, listFilterOperators } from './filter';
import { formatFilterLabel } from './filterLabel';
import { ItemIndex } from './itemIndex';
import { DEFAULT_ITEM_QUERY } from './itemQuery';

function filterItems(items, ...filters) {
  return new ItemIndex().selectItems(items, { ...DEFAULT_ITEM_QUERY, filters }, true);
}

function matchesReference(item, { field, op, value: expected }) {
  const fields = { ...item, ...item.catalogDoll, addedAt: convertToCalendarDate(item.addedAt) };
  const value = fields[field];
  const simplify = (text) => String(text).toLowerCase().replaceAll('é', 'e');
  if (op === 'empty') return value === null;
  if (value === null) return false;
  if (op === 'eq') return simplify(value) === simplify(expected);
  if (op === 'contains') return simplify(value).includes(simplify(expected));
  return value >= (expected[0] ?? value) && value <= (expected[1] ?? value);
}

test('filtering agrees with a simple reference', () => {
  fc.assert(
    fc.property(itemsArbitrary, fc.array(filterArbitrary, { maxLength: 2 }), (items, filters) => {
      const expectedItems = items.filter((item) =>
        filters.every((filter) => matchesReference(item, filter)),
      );
      expect(new Set(filterItems(items, ...filters))).toEqual(new Set(expectedItems));
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('a price of 0 is between 0 and 5', () => {
  const item = buildItem({ purchasePriceCents: 0 });
  const filter = { field: 'purchasePriceCents', op: 'between', value: [0, 500] };
  expect(filterItems([item, buildItem()], filter)).toEqual([item]);
});

test('a price of 0 is not empty', () => {
  const unpricedItem = buildItem();
  const items = [buildItem({ purchasePriceCents: 0 }), unpricedItem];
  expect(filterItems(items, { field: 'purchasePriceCents', op: 'empty' })).toEqual([unpricedItem]);
});

test('"equals" on text ignores case, accents and spacing', () => {
  const item = buildItem({ brand: 'Käthe  Kruse' });
  const items = [item, buildItem({ brand: 'Käthe Kruse Studio' })];
  expect(filterItems(items, { field: 'brand', op: 'eq', value: 'kathe kruse' })).toEqual([item]);
});

test('a required field does not offer "is empty"', () => {
  expect(listFilterOperators('title')).toEqual(['contains', 'eq']);
});

test('every filter survives JSON and its schema', () => {
  fc.assert(
    fc.property(filterArbitrary, (filter) => {
      expect(filterSchema.parse(JSON.parse(JSON.stringify(filter)))).toEqual(filter);
    }),
    { seed: SEED },
  );
});

test.each([
  { field: 'colour', op: 'eq', value: 'red' },
  { field: 'year', op: 'contains', value: '19' },
  { field: 'year', op: 'eq', value: '1998' },
  { field: 'year', op: 'between', value: [2000, 1990] },
  { field: 'year', op: 'between', value: [null, null] },
  { field: 'purchaseDate', op: 'eq', value: '2024-02-30' },
  { field: 'condition', op: 'eq', value: 'shiny' },
])('the schema refuses %j', (filter) => {
  expect(filterSchema.safeParse(filter).success).toBe(false);
});

test.each([
  ['Condition: Mint in box', { field: 'condition', op: 'eq', value: 'mint_in_box' }],
  ['Brand contains “Orielle”', { field: 'brand', op: 'contains', value: 'Orielle' }],
  ['Year: 1990 – 1999', { field: 'year', op: 'between', value: [1990, 1999] }],
  ['Current value: up to $0.00', { field: 'currentValueCents', op: 'between', value: [null, 0] }],
  [
    'Date added: from Mar 1, 2024',
    { field: 'addedAt', op: 'between', value: ['2024-03-01', null] },
  ],
  ['Storage location is empty', { field: 'storageLocation', op: 'empty' }],
])('a filter chip reads %p', (expectedLabel, filter) => {
  expect(formatFilterLabel(filter, testFormatters)).toBe(expectedLabel);
});
