import fc from 'fast-check';
import Papa from 'papaparse';
import { buildItem } from '../../../../test/helpers/builders';
import { CURRENT_YEAR, parseContent } from '../../../../test/helpers/importFiles';
import { FIELDS } from '../fields';
import { CONDITIONS } from '../items/item';
import { MAX_MONEY_CENTS, MAX_QUANTITY, MIN_YEAR } from '../limits';
import { createExportCsv } from './exportCsv';

async function exportRecords(items, decimalSeparator = '.') {
  const csv = await createExportCsv(items, decimalSeparator);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

function flattenItem(item) {
  const values = FIELDS.map((field) => [field.name, field.getValue(item)]);
  return { ...Object.fromEntries(values), status: item.status, dollId: item.dollId };
}

test('the file starts with a byte order mark', async () => {
  expect(await createExportCsv([buildItem({ brand: 'Käthe Kruse' })], '.')).toMatch(
    /^\uFEFFTitle,/,
  );
});

test('each item has a row with every field, its status and its doll ID', async () => {
  const wish = buildItem({ status: 'wishlist', notes: 'Shared', personalNotes: 'Private' });

  const records = await exportRecords([buildItem(), wish]);

  expect(records).toHaveLength(2);
  expect(Object.keys(records[1])).toHaveLength(FIELDS.length + 2);
  expect(records[1]).toMatchObject({
    'Catalog notes': 'Shared',
    'Personal notes': 'Private',
    Status: 'Wishlist',
    'Doll ID': wish.dollId,
  });
});

test.each(['=SUM(A1)', '+1', '-1', '@cmd', ' =1', '\tx', '0850', '1/6', '12E3', '887961234567'])(
  'the title %j stays text in a spreadsheet',
  async (title) => {
    expect((await exportRecords([buildItem({ title })]))[0].Title).toBe(`'${title}`);
  },
);

test('a note with a quote, a comma and a line break is one cell', async () => {
  const personalNotes = 'Her "first" doll, a gift\nfrom Nana';

  const [record] = await exportRecords([buildItem({ personalNotes })]);

  expect(record['Personal notes']).toBe(personalNotes);
});

test('a region with a decimal comma gets semicolons', async () => {
  expect(await createExportCsv([buildItem({ purchasePriceCents: 2495 })], ',')).toContain(
    ';24,95;',
  );
});

describe('export followed by import', () => {
  const textArbitrary = fc
    .array(
      fc.oneof(
        fc.constantFrom(
          '=SUM(A1)',
          "'",
          '"',
          ',',
          ';',
          '\t',
          '\n',
          '\r\n',
          ' ',
          '-',
          '0850',
          '1/6',
        ),
        fc.constantFrom('Käthe', 'n/a', 'Total', 'Title', '#REF!', 'sep=', '="1"'),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 3 }),
      ),
      { minLength: 1, maxLength: 4 },
    )
    .map((parts) => parts.join(''));
  const requiredTextArbitrary = textArbitrary.map((text) => text.trim()).filter(Boolean);
  const timeArbitrary = fc.integer({ min: 0, max: Date.UTC(2030, 0) });
  const ARBITRARIES_BY_KIND = {
    text: textArbitrary,
    longText: textArbitrary,
    year: fc.integer({ min: MIN_YEAR, max: CURRENT_YEAR + 1 }),
    money: fc.integer({ min: 0, max: MAX_MONEY_CENTS }),
    date: timeArbitrary.map((time) => new Date(time).toISOString().slice(0, 10)),
    condition: fc.constantFrom(...CONDITIONS),
  };
  const optionalFields = FIELDS.filter(({ kind }) => kind in ARBITRARIES_BY_KIND).map(
    ({ name, kind }) => [name, fc.option(ARBITRARIES_BY_KIND[kind])],
  );
  const itemArbitrary = fc
    .record({
      ...Object.fromEntries(optionalFields),
      title: requiredTextArbitrary,
      brand: requiredTextArbitrary,
      quantity: fc.integer({ min: 1, max: MAX_QUANTITY }),
      addedAt: timeArbitrary,
      status: fc.constantFrom('owned', 'wishlist'),
    })
    .map(buildItem);

  test.each(['.', ','])('returns every field with the separator %j', async (decimalSeparator) => {
    const property = fc.asyncProperty(fc.array(itemArbitrary, { minLength: 1 }), async (items) => {
      const { dolls } = await parseContent(await createExportCsv(items, decimalSeparator));
      expect(dolls).toEqual(items.map(flattenItem));
    });
    await fc.assert(property, { seed: 19590309, numRuns: 200 });
  });
});
