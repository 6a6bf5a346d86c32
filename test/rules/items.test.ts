import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  CONDITIONS,
  itemStatusSchema,
  MAX_MONEY_CENTS,
  MAX_NOTES_LENGTH,
  MAX_PERSONAL_PHOTO_COUNT,
  MAX_QUANTITY,
  MAX_STORAGE_LOCATION_LENGTH,
} from '@vitrine/domain';
import { omit } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { buildItem, createTestId } from '../helpers/builders';
import {
  buildItemDocument,
  createGuest,
  createUser,
  markAsDeleted,
  seedCatalogDoll,
  writeAsServer,
} from './rulesEnvironment';

const CLIENT_TIME = Timestamp.fromMillis(Date.UTC(2024, 0, 1));
const WRITE_TIMES = { updatedAt: serverTimestamp(), syncedAt: serverTimestamp() };

const createPhotoKeys = (count) => Array.from({ length: count }, createTestId);

let owner;
let item;

beforeAll(() => {
  owner = createUser();
});

beforeEach(async () => {
  item = buildItem({ year: 1998 });
  await seedCatalogDoll(item);
});

function getItemReference(client, uid = owner.uid) {
  return doc(client.firestore, 'users', uid, 'items', item.dollId);
}

function createItem(client, overrides = {}, uid = owner.uid) {
  return setDoc(getItemReference(client, uid), { ...buildItemDocument(uid, item), ...overrides });
}

async function updateItem(client, values) {
  await createItem(owner);
  return updateDoc(getItemReference(client), { ...WRITE_TIMES, ...values });
}

describe.each([
  ['read', (client) => getDoc(getItemReference(client))],
  ['list', (client) => getDocs(collection(client.firestore, 'users', owner.uid, 'items'))],
  ['create', (client) => createItem(client)],
  ['update', (client) => updateItem(client, { quantity: 2 })],
])('%s items', (_operation, runOperation) => {
  test('is allowed for their owner', () => assertSucceeds(runOperation(owner)));
  test('is denied for another user', () => assertFails(runOperation(createUser())));
  test('is denied for a guest', () => assertFails(runOperation(createGuest())));
});

test('no client queries items across accounts', async () => {
  await assertFails(getDocs(collectionGroup(owner.firestore, 'items')));
});

test('the owner cannot delete an item', async () => {
  await createItem(owner);
  await assertFails(deleteDoc(getItemReference(owner)));
});

test("a deleted user's token cannot create an item", async () => {
  const user = createUser();
  await markAsDeleted(user.uid);
  await assertFails(createItem(user, {}, user.uid));
});

test("a deleted user's token cannot update an item", async () => {
  const user = createUser();
  await createItem(user, {}, user.uid);
  await markAsDeleted(user.uid);
  await assertFails(updateDoc(getItemReference(user, user.uid), { ...WRITE_TIMES, quantity: 2 }));
});

test('100 items can be updated in one commit', async () => {
  const items = Array.from({ length: 100 }, () => buildItem());
  const batch = writeBatch(owner.firestore);
  for (const batchItem of items) {
    const itemPath = `users/${owner.uid}/items/${batchItem.dollId}`;
    await writeAsServer(itemPath, buildItemDocument(owner.uid, batchItem));
    batch.update(doc(owner.firestore, itemPath), { ...WRITE_TIMES, storageLocation: 'Attic' });
  }
  await assertSucceeds(batch.commit());
});

describe('item fields', () => {
  test.each([
    ...itemStatusSchema.options.map((status) => ['status', status, status]),
    ...CONDITIONS.map((condition) => ['condition', condition, condition]),
    ...['purchasePriceCents', 'currentValueCents'].flatMap((fieldName) => [
      [fieldName, 'zero', 0],
      [fieldName, 'the maximum', MAX_MONEY_CENTS],
    ]),
    ['purchaseDate', 'a leap day', '2024-02-29'],
    ['purchaseDate', 'a day in August', '1898-08-09'],
    ['purchaseDate', 'year 0', '0000-01-01'],
    ['storageLocation', 'the longest text', 'é'.repeat(MAX_STORAGE_LOCATION_LENGTH)],
    ['storageLocation', 'the most emoji', '🎀'.repeat(MAX_STORAGE_LOCATION_LENGTH / 2)],
    ['personalNotes', 'the longest text', 'x'.repeat(MAX_NOTES_LENGTH)],
    ['quantity', 'one', 1],
    ['quantity', 'the maximum', MAX_QUANTITY],
    ['photoKeys', 'the most keys', createPhotoKeys(MAX_PERSONAL_PHOTO_COUNT)],
    ['coverPhotoKey', 'a key', createTestId()],
    ['addedAt', 'a client time', CLIENT_TIME],
    ['removedAt', 'a client time', CLIENT_TIME],
  ])('%s accepts %s', async (fieldName, _description, value) => {
    await assertSucceeds(updateItem(owner, { [fieldName]: value }));
  });

  test.each([
    ['role', 'any value', 'admin'],
    ['userId', 'another user', 'someone-else'],
    ['dollId', 'another doll', createTestId()],
    ['status', 'an unknown status', 'sold'],
    ['condition', 'an unknown grade', 'NRFB'],
    ...['purchasePriceCents', 'currentValueCents'].flatMap((fieldName) => [
      [fieldName, 'a negative amount', -1],
      [fieldName, 'an amount past the limit', MAX_MONEY_CENTS + 1],
      [fieldName, 'a fraction', 24.95],
    ]),
    ['purchaseDate', 'a leap day in a common year', '2023-02-29'],
    ['purchaseDate', 'month 13', '2024-13-01'],
    ['purchaseDate', 'another format', '03/01/2024'],
    ['purchaseDate', 'a timestamp', CLIENT_TIME],
    ['storageLocation', 'text past the limit', 'é'.repeat(MAX_STORAGE_LOCATION_LENGTH + 1)],
    ['storageLocation', 'empty text', ''],
    ['personalNotes', 'text past the limit', 'x'.repeat(MAX_NOTES_LENGTH + 1)],
    ['personalNotes', 'a number', 5],
    ['personalNotes', 'deletion', deleteField()],
    ['quantity', 'zero', 0],
    ['quantity', 'a number past the limit', MAX_QUANTITY + 1],
    ['quantity', 'a fraction', 1.5],
    ['photoKeys', 'too many keys', createPhotoKeys(MAX_PERSONAL_PHOTO_COUNT + 1)],
    ['photoKeys', 'a malformed key', ['../'.padEnd(32, 'a')]],
    ['photoKeys', 'two keys in one entry', [createPhotoKeys(2).join(',')]],
    ['photoKeys', 'text', createTestId()],
    ['coverPhotoKey', 'a malformed key', 'cover'],
    ['addedAt', 'a number', 0],
    ['removedAt', 'a number', 0],
    ['updatedAt', 'a client time', CLIENT_TIME],
    ['syncedAt', 'a client time', CLIENT_TIME],
    ['purgedAt', 'a time', serverTimestamp()],
    ['catalogDoll.title', 'a change', 'Another title'],
  ])('%s refuses %s', async (fieldName, _description, value) => {
    await createItem(owner);
    await assertFails(updateDoc(getItemReference(owner), { ...WRITE_TIMES, [fieldName]: value }));
  });

  test('a new item is validated like an update', async () => {
    await assertFails(createItem(owner, { quantity: 0 }));
  });
});

describe('the catalog copy of a new item', () => {
  test.each([
    ['another title', (copy) => ({ ...copy, title: 'Another title' })],
    ['another version', (copy) => ({ ...copy, version: copy.version + 1 })],
    ['an extra field', (copy) => ({ ...copy, createdBy: 'seed' })],
    ['a missing field', (copy) => omit(copy, ['year'])],
  ])('is denied with %s', async (_description, changeCopy) => {
    await assertFails(createItem(owner, { catalogDoll: changeCopy(item.catalogDoll) }));
  });

  test('is denied when the doll is not in the catalog', async () => {
    item = buildItem();
    await assertFails(createItem(owner));
  });
});
