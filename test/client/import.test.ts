import {
  createExportCsv,
  createImportSettings,
  createItemEdit,
  FIELDS,
  IMPORT_BATCH_SIZE,
  readSpreadsheet,
} from '@vitrine/domain';
import { noop } from 'es-toolkit';
import { createImportRun } from '../../packages/client/src/import/importRun';
import { planImport } from '../../packages/client/src/import/planImport';
import { unwrapResult } from '../../packages/client/src/requests/requestResult';
import { createTestAccount, seedCatalogDolls } from '../helpers/accounts';
import { buildDoll, buildItem, createTestId } from '../helpers/builders';
import { buildDollsCsv, buildImportFile } from '../helpers/importFiles';
import { createTestClient, disposeTestClients } from '../helpers/testClient';
import { waitUntil } from '../helpers/waitUntil';

afterEach(disposeTestClients);

async function openAccount(items = []) {
  return createTestClient(await createTestAccount({ items }));
}

async function prepareRun(session, csv) {
  const [table] = (await readSpreadsheet(buildImportFile(csv))).tables;
  const settings = createImportSettings(table);
  const { signal } = new AbortController();
  const result = await planImport(session, { table, settings, signal, onProgress: noop });
  return createImportRun(session, unwrapResult(result));
}

async function importCsv(session, csv) {
  const run = await prepareRun(session, csv);
  await run.sendDolls();
  return run;
}

async function waitForOwnedItems(session, count) {
  await waitUntil(() => session.itemStore.getState().owned.length === count);
  return session.itemStore.getState().owned;
}

test('an export comes back in an empty account with every field equal', async () => {
  const item = buildItem({
    title: '=SUM(A1)',
    brand: 'Käthe Kruse',
    line: 'Classics',
    type: 'Cloth doll',
    year: 1957,
    edition: '1/6',
    country: 'Germany',
    manufacturer: 'Kruse',
    stockNumber: '0850',
    notes: 'Shared note',
    purchasePriceCents: 0,
    currentValueCents: 125_050,
    purchaseDate: '2024-03-01',
    condition: 'mint_in_box',
    storageLocation: '-',
    quantity: 3,
    personalNotes: 'Her "first", a gift\nfrom Nana',
    addedAt: Date.UTC(2020, 1, 2, 3, 4, 5, 678),
  });
  await createTestAccount({ items: [item] });
  const { session } = await openAccount();

  await importCsv(session, await createExportCsv([item], '.'));

  const [importedItem] = await waitForOwnedItems(session, 1);
  const listValues = (source) => [source.dollId, ...FIELDS.map((field) => field.getValue(source))];
  expect(listValues(importedItem)).toEqual(listValues(item));
});

test('an export of 3 dolls with 1 more row, imported twice, gives 4 dolls', async () => {
  const brand = createTestId();
  const items = ['A', 'B', 'C'].map((title) => buildItem({ title, brand, quantity: 2 }));
  const { session } = await openAccount(items);
  const csv = `${await createExportCsv(items, '.')}D,${brand}\n`;

  await importCsv(session, csv);
  const secondRun = await importCsv(session, csv);

  const ownedItems = await waitForOwnedItems(session, 4);
  expect(ownedItems.map((item) => item.quantity).sort()).toEqual([1, 2, 2, 2]);
  expect(secondRun.store.getState().addedDolls).toEqual([]);
});

test('800 rows that lose the connection at row 300 give exactly 800 dolls', async () => {
  const { session, device } = await openAccount();
  const run = await prepareRun(session, buildDollsCsv(createTestId(), 800));
  const unsubscribe = run.store.subscribe(({ sentCount }) => {
    if (sentCount === 2 * IMPORT_BATCH_SIZE) device.network.setConnected(false);
  });
  await run.sendDolls();
  expect(run.store.getState()).toMatchObject({ status: 'interrupted', sentCount: 300 });

  unsubscribe();
  device.network.setConnected(true);
  await run.sendDolls();

  expect(run.store.getState().addedDolls).toHaveLength(800);
  expect(await waitForOwnedItems(session, 800)).toHaveLength(800);
});

test('of two equal catalog dolls, a row matches the one in the account', async () => {
  const item = buildItem({ dollId: `0${createTestId().slice(1)}`, brand: createTestId() });
  const { brand } = item.catalogDoll;
  await seedCatalogDolls([buildDoll({ id: `f${createTestId().slice(1)}`, brand })]);
  const { session } = await openAccount([item]);

  const run = await prepareRun(session, `Name,Brand\nApple Girl,${brand}`);

  expect(run.plan.dolls).toMatchObject([{ match: { kind: 'inAccount' } }]);
});

test('the run reports an Undo in progress', async () => {
  const { session } = await openAccount();
  const run = await importCsv(session, buildDollsCsv(createTestId(), 1));

  const undo = run.undoImport();

  expect(run.store.getState().status).toBe('undoing');
  await undo;
});

test('Undo keeps a doll that was edited after the import', async () => {
  const { session } = await openAccount();
  const run = await importCsv(session, buildDollsCsv(createTestId(), 3));
  const [editedItem] = await waitForOwnedItems(session, 3);
  await session.editItems([createItemEdit(editedItem, { storageLocation: 'Attic' })]);

  await run.undoImport();

  expect(await waitForOwnedItems(session, 1)).toMatchObject([{ storageLocation: 'Attic' }]);
});
