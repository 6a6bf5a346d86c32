import fc from 'fast-check';
import { buildItem } from '../../../../test/helpers/builders';
import { itemsArbitrary, SEED, sortArbitrary } from '../../../../test/helpers/queryArbitraries';
import { FIELDS_BY_NAME } from '../fields';
import { CONDITIONS } from '../items/item';
import { createTitleSortKey } from '../values/sortKey';
import { ItemIndex } from './itemIndex';
import { DEFAULT_ITEM_QUERY } from './itemQuery';
import { createDefaultSort, formatSortLabel } from './sort';

function sortItems(items, field, direction = 'ascending', ignoreArticles = true) {
  const query = { ...DEFAULT_ITEM_QUERY, sort: { field, direction } };
  return new ItemIndex().selectItems(items, query, ignoreArticles);
}

function sortValues(field, values, direction = 'ascending', ignoreArticles = true) {
  const items = values.map((value) => buildItem({ [field]: value }));
  return sortItems(items, field, direction, ignoreArticles).map(FIELDS_BY_NAME[field].getValue);
}

test('a leading article is skipped when articles are ignored', () => {
  const titles = sortValues('title', ['The Zebra', 'Violet', 'Apple Girl']);
  expect(titles).toEqual(['Apple Girl', 'Violet', 'The Zebra']);
});

test('a leading article counts when articles are not ignored', () => {
  const titles = sortValues('title', ['The Zebra', 'Violet', 'Apple Girl'], 'ascending', false);
  expect(titles).toEqual(['Apple Girl', 'The Zebra', 'Violet']);
});

test.each(['Theresa', 'Anna', 'A'])('nothing is removed from the title %p', (title) => {
  expect(createTitleSortKey(title, true)).toBe(createTitleSortKey(title, false));
});

test.each([
  ['accents', ['Élodie', 'Emma', 'Zoe']],
  ['numbers', ['Extra #2', 'Extra #14', 'Extra #100']],
  ['case', ['amy', 'Bella', 'cora']],
  ['leading punctuation', ['Amy', '"Bella"', '¡Cora!']],
  ['an article in quotes', ['Violet', '“The Zebra”']],
  ['other scripts', ['Zoe', 'Алёнка', 'Ярослава', 'こけし']],
])('titles sort as a reader expects: %s', (_kind, expectedTitles) => {
  expect(sortValues('title', [...expectedTitles].reverse())).toEqual(expectedTitles);
});

test('condition sorts by grade', () => {
  expect(sortValues('condition', [...CONDITIONS].sort())).toEqual(CONDITIONS);
});

test.each([
  ['ascending', [0, 500, null]],
  ['descending', [500, 0, null]],
])('empty values come last in %s order, and 0 is a value', (direction, expectedPrices) => {
  expect(sortValues('purchasePriceCents', [null, 500, 0], direction)).toEqual(expectedPrices);
});

test.each(['ascending', 'descending'])('ties are broken by year, then ID (%s)', (direction) => {
  const items = [
    buildItem({ dollId: 'a', year: null }),
    buildItem({ dollId: 'c', year: 1998 }),
    buildItem({ dollId: 'b', year: 1998 }),
    buildItem({ dollId: 'd', year: 1959 }),
  ];
  const dollIds = sortItems(items, 'title', direction).map((item) => item.dollId);
  expect(dollIds).toEqual(['d', 'b', 'c', 'a']);
});

test('the order is total: it does not depend on the order of the input', () => {
  const permutationArbitrary = itemsArbitrary.chain((items) =>
    fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
  );
  fc.assert(
    fc.property(permutationArbitrary, sortArbitrary, ([items, shuffledItems], sort) => {
      const sortedItems = sortItems(items, sort.field, sort.direction);
      expect(sortedItems).toHaveLength(items.length);
      expect(sortItems(shuffledItems, sort.field, sort.direction)).toEqual(sortedItems);
    }),
    { seed: SEED },
  );
});

test('the order is transitive: any two items sort alone as they do in the list', () => {
  fc.assert(
    fc.property(itemsArbitrary, sortArbitrary, (items, { field, direction }) => {
      const sortedItems = sortItems(items.slice(0, 10), field, direction);
      sortedItems.forEach((earlierItem, index) => {
        for (const laterItem of sortedItems.slice(index + 1)) {
          expect(sortItems([laterItem, earlierItem], field, direction)[0]).toBe(earlierItem);
        }
      });
    }),
    { seed: SEED },
  );
});

test.each([
  ['title', 'Title, A–Z'],
  ['currentValueCents', 'Current value, highest first'],
  ['addedAt', 'Date added, newest first'],
  ['condition', 'Condition, best first'],
])('the default sort of %s reads %p', (field, expectedLabel) => {
  expect(formatSortLabel(createDefaultSort(field))).toBe(expectedLabel);
});
