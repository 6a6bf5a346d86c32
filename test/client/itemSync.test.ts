import { createItemEdit, createRemoveEdit } from '@vitrine/domain';
import {
  createTestAccount,
  readDocument,
  seedCatalogDolls,
  seedEntitlements,
  seedItems,
} from '../helpers/accounts';
import { buildDoll, buildItem } from '../helpers/builders';
import { loseNextResponse } from '../helpers/loseNextResponse';
import { createTestClient, disposeTestClients } from '../helpers/testClient';
import { waitUntil } from '../helpers/waitUntil';

const buildItems = (count) => Array.from({ length: count }, () => buildItem());
const getOwnedItems = (session) => session.itemStore.getState().owned;

async function signIn(options = {}) {
  const account = await createTestAccount(options);
  return { account, ...(await createTestClient(account)) };
}

afterEach(disposeTestClients);

test('the first sign-in creates the profile', async () => {
  const { account } = await signIn();

  expect(await readDocument(`users/${account.uid}`)).toMatchObject({
    themeId: 'walnut',
    ignoreArticles: true,
    viewMode: 'library',
    currencyCode: 'USD',
  });
});

test('the first sync loads more than one page of items that share a timestamp', async () => {
  const { session } = await signIn({ items: buildItems(300), includeCatalog: false });

  expect(getOwnedItems(session)).toHaveLength(300);
});

test('a burst of changes larger than the listener’s limit arrives whole', async () => {
  const { account, session } = await signIn();

  await seedItems(account.uid, buildItems(120), { includeCatalog: false });

  await waitUntil(() => expect(getOwnedItems(session)).toHaveLength(120));
});

test('a doll added on one device appears on another', async () => {
  const doll = buildDoll();
  await seedCatalogDolls([doll]);
  const { account, session } = await signIn();
  const otherDevice = await createTestClient(account);

  await session.addItem(doll.id, 'owned');

  await waitUntil(() => expect(getOwnedItems(otherDevice.session)[0].dollId).toBe(doll.id));
});

test('of two simultaneous additions of one doll to different lists, one is a duplicate', async () => {
  const doll = buildDoll();
  await seedCatalogDolls([doll]);
  const { session } = await signIn();

  const results = await Promise.all(
    ['owned', 'wishlist'].map((status) => session.addItem(doll.id, status)),
  );

  expect(results.map(({ value }) => value.kind).sort()).toEqual(['added', 'duplicate']);
});

test('an addition whose acknowledgement is lost is not reported as a duplicate', async () => {
  const doll = buildDoll();
  await seedCatalogDolls([doll]);
  const { session } = await signIn();
  loseNextResponse(':commit');

  const { value } = await session.addItem(doll.id, 'owned');

  expect(value.kind).toBe('added');
});

test('adding a removed doll again brings its personal details back', async () => {
  const item = buildItem({ personalNotes: 'From Grandma' });
  const { session } = await signIn({ items: [item] });
  await session.editItems([createRemoveEdit(item, Date.now())]);

  await session.addItem(item.dollId, 'owned');

  expect(getOwnedItems(session)[0].personalNotes).toBe('From Grandma');
});

test('of two simultaneous edits to one field, one is reported as a conflict', async () => {
  const item = buildItem();
  const { account, session } = await signIn({ items: [item] });
  const otherDevice = await createTestClient(account);

  const results = await Promise.all([
    session.editItems([createItemEdit(item, { quantity: 2 })]),
    otherDevice.session.editItems([createItemEdit(item, { quantity: 3 })]),
  ]);

  expect(results.map((result) => result.conflicts.length).sort()).toEqual([0, 1]);
});

test('a bulk edit of more than one transaction saves every item', async () => {
  const items = buildItems(60);
  const { session } = await signIn({ items });

  const result = await session.editItems(
    items.map((item) => createItemEdit(item, { condition: 'mint' })),
  );

  expect(result.savedEdits).toHaveLength(60);
});

test('a setting reaches another device', async () => {
  const { account, session } = await signIn();
  const { settingsStore } = (await createTestClient(account)).session;

  session.updateProfile({ viewMode: 'list' });

  await waitUntil(() => expect(settingsStore.getState().profile.viewMode).toBe('list'));
});

test('a paid theme without its pack is reverted', async () => {
  const { session } = await signIn();

  session.updateProfile({ themeId: 'midnight' });

  await waitUntil(() => expect(session.settingsStore.getState().profile.themeId).toBe('walnut'));
});

test('a new pack reaches a running device', async () => {
  const { account, session } = await signIn();

  await seedEntitlements(account.uid, ['export']);

  await waitUntil(() => expect(session.settingsStore.getState().products).toEqual(['export']));
});
