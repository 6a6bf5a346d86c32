import { buildDoll } from '../../../../../test/helpers/builders';
import { buildImportFile, CURRENT_YEAR } from '../../../../../test/helpers/importFiles';
import { readSpreadsheet } from '../file/readSpreadsheet';
import { createImportSettings } from '../mapping/importSettings';
import { finishDraft } from '../rows/dollDraft';
import { parseDolls } from '../rows/parseDolls';
import { describeImportPlan } from './describeImportPlan';
import { createImportPlan } from './importPlan';

/** `matchesByTitle` stands in for the catalog; any other doll is new. */
async function planCsv(csv, matchesByTitle = {}) {
  const [table] = (await readSpreadsheet(buildImportFile(csv))).tables;
  const parsedTable = await parseDolls(table, createImportSettings(table), CURRENT_YEAR);
  return createImportPlan(
    parsedTable,
    ({ draft }) => matchesByTitle[draft.doll.title] ?? { kind: 'new' },
  );
}

const CATALOG_MATCH = { kind: 'inCatalog', catalogDoll: buildDoll({ country: 'Poland' }) };

test('a detail that differs from the matched doll goes into personal notes', async () => {
  const plan = await planCsv('Name,Brand,Country\nA,B,France', { A: CATALOG_MATCH });

  expect(finishDraft(plan.dolls[0].draft).personalNotes).toBe('Country: France');
});

test('rows that match one catalog doll become one item', async () => {
  const plan = await planCsv('Name,Brand\nA,B\nC,B', { A: CATALOG_MATCH, C: CATALOG_MATCH });

  expect(plan.dolls.map(({ draft }) => draft.doll.quantity)).toEqual([2]);
});

test('the review shows the shared fields of new dolls only', async () => {
  const plan = await planCsv('Name,Brand,Line,Paid,Notes\nA,B,Old,1,x\nC,D,,2,y', {
    A: CATALOG_MATCH,
  });

  expect(describeImportPlan(plan).sharingNotice).toEqual({
    title: '1 doll will be new to the shared catalog',
    message: expect.stringContaining('can’t be undone'),
    fields: [
      { label: 'Title', sampleText: 'C' },
      { label: 'Brand', sampleText: 'D' },
    ],
  });
});

test('the review names the values and columns that go into personal notes', async () => {
  const plan = await planCsv('Name,Brand,Paid,Seller\nA,B,gift,Fair');

  expect(describeImportPlan(plan).keptValueNotices).toEqual([
    '“gift” in row 2, which doesn’t fit Purchase price as typed.',
    'The column “Seller”.',
  ]);
});

test('the review names the heading and totals rows', async () => {
  const plan = await planCsv('My dolls\nName,Brand,Paid\nA,B,10\nTotal,,10');

  expect(describeImportPlan(plan).rowNotices).toEqual([
    'Rows 1, 4 are headings or totals, not dolls.',
  ]);
});

test('the totals leave out dolls that are already in the account', async () => {
  const plan = await planCsv('Name,Brand,Qty\nA,B,5\nC,D,2', {
    A: { ...CATALOG_MATCH, kind: 'inAccount' },
  });

  expect(describeImportPlan(plan).totalsText).toBe('1 doll · 2 pieces');
});

test('a doll that is already in the account is counted apart from the dolls to import', async () => {
  const plan = await planCsv('Name,Brand\nOwned,B\nMatched,B\nNew,B', {
    Owned: { kind: 'inAccount', catalogDoll: buildDoll() },
    Matched: CATALOG_MATCH,
  });

  expect(describeImportPlan(plan).stats).toMatchObject([
    { label: 'In the catalog', value: '1' },
    { label: 'New to catalog', value: '1' },
    { label: 'Already yours', value: '1' },
    { label: 'Need a fix', value: '0' },
  ]);
});
