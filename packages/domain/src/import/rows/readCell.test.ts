import { parseContent, previewContent } from '../../../../../test/helpers/importFiles';

function buildColumnCsv(header, cells) {
  const rows = cells.map((cell, index) => `Doll ${index},Pipwillow,"${cell}"`);
  return [`Name,Brand,${header}`, ...rows].join('\n');
}

async function parseColumn(header, cells, answers) {
  return (await parseContent(buildColumnCsv(header, cells), answers)).dolls;
}

test.each([
  ['Year', '1998.0', { year: 1998 }],
  ['Paid', '0', { purchasePriceCents: 0 }],
  ['Paid', '$25 each', { purchasePriceCents: 2500 }],
  ['Paid', '24,95', { purchasePriceCents: 2495 }],
  ['Paid', '-', { purchasePriceCents: null }],
  ['Qty', 'x3', { quantity: 3 }],
  ['Condition', 'NRFB', { condition: 'mint_in_box' }],
  ['Condition', 'MIB', { condition: 'mint_in_box' }],
  ['Condition', 'Mint in box', { condition: 'mint_in_box' }],
  ['Status', 'want', { status: 'wishlist' }],
  ['Owned?', 'No', { status: 'wishlist' }],
  ['Wishlist', 'Yes', { status: 'wishlist' }],
  ['Stock #', '0850', { stockNumber: '0850' }],
])('%s %j is read without a note', async (header, cell, expectedFields) => {
  const [doll] = await parseColumn(header, [cell]);

  expect(doll).toMatchObject({ ...expectedFields, personalNotes: null });
});

test.each([
  ['Year', '1986-2010', { year: 1986 }],
  ['Year', 'c. 1900', { year: 1900 }],
  ['Year', '1993-present', { year: 1993 }],
  ['Year', '198', { year: null }],
  ['Year', '2999', { year: null }],
  ['Paid', 'abc', { purchasePriceCents: null }],
  ['Paid', '-5', { purchasePriceCents: null }],
  ['Paid', '12.345', { purchasePriceCents: null }],
  ['Qty', '0', { quantity: 1 }],
  ['Qty', '1000', { quantity: 1 }],
  ['Condition', 'Played with', { condition: null }],
  ['Bought', 'March 2019', { purchaseDate: null }],
  ['Bought', '2023-02-29', { purchaseDate: null }],
  ['Edition', 'N/A', { edition: null }],
  ['Location', 'x'.repeat(101), { storageLocation: null }],
])('%s %j is kept as typed in personal notes', async (header, cell, expectedFields) => {
  const [doll] = await parseColumn(header, [cell]);

  expect(doll).toMatchObject({ ...expectedFields, personalNotes: `${header}: ${cell}` });
});

test('the other amounts decide whether a point groups thousands', async () => {
  const dolls = await parseColumn('Paid', ['1.250', '24,95']);

  expect(dolls[0].purchasePriceCents).toBe(125_000);
});

test('an amount in another currency is kept as typed', async () => {
  const dolls = await parseColumn('Paid', ['$10', '$20', '¥12000']);

  expect(dolls[2]).toMatchObject({ purchasePriceCents: null, personalNotes: 'Paid: ¥12000' });
});

test('the blank cells of a checklist are wishes', async () => {
  const dolls = await parseColumn('Have', ['x', '']);

  expect(dolls.map((doll) => doll.status)).toEqual(['owned', 'wishlist']);
});

describe('dates', () => {
  test.each([
    '2021-03-14',
    '2021/3/14',
    '2021-03-14T23:30:00-10:00',
    '14.03.2021',
    '3/14/21',
    '3/14/2021 9:15 PM',
    '14-Mar-21',
    'March 14th, 2021',
    'Sunday, 14 March 2021',
    '44269',
  ])('%j is 2021-03-14', async (cell) => {
    expect((await parseColumn('Bought', [cell]))[0].purchaseDate).toBe('2021-03-14');
  });

  test('a column of only ambiguous dates asks for the order', async () => {
    expect(await previewContent(buildColumnCsv('Bought', ['03/04/2021']))).toEqual({
      kind: 'refused',
      message: 'Choose whether the day or the month comes first in dates like 03/04/2021.',
    });
  });

  test.each([
    ['dayFirst', '2021-04-03'],
    ['monthFirst', '2021-03-04'],
  ])('the answer %s gives %s', async (dateOrder, expectedDate) => {
    const [doll] = await parseColumn('Bought', ['03/04/2021'], { dateOrder });

    expect(doll.purchaseDate).toBe(expectedDate);
  });

  test('one decisive date settles the order of its column', async () => {
    const [doll] = await parseColumn('Bought', ['03/04/2021', '25/12/2020']);

    expect(doll.purchaseDate).toBe('2021-04-03');
  });

  test('dates in both orders leave the question open', async () => {
    const csv = buildColumnCsv('Bought', ['03/04/2021', '25/12/2020', '12/25/2020']);

    expect((await previewContent(csv)).kind).toBe('refused');
  });
});
