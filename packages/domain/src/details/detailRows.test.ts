import { buildItem } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { formatVariant, listDetailRows, listValueFigures } from './detailRows';

function listFigureTexts(overrides) {
  return listValueFigures(buildItem(overrides), testFormatters).map((figure) => figure.text);
}

test('catalog rows leave out the title and empty fields', () => {
  const rows = listDetailRows(buildItem({ year: 1998 }), 'catalog', testFormatters);

  expect(rows.map((row) => [row.label, row.text])).toEqual([
    ['Brand', 'Pipwillow'],
    ['Year', '1998'],
  ]);
});

test('a price of 0 is shown', () => {
  const rows = listDetailRows(buildItem({ purchasePriceCents: 0 }), 'personal', testFormatters);

  expect(rows[0]).toMatchObject({ label: 'Purchase price', text: '$0.00' });
});

test.each([
  [12000, 18500, ['$120.00', '$185.00', '+54%']],
  [4000, 3000, ['$40.00', '$30.00', '−25%']],
  [0, 3000, ['$0.00', '$30.00']],
  [null, 3000, ['$30.00']],
  [null, null, []],
])(
  'price %s and value %s give the figures %j',
  (purchasePriceCents, currentValueCents, expected) => {
    expect(listFigureTexts({ purchasePriceCents, currentValueCents })).toEqual(expected);
  },
);

test('a variant starts with its stock number', () => {
  const { catalogDoll } = buildItem({ line: 'Curtain Call', stockNumber: 'AV-5267' });

  expect(formatVariant(catalogDoll)).toBe('No. AV-5267 · Curtain Call');
});
