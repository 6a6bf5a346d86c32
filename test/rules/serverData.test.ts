import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createGuest, createUser, writeAsServer } from './rulesEnvironment';

const getEntitlementsPath = (uid) => `users/${uid}/entitlements`;

let user;

beforeAll(() => {
  user = createUser();
});

describe.each([
  ['a doll', 'catalog'],
  ['a revision', 'catalog/doll/revisions'],
])('reading %s', (_description, collectionPath) => {
  const readDocument = (client) => getDoc(doc(client.firestore, collectionPath, '1'));
  const listDocuments = (client) => getDocs(collection(client.firestore, collectionPath));

  test('is allowed for a signed-in user', () => assertSucceeds(readDocument(user)));
  test('is denied for a guest', () => assertFails(readDocument(createGuest())));
  test('in a query is allowed for a signed-in user', () => assertSucceeds(listDocuments(user)));
  test('in a query is denied for a guest', () => assertFails(listDocuments(createGuest())));
});

test("no client queries a collector's revisions across dolls", async () => {
  await assertFails(getDocs(collectionGroup(user.firestore, 'revisions')));
});

describe('reading entitlements', () => {
  const listEntitlements = (client) =>
    getDocs(collection(client.firestore, getEntitlementsPath(user.uid)));

  test('is allowed for their owner', () => assertSucceeds(listEntitlements(user)));
  test('is denied for another user', () => assertFails(listEntitlements(createUser())));
  test('is denied for a guest', () => assertFails(listEntitlements(createGuest())));
});

const PRIVATE_COLLECTIONS = [
  ['purchases', () => 'purchases'],
  ['uploads', () => 'uploads'],
  ['deletion markers', () => 'deletedUsers'],
  ['rate counters', (uid) => `users/${uid}/rateCounters`],
];

describe.each([
  ['the catalog', () => 'catalog'],
  ['revisions', () => 'catalog/doll/revisions'],
  ['entitlements', getEntitlementsPath],
  ...PRIVATE_COLLECTIONS,
])('%s', (_description, getCollectionPath) => {
  const getOwnFields = () => ({ userId: user.uid, createdBy: user.uid, product: 'offline' });

  async function seedOwnDocument() {
    const documentPath = `${getCollectionPath(user.uid)}/themes`;
    await writeAsServer(documentPath, getOwnFields());
    return doc(user.firestore, documentPath);
  }

  test('a client cannot create a document', async () => {
    const reference = doc(user.firestore, getCollectionPath(user.uid), 'offline');
    await assertFails(setDoc(reference, getOwnFields()));
  });

  test('a client cannot update a document in its own name', async () => {
    await assertFails(updateDoc(await seedOwnDocument(), { product: 'export' }));
  });

  test('a client cannot delete a document in its own name', async () => {
    await assertFails(deleteDoc(await seedOwnDocument()));
  });
});

test.each(PRIVATE_COLLECTIONS)('a client cannot read %s', async (_name, getCollectionPath) => {
  await assertFails(getDoc(doc(user.firestore, getCollectionPath(user.uid), user.uid)));
});
