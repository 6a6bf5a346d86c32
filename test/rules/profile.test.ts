import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  createDefaultProfile,
  FREE_THEME_ID,
  MAX_SHORT_TEXT_LENGTH,
  THEME_IDS,
  viewModeSchema,
} from '@vitrine/domain';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { createGuest, createUser, markAsDeleted, writeAsServer } from './rulesEnvironment';

const PAID_THEME_IDS = THEME_IDS.filter((themeId) => themeId !== FREE_THEME_ID);

function buildProfile(overrides = {}) {
  return {
    ...createDefaultProfile('USD'),
    displayName: 'Test Collector',
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

const getProfileReference = (client, uid = client.uid) => doc(client.firestore, 'users', uid);

async function createUserWithProfile(overrides = {}) {
  const user = createUser();
  await writeAsServer(`users/${user.uid}`, buildProfile(overrides));
  return user;
}

function grantPack(user, product) {
  return writeAsServer(`users/${user.uid}/entitlements/${product}`, { product });
}

describe.each([
  ['read', createUserWithProfile, (reference) => getDoc(reference)],
  ['create', createUser, (reference) => setDoc(reference, buildProfile())],
  ['update', createUserWithProfile, (reference) => updateDoc(reference, { viewMode: 'list' })],
])('%s a profile', (_operation, createOwner, runOperation) => {
  test('is allowed for its owner', async () => {
    await assertSucceeds(runOperation(getProfileReference(await createOwner())));
  });

  test('is denied for another user', async () => {
    const { uid } = await createOwner();
    await assertFails(runOperation(getProfileReference(createUser(), uid)));
  });

  test('is denied for a guest', async () => {
    const { uid } = await createOwner();
    await assertFails(runOperation(getProfileReference(createGuest(), uid)));
  });
});

test('no client lists profiles', async () => {
  await assertFails(getDocs(collection(createUser().firestore, 'users')));
});

test('the owner cannot delete the profile', async () => {
  await assertFails(deleteDoc(getProfileReference(await createUserWithProfile())));
});

test("a deleted user's token cannot create a profile", async () => {
  const user = createUser();
  await markAsDeleted(user.uid);
  await assertFails(setDoc(getProfileReference(user), buildProfile()));
});

test("a deleted user's token cannot update the profile", async () => {
  const user = await createUserWithProfile();
  await markAsDeleted(user.uid);
  await assertFails(updateDoc(getProfileReference(user), { viewMode: 'list' }));
});

describe('profile fields', () => {
  test.each([
    ['displayName', 'null', null],
    ['displayName', 'the longest text', 'x'.repeat(MAX_SHORT_TEXT_LENGTH)],
    ['ignoreArticles', 'false', false],
    ['currencyCode', 'EUR', 'EUR'],
    ...viewModeSchema.options.map((viewMode) => ['viewMode', viewMode, viewMode]),
  ])('%s accepts %s', async (fieldName, _description, value) => {
    const profile = buildProfile({ [fieldName]: value });
    await assertSucceeds(setDoc(getProfileReference(createUser()), profile));
  });

  test.each([
    ['role', 'any value', 'admin'],
    ['displayName', 'a number', 5],
    ['displayName', 'text past the limit', 'x'.repeat(MAX_SHORT_TEXT_LENGTH + 1)],
    ['ignoreArticles', 'text', 'false'],
    ['currencyCode', 'four letters', 'EURO'],
    ['viewMode', 'an unknown mode', 'coverflow'],
    ['createdAt', 'a client time', Timestamp.fromMillis(0)],
  ])('%s refuses %s', async (fieldName, _description, value) => {
    const profile = buildProfile({ [fieldName]: value });
    await assertFails(setDoc(getProfileReference(createUser()), profile));
  });

  test.each([
    ['add a role', { role: 'admin' }],
    ['change createdAt', { createdAt: serverTimestamp() }],
    ['drop a field', { viewMode: deleteField() }],
  ])('an update cannot %s', async (_description, update) => {
    await assertFails(updateDoc(getProfileReference(await createUserWithProfile()), update));
  });
});

describe('themes', () => {
  test.each(PAID_THEME_IDS)('%s is allowed with the Themes pack', async (themeId) => {
    const user = await createUserWithProfile();
    await grantPack(user, 'themes');
    await assertSucceeds(updateDoc(getProfileReference(user), { themeId }));
  });

  test.each(PAID_THEME_IDS)('%s is denied with another pack', async (themeId) => {
    const user = await createUserWithProfile();
    await grantPack(user, 'export');
    await assertFails(updateDoc(getProfileReference(user), { themeId }));
  });

  test('a new profile cannot start with a paid theme', async () => {
    const profile = buildProfile({ themeId: PAID_THEME_IDS[0] });
    await assertFails(setDoc(getProfileReference(createUser()), profile));
  });

  test('an unknown theme is denied with the Themes pack', async () => {
    const user = await createUserWithProfile();
    await grantPack(user, 'themes');
    await assertFails(updateDoc(getProfileReference(user), { themeId: 'neon' }));
  });

  test('other settings stay writable after the Themes pack is revoked', async () => {
    const user = await createUserWithProfile({ themeId: PAID_THEME_IDS[0] });
    await assertSucceeds(updateDoc(getProfileReference(user), { viewMode: 'list' }));
  });
});
