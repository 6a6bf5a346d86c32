import { createItem } from '@vitrine/domain';
import { propagateDoll } from '../../functions/src/catalog/propagateDoll';
import { createItemDocument } from '../../functions/src/common/documents';
import { PAGE_SIZE } from '../../functions/src/common/readPages';
import { buildDoll, buildItem, createTestId } from '../helpers/builders';
import { firestore, readFields, writeItem } from './isolatedBackend';

let doll;

beforeEach(() => {
  doll = buildDoll({ year: 1990 });
});

const createVersion = (version) => ({ ...doll, year: 1990 + version, version });
const addOwner = (overrides = {}) =>
  writeItem(createTestId(), { ...createItem(doll, 'owned', 0), ...overrides });

test('a correction changes only the catalog copy and syncedAt', async () => {
  const itemPath = await addOwner({ personalNotes: 'A gift' });
  const oldItem = await readFields(itemPath);

  await propagateDoll(firestore, createVersion(2));

  const item = await readFields(itemPath);
  expect(item).toEqual({
    ...oldItem,
    catalogDoll: { ...oldItem.catalogDoll, year: 1992, version: 2 },
    syncedAt: item.syncedAt,
  });
  expect(item.syncedAt > oldItem.syncedAt).toBe(true);
});

test('a correction reaches a removed item', async () => {
  const itemPath = await addOwner({ removedAt: 0 });

  await propagateDoll(firestore, createVersion(2));

  expect((await readFields(itemPath)).catalogDoll.version).toBe(2);
});

test("a correction leaves other dolls' items alone", async () => {
  const itemPath = await writeItem(createTestId(), buildItem());

  await propagateDoll(firestore, createVersion(2));

  expect((await readFields(itemPath)).catalogDoll.version).toBe(1);
});

test('a correction reaches more owners than fit in a page', async () => {
  const batch = firestore.batch();
  const references = Array.from({ length: PAGE_SIZE + 1 }, createTestId).map((userId) => {
    const reference = firestore.doc(`users/${userId}/items/${doll.id}`);
    batch.set(reference, createItemDocument(createItem(doll, 'owned', 0), userId));
    return reference;
  });
  await batch.commit();

  await propagateDoll(firestore, createVersion(2));

  const items = await firestore.getAll(...references);
  expect(new Set(items.map((item) => item.get('catalogDoll.version')))).toEqual(new Set([2]));
});

test.each([
  ['a repeated event', 3],
  ['a late event', 2],
])('%s writes nothing', async (_description, version) => {
  const itemPath = await addOwner();
  await propagateDoll(firestore, createVersion(3));
  const item = await readFields(itemPath);

  await propagateDoll(firestore, createVersion(version));

  expect(await readFields(itemPath)).toEqual(item);
});

test('simultaneous events end at the highest version', async () => {
  const itemPath = await addOwner();

  await Promise.all([3, 2].map((version) => propagateDoll(firestore, createVersion(version))));

  expect((await readFields(itemPath)).catalogDoll).toMatchObject({ version: 3, year: 1993 });
});
