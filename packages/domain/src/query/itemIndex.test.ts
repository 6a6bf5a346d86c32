import { unionBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildItem } from '../../../../test/helpers/builders';
import {
  filterArbitrary,
  itemArbitrary,
  itemsArbitrary,
  searchTextArbitrary,
  SEED,
  sortArbitrary,
} from '../../../../test/helpers/queryArbitraries';
import { ItemIndex } from './itemIndex';
import { DEFAULT_ITEM_QUERY } from './itemQuery';

function searchItems(items, searchText) {
  return new ItemIndex().selectItems(items, { ...DEFAULT_ITEM_QUERY, searchText }, true);
}

test.each([
  ['cecile', { title: 'Cécile Rey' }],
  ['barbie holidays', { title: 'Happy Holidays® Barbie™' }],
  ['nana’s', { title: "Nana's Dorothy" }],
  ['orielle 1959', { brand: 'Maison Orielle', year: 1959 }],
  ['av5987', { stockNumber: 'AV-5987' }],
  ['attic mom', { storageLocation: 'Attic', personalNotes: 'A gift\nfrom Mom' }],
  ['人形', { title: '市松人形' }],
  ['#', { title: 'Extra #14' }],
])('searching %p finds %j', (searchText, fields) => {
  const item = buildItem(fields);
  expect(searchItems([buildItem(), item], searchText)).toEqual([item]);
});

test('every word of the search must match', () => {
  expect(searchItems([buildItem({ title: 'Apple Girl' })], 'apple zebra')).toEqual([]);
});

test('a prepared search finds the matching item', async () => {
  const items = [buildItem({ title: 'Zebra' }), buildItem({ title: 'Cécile Rey' })];
  const index = new ItemIndex();
  index.selectItems(items, DEFAULT_ITEM_QUERY, true);

  await index.prepareSearch();

  const query = { ...DEFAULT_ITEM_QUERY, searchText: 'cecile' };
  expect(index.selectItems(items, query, true)).toEqual([items[1]]);
});

test('a search of spaces alone matches everything', () => {
  expect(searchItems([buildItem(), buildItem()], '  ')).toHaveLength(2);
});

test('after any sequence of changes, a reused index answers as a new one does', () => {
  const changeArbitrary = fc.oneof(
    searchTextArbitrary.map((searchText) => () => ({ searchText })),
    fc
      .constantFrom('e', 'o', ' r')
      .map((key) => (state) => ({ searchText: state.searchText + key })),
    fc.constant((state) => ({ searchText: state.searchText.slice(0, -1) })),
    fc.array(filterArbitrary, { maxLength: 1 }).map((filters) => () => ({ filters })),
    sortArbitrary.map((sort) => () => ({ sort })),
    fc.boolean().map((ignoreArticles) => () => ({ ignoreArticles })),
    fc.nat(5).map((count) => (state) => ({ items: state.items.slice(count) })),
    itemsArbitrary.map((addedItems) => (state) => ({
      items: unionBy(state.items, addedItems, (item) => item.dollId),
    })),
    fc.tuple(itemArbitrary, fc.nat(10)).map(([editedItem, editedIndex]) => (state) => ({
      items: state.items.map((item, index) =>
        index === editedIndex ? { ...editedItem, dollId: item.dollId } : item,
      ),
    })),
  );
  const changesArbitrary = fc.array(changeArbitrary, { maxLength: 20, size: 'max' });

  fc.assert(
    fc.property(itemsArbitrary, changesArbitrary, (items, changes) => {
      const reusedIndex = new ItemIndex();
      let state = { ...DEFAULT_ITEM_QUERY, items, ignoreArticles: true };
      for (const change of changes) {
        state = { ...state, ...change(state) };
        const selectItems = (index) => index.selectItems(state.items, state, state.ignoreArticles);
        expect(selectItems(reusedIndex)).toEqual(selectItems(new ItemIndex()));
      }
    }),
    { seed: SEED, numRuns: 200 },
  );
});
