import { countBy, range } from 'es-toolkit';
import { buildItem } from '../../../../test/helpers/builders';
import { formatVisibleCount, getNoMatchWording } from './listWording';
import { pickRandomItem } from './randomPick';
import { formatShareText } from './shareText';

describe('pickRandomItem', () => {
  test('evenly spread random numbers pick each item equally often', () => {
    const items = ['A', 'B', 'C'].map((title) => buildItem({ title }));

    const picks = range(300).map((step) => pickRandomItem(items, 3, () => (step + 0.5) / 300));

    expect(countBy(picks, (pick) => pick.item.catalogDoll.title)).toEqual({
      A: 100,
      B: 100,
      C: 100,
    });
  });

  test('an empty collection asks for a doll', () => {
    expect(pickRandomItem([], 0, Math.random).message).toBe('Add a doll first.');
  });

  test('a filter without matches has its own message', () => {
    expect(pickRandomItem([], 3, Math.random).message).toBe(
      'No dolls match your search or filter.',
    );
  });
});

describe('formatShareText', () => {
  const doll = { title: 'The Holiday Angel', brand: 'Amara Vale', year: 1998 };

  test('reads "title (brand, year)"', () => {
    expect(formatShareText(doll)).toBe('The Holiday Angel (Amara Vale, 1998)');
  });

  test('omits an empty year and its comma', () => {
    expect(formatShareText({ ...doll, year: null })).toBe('The Holiday Angel (Amara Vale)');
  });
});

test.each([
  [1, 1, '1 doll'],
  [5000, 5000, '5,000 dolls'],
  [12, 5000, '12 of 5,000'],
])('formatVisibleCount(%i, %i) is "%s"', (visibleCount, totalCount, expected) => {
  expect(formatVisibleCount(visibleCount, totalCount)).toBe(expected);
});

test.each([
  ['rose', [], 'Clear search'],
  ['', [{ field: 'year', op: 'empty' }], 'Clear filters'],
  ['rose', [{ field: 'year', op: 'empty' }], 'Clear search and filters'],
])(
  'the no-match button for search "%s" and filters %j is "%s"',
  (searchText, filters, expected) => {
    expect(getNoMatchWording({ searchText, filters }).clearLabel).toBe(expected);
  },
);
