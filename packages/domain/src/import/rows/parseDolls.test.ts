import {
  buildImportFile,
  CURRENT_YEAR,
  parseContent,
  previewContent,
} from '../../../../../test/helpers/importFiles';
import { readSpreadsheet } from '../file/readSpreadsheet';
import { createImportSettings } from '../mapping/importSettings';
import { finishDraft } from './dollDraft';
import { parseDolls } from './parseDolls';

async function parseWithTargets(csv, targets) {
  const [table] = (await readSpreadsheet(buildImportFile(csv))).tables;
  const settings = { ...createImportSettings(table), targets };
  return (await parseDolls(table, settings, CURRENT_YEAR)).dolls.map(({ draft }) =>
    finishDraft(draft),
  );
}

describe('brand', () => {
  test('a file without a brand column asks for one', async () => {
    expect((await previewContent('Name\nApple Girl')).message).toContain('no brand column');
  });

  test('the entered brand fills only the rows without one', async () => {
    const { dolls } = await parseContent('Name,Brand\nA,Zorenka\nB,', {
      defaultBrand: 'Pipwillow',
    });

    expect(dolls.map((doll) => doll.brand)).toEqual(['Zorenka', 'Pipwillow']);
  });

  test('the manufacturer stands in for a missing brand column', async () => {
    const { dolls } = await parseContent('Name,Manufacturer\nA,Zorenka');

    expect(dolls[0]).toMatchObject({ brand: 'Zorenka', manufacturer: 'Zorenka' });
  });
});

describe('columns', () => {
  test('a file without a header row keeps its first row', async () => {
    const dolls = await parseWithTargets(
      'Apple Girl,Pipwillow,Doll,2019\nZebra,Zorenka,Doll,2001',
      ['title', 'brand', 'type', 'year'],
    );

    expect(dolls.map((doll) => doll.title)).toEqual(['Apple Girl', 'Zebra']);
  });

  test('an unmatched column follows the notes under its own name', async () => {
    const { dolls } = await parseContent('Name,Brand,Seller,Description\nA,B,Doll fair,Red dress');

    expect(dolls[0]).toMatchObject({ notes: null, personalNotes: 'Red dress\nSeller: Doll fair' });
  });

  test('a skipped column leaves nothing', async () => {
    const [doll] = await parseWithTargets('Name,Brand,Seller\nA,B,Fair', [
      'title',
      'brand',
      'skip',
    ]);

    expect(doll.personalNotes).toBeNull();
  });
});

describe('rejected rows', () => {
  test.each([
    ['no title', ',Pipwillow,', 'No title.'],
    ['no brand', 'Apple Girl,,', 'No brand.'],
    ['a long title', `${'x'.repeat(201)},Pipwillow,`, 'longer than 200 characters'],
    ['long notes', `Apple Girl,Pipwillow,${'x'.repeat(5001)}`, 'longer than 5,000 characters'],
    ['an unquoted comma', 'Apple Girl, red,Pipwillow,Gift', 'More cells than the header'],
  ])('a row with %s is listed with its number', async (_description, row, expectedReason) => {
    const { rejectedRows } = await parseContent(`Name,Brand,Notes\nZebra,Zorenka,\n\n${row}`);

    expect(rejectedRows).toEqual([
      { rowNumber: 4, reason: expect.stringContaining(expectedReason) },
    ]);
  });

  test('a last row with only a price is listed unless it is the total', async () => {
    const { rejectedRows } = await parseContent('Name,Brand,Paid\nA,B,10\n,,25');

    expect(rejectedRows).toEqual([{ rowNumber: 3, reason: 'No title.' }]);
  });

  test.each(['Totally Hair', 'Total'])('the doll %j is not a totals row', async (title) => {
    expect((await parseContent(`Name,Brand\n${title},Pipwillow`)).dolls).toHaveLength(1);
  });
});

describe('repeated rows', () => {
  test('add to the quantity, whatever their case and accents', async () => {
    const { dolls } = await parseContent('Name,Brand,Qty\nCécile,Zorenka,2\nCECILE,zorenka,3');

    expect(dolls).toMatchObject([{ title: 'Cécile', quantity: 5, personalNotes: null }]);
  });

  test('keep their differing details', async () => {
    const { dolls } = await parseContent('Name,Brand,Paid,Location\nA,B,10,\nA,B,12.5,Attic');

    expect(dolls[0]).toMatchObject({
      purchasePriceCents: 1000,
      storageLocation: 'Attic',
      personalNotes: 'Another copy – Purchase price: 12.50',
    });
  });

  test('do not count a wish as an owned piece', async () => {
    const { dolls } = await parseContent('Name,Brand,Status\nA,B,Wishlist\nA,B,Owned');

    expect(dolls).toMatchObject([
      { status: 'owned', quantity: 1, personalNotes: 'Also on the wishlist' },
    ]);
  });

  test('are listed once the quantity would pass its limit', async () => {
    const { dolls, rejectedRows } = await parseContent('Name,Brand,Qty\nA,B,999\nA,B,1');

    expect(dolls[0].quantity).toBe(999);
    expect(rejectedRows).toMatchObject([{ rowNumber: 3 }]);
  });

  test('are two dolls when their stock numbers differ', async () => {
    const { dolls } = await parseContent('Name,Brand,Year,MPN\nA,B,1997,17832\nA,B,1997,17833');

    expect(dolls).toHaveLength(2);
  });
});
