import { suggestTargets } from './headerNames';
import { assignTarget } from './importTargets';

test.each([
  ['Doll', 'title'],
  ['Doll’s name', 'title'],
  ['Maker', 'brand'],
  ['Released', 'year'],
  ['ReleaseDate', 'year'],
  ['Price paid ($)', 'purchasePriceCents'],
  ['est_value_usd', 'currentValueCents'],
  ['QTY', 'quantity'],
  ['Mpn', 'stockNumber'],
  ['Stock #', 'stockNumber'],
  ['Stock No.', 'stockNumber'],
  ['Where kept', 'storageLocation'],
  ['Catalog notes', 'notes'],
])('the column %j goes into %s', (header, expectedTarget) => {
  expect(suggestTargets([header])).toEqual([expectedTarget]);
});

test.each(['Notes', 'Description', 'Comments', 'Seller', 'Seller name', 'Serial number', '#'])(
  'the column %j stays private',
  (header) => {
    expect(suggestTargets([header])).toEqual(['personalNotes']);
  },
);

test('the more specific of two columns takes the field', () => {
  expect(suggestTargets(['Price', 'Price paid'])).toEqual(['personalNotes', 'purchasePriceCents']);
});

test('Maker is the manufacturer when there is a Brand column', () => {
  expect(suggestTargets(['Maker', 'Brand'])).toEqual(['manufacturer', 'brand']);
});

test('a column that loses its field to another goes into personal notes', () => {
  expect(assignTarget(['title', 'skip'], 1, 'title')).toEqual(['personalNotes', 'title']);
});
