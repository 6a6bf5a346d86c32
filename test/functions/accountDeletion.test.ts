import { createFakeReceipt } from '../../dev/functions/fakeReceipts';
import { verifyFakeReceipt } from '../../dev/functions/verifyFakeReceipt';
import { deleteAccount } from '../../functions/src/account/deleteAccount';
import { resumeAccountDeletions } from '../../functions/src/account/resumeAccountDeletions';
import { uploadPhoto } from '../../functions/src/media/uploadPhoto';
import { validatePurchase } from '../../functions/src/purchases/validatePurchase';
import { adminAuth } from '../helpers/admin';
import { buildItem, createTestId } from '../helpers/builders';
import { createJpeg } from '../helpers/photos';
import {
  countPhotoFiles,
  createCatalogDoll,
  editDoll,
  firestore,
  getBackend,
  listRevisions,
  readFields,
  uploadNewPhoto,
  writeItem,
} from './isolatedBackend';

const USER_NOT_FOUND = { code: 'auth/user-not-found' };

let userId;

beforeEach(async () => {
  userId = (await adminAuth.createUser({})).uid;
});

function buyPack() {
  const receipt = createFakeReceipt('export', createTestId());
  return validatePurchase(firestore, { appStore: verifyFakeReceipt }, userId, receipt);
}

/** Runs a deletion that fails partway, at the personal photos, and returns one photo's key. */
async function interruptDeletion() {
  const key = await uploadNewPhoto(userId, 'personal');
  const objectStore = { deleteObject: () => Promise.reject(new Error('S3 is down')) };
  await expect(deleteAccount({ ...getBackend(), objectStore }, userId)).rejects.toThrow('S3');
  return key;
}

test('the profile, items, entitlements and rate counters are deleted', async () => {
  const profile = firestore.doc(`users/${userId}`);
  await profile.set({ displayName: 'Test Collector' });
  await createCatalogDoll(userId);
  await buyPack();
  expect(await profile.listCollections()).toHaveLength(3);

  await deleteAccount(getBackend(), userId);

  expect(await profile.listCollections()).toEqual([]);
  expect((await profile.get()).exists).toBe(false);
});

test('the Auth user is deleted', async () => {
  await deleteAccount(getBackend(), userId);

  await expect(adminAuth.getUser(userId)).rejects.toMatchObject(USER_NOT_FOUND);
});

test("catalog contributions stay, without the user's ID", async () => {
  const imageKey = await uploadNewPhoto(userId, 'catalog');
  const doll = await createCatalogDoll(userId, { imageKey });
  await editDoll('another-user', doll, { year: 1998 });

  await deleteAccount(getBackend(), userId);

  const revisions = await listRevisions(doll.id);
  expect(revisions.map((revision) => revision.userId)).toEqual([null, 'another-user']);
  expect(await readFields(`catalog/${doll.id}`)).toMatchObject({ createdBy: null, imageKey });
  expect(await countPhotoFiles(imageKey)).toBe(2);
});

test.each([
  ['purchases', buyPack],
  ['uploads', () => uploadNewPhoto(userId, 'catalog')],
  ['uploads', () => uploadNewPhoto(userId, 'personal')],
])('records in %s are anonymized', async (collectionName, createRecord) => {
  await createRecord();
  const { docs } = await firestore.collection(collectionName).where('userId', '==', userId).get();

  await deleteAccount(getBackend(), userId);

  expect(await readFields(docs[0].ref.path)).toMatchObject({ userId: null });
});

test("only the user's own personal photos are deleted, whatever their items list", async () => {
  const ownKey = await uploadNewPhoto(userId, 'personal');
  const foreignKey = await uploadNewPhoto('another-user', 'personal');
  await writeItem(userId, buildItem({ photoKeys: [ownKey, foreignKey] }));

  await deleteAccount(getBackend(), userId);

  expect([await countPhotoFiles(ownKey), await countPhotoFiles(foreignKey)]).toEqual([0, 2]);
});

test('a personal photo that is being stored during the deletion leaves no file', async () => {
  const backend = getBackend();
  const upload = { userId, key: createTestId(), purpose: 'personal', bytes: await createJpeg() };
  let deletion;
  const delayedStore = {
    ...backend.objectStore,
    async putObject(path, file) {
      await (deletion ??= deleteAccount(backend, userId));
      await backend.objectStore.putObject(path, file);
    },
  };

  await expect(uploadPhoto(firestore, delayedStore, upload)).rejects.toThrow();

  expect(await countPhotoFiles(upload.key)).toBe(0);
});

test("another owner's item is kept", async () => {
  const item = buildItem();
  await writeItem(userId, item);
  const otherItemPath = await writeItem(`${userId}-2`, item);

  await deleteAccount(getBackend(), userId);

  expect(await readFields(otherItemPath)).toBeDefined();
});

test('a repeated deletion succeeds', async () => {
  await deleteAccount(getBackend(), userId);

  await expect(deleteAccount(getBackend(), userId)).resolves.toBeUndefined();
});

test.each([
  ['a purchase', buyPack],
  ['an upload', () => uploadNewPhoto(userId, 'catalog')],
])('%s is refused as soon as the deletion has started', async (_description, sendRequest) => {
  await interruptDeletion();

  await expect(sendRequest()).rejects.toMatchObject({ code: 'permission-denied' });
});

test('the scheduled function completes an interrupted deletion', async () => {
  const key = await interruptDeletion();

  await resumeAccountDeletions(getBackend());

  expect(await countPhotoFiles(key)).toBe(0);
  await expect(adminAuth.getUser(userId)).rejects.toMatchObject(USER_NOT_FOUND);
});
