import { createMatchKey, MAX_IMPORTED_DOLLS_PER_DAY } from '@vitrine/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { importDolls } from '../../functions/src/import/importDolls';
import { matchImportedDolls } from '../../functions/src/import/matchImportedDolls';
import { undoImport } from '../../functions/src/import/undoImport';
import { HOUR_MS } from '../../functions/src/common/durations';
import { getRateCounterReference } from '../../functions/src/common/rateLimit';
import { buildCatalogFields, createTestId } from '../helpers/builders';
import { parseContent } from '../helpers/importFiles';
import {
  createCatalogDoll,
  editDoll,
  firestore,
  listRevisions,
  markAsDeleted,
  readFields,
} from './isolatedBackend';

const IMPORTED_AT = Date.UTC(2025, 0, 1);

let userId;
let brand;

beforeEach(() => {
  userId = createTestId();
  brand = `Brand ${createTestId()}`;
});

async function importRows(rows, { importerId = userId, importedAt = IMPORTED_AT } = {}) {
  const [emptyDoll] = (await parseContent(`Name,Brand\nApple Girl,${brand}`)).dolls;
  const dolls = rows.map((row) => ({ ...emptyDoll, ...row }));
  return importDolls(firestore, importerId, { importedAt, dolls });
}

async function listDocuments(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

const listItems = () => listDocuments(firestore.collection(`users/${userId}/items`));
const listCatalogDolls = () =>
  listDocuments(firestore.collection('catalog').where('brand', '==', brand));

describe('matchImportedDolls', () => {
  async function findMatch(title, dollId = null) {
    const matchKey = createMatchKey(buildCatalogFields({ title, brand }));
    const { matches } = await matchImportedDolls(firestore, userId, {
      lookups: [{ dollId, matchKey }],
    });
    return matches[0];
  }

  test.each(['Apple Girl', 'Apple Blossom Girl'])(
    'finds a corrected doll by the title %j',
    async (title) => {
      const doll = await createCatalogDoll(createTestId(), { brand });
      await editDoll(createTestId(), doll, { title: 'Apple Blossom Girl' });

      expect(await findMatch(title)).toMatchObject({ id: doll.id, title: 'Apple Blossom Girl' });
    },
  );

  test('prefers the doll ID to the match key', async () => {
    await createCatalogDoll(createTestId(), { brand });
    const namedDoll = await createCatalogDoll(createTestId(), { brand, title: 'The Zebra' });

    expect(await findMatch('Apple Girl', namedDoll.id)).toEqual(namedDoll);
  });

  test('uses the match key when the doll ID is unknown', async () => {
    const doll = await createCatalogDoll(createTestId(), { brand });

    expect(await findMatch('Apple Girl', createTestId())).toEqual(doll);
  });

  test('finds nothing for a new doll', async () => {
    expect(await findMatch('Apple Girl')).toBeNull();
  });
});

describe('importDolls', () => {
  test('creates a new doll with its first revision and the item', async () => {
    await importRows([{ year: 1998, quantity: 2 }]);

    const [doll] = await listCatalogDolls();
    expect(doll).toMatchObject({ title: 'Apple Girl', year: 1998, version: 1, createdBy: userId });
    expect(await listRevisions(doll.id)).toHaveLength(1);
    expect(await listItems()).toMatchObject([{ dollId: doll.id, quantity: 2, removedAt: null }]);
  });

  test('puts no personal field in the catalog', async () => {
    await importRows([{ personalNotes: 'Secret', storageLocation: 'Secret' }]);

    const [doll] = await listCatalogDolls();
    expect(JSON.stringify([doll, await listRevisions(doll.id)])).not.toMatch(/secret/i);
  });

  test('ignores photo keys in a row', async () => {
    await importRows([{ imageKey: createTestId(), photoKeys: [createTestId()] }]);

    expect(await listItems()).toMatchObject([{ photoKeys: [], catalogDoll: { imageKey: null } }]);
  });

  test('does not change a matched catalog doll', async () => {
    const doll = await createCatalogDoll(createTestId(), { brand, country: 'Poland' });
    const storedDoll = await readFields(`catalog/${doll.id}`);

    await importRows([{ dollId: doll.id, title: 'APPLE GIRL', country: 'France' }]);

    expect(await listCatalogDolls()).toEqual([storedDoll]);
  });

  test('leaves an item of the account as it is', async () => {
    const doll = await createCatalogDoll(userId, { brand });
    const items = await listItems();

    expect(await importRows([{ dollId: doll.id, quantity: 5 }])).toEqual({ addedFlags: [false] });
    expect(await listItems()).toEqual(items);
  });

  test('answers a retry like the first attempt, and adds nothing', async () => {
    await importRows([{ quantity: 2 }]);

    expect(await importRows([{ quantity: 2 }])).toEqual({ addedFlags: [true] });
    expect(await listItems()).toMatchObject([{ quantity: 2 }]);
  });

  test('creates one catalog doll for simultaneous imports', async () => {
    await Promise.all([importRows([{}]), importRows([{}], { importerId: createTestId() })]);

    expect(await listCatalogDolls()).toHaveLength(1);
  });

  test('restores a removed item with the details that the row lacks', async () => {
    const doll = await createCatalogDoll(userId, { brand });
    await firestore
      .doc(`users/${userId}/items/${doll.id}`)
      .update({ removedAt: Timestamp.now(), personalNotes: 'Old', storageLocation: 'Old' });

    await importRows([{ dollId: doll.id, storageLocation: 'Attic' }]);

    expect(await listItems()).toMatchObject([
      { removedAt: null, personalNotes: 'Old', storageLocation: 'Attic' },
    ]);
  });

  test('refuses an invalid row', async () => {
    await expect(importRows([{ year: 198 }])).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('refuses a batch past the daily limit', async () => {
    await getRateCounterReference(firestore, userId, 'importedDoll').set({
      count: MAX_IMPORTED_DOLLS_PER_DAY - 1,
      windowEndsAt: Date.now() + HOUR_MS,
    });

    await expect(importRows([{ title: 'A' }, { title: 'B' }])).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });
});

describe('undoImport', () => {
  const undoRows = () => undoImport(firestore, userId, { importedAt: IMPORTED_AT });

  async function listCurrentTitles() {
    const items = (await listItems()).filter((item) => item.removedAt === null);
    return items.map((item) => item.catalogDoll.title);
  }

  test('removes only the items of its import', async () => {
    await importRows([{ title: 'Earlier' }], { importedAt: IMPORTED_AT - 1 });
    await importRows([{ title: 'Earlier' }, { title: 'Later' }]);

    await undoRows();

    expect(await listCurrentTitles()).toEqual(['Earlier']);
  });

  test('keeps the catalog dolls', async () => {
    await importRows([{}]);

    await undoRows();

    expect(await listCatalogDolls()).toHaveLength(1);
  });

  test('lets the next import start from empty details', async () => {
    await importRows([{ purchasePriceCents: 1998 }]);
    await undoRows();

    await importRows([{ currentValueCents: 1998 }], { importedAt: IMPORTED_AT + 1 });

    expect(await listItems()).toMatchObject([
      { removedAt: null, purchasePriceCents: null, currentValueCents: 1998 },
    ]);
  });
});

test.each([
  ['importDolls', () => importRows([{}])],
  ['undoImport', () => undoImport(firestore, userId, { importedAt: IMPORTED_AT })],
  [
    'matchImportedDolls',
    () => matchImportedDolls(firestore, userId, { lookups: [{ dollId: null, matchKey: 'a' }] }),
  ],
])('%s refuses a deleted account', async (_name, sendRequest) => {
  await markAsDeleted(userId);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'permission-denied' });
});
