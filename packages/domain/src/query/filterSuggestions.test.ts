import fc from 'fast-check';
import { buildItem } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { filterArbitrary, itemsArbitrary, SEED } from '../../../../test/helpers/queryArbitraries';
import { createBlankFilterDraft } from './filterDraft';
import { suggestFilters } from './filterSuggestions';
import { ItemIndex } from './itemIndex';
import { DEFAULT_ITEM_QUERY } from './itemQuery';
import { countFieldValues } from './valueCounts';

function listSuggestions(field, values, text = '') {
  const items = values.map((value) => buildItem({ [field]: value }));
  const draft = { ...createBlankFilterDraft(field), text };
  return suggestFilters(draft, countFieldValues(items, field), testFormatters).map(
    ({ label, count }) => `${label} ${count}`,
  );
}

test('values are suggested with their counts, the most frequent first', () => {
  const suggestions = listSuggestions('storageLocation', ['Attic', 'Hall', null, 'Hall']);
  expect(suggestions).toEqual(['Hall 2', 'Attic 1']);
});

test('spellings of one value are counted together under the most frequent', () => {
  const suggestions = listSuggestions('brand', ['kathe kruse', 'Käthe Kruse', 'Käthe Kruse']);
  expect(suggestions).toEqual(['Käthe Kruse 3']);
});

test('typed text narrows the suggestions', () => {
  const suggestions = listSuggestions('brand', ['Pipwillow', 'Maison Orielle'], 'ORI');
  expect(suggestions).toEqual(['Maison Orielle 1']);
});

test('a range of years suggests decades', () => {
  expect(listSuggestions('year', [1959, 1990, 1999])).toEqual(['1990s 2', '1950s 1']);
});

test('each suggestion matches as many items as its count says', () => {
  fc.assert(
    fc.property(itemsArbitrary, filterArbitrary, (items, { field, op }) => {
      const draft = { ...createBlankFilterDraft(field), op };
      const suggestions = suggestFilters(draft, countFieldValues(items, field), testFormatters);
      for (const { filter, count } of suggestions) {
        const query = { ...DEFAULT_ITEM_QUERY, filters: [filter] };
        expect(new ItemIndex().selectItems(items, query, true)).toHaveLength(count);
      }
    }),
    { seed: SEED },
  );
});
