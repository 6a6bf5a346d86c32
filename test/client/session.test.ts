import { createItemEdit } from '@vitrine/domain';
import { callFunction, createTestAccount, readDocument } from '../helpers/accounts';
import { buildItem } from '../helpers/builders';
import { loseNextResponse } from '../helpers/loseNextResponse';
import { createTestClient, createTestDevice, disposeTestClients } from '../helpers/testClient';
import { waitUntil } from '../helpers/waitUntil';

async function signInWithQueuedEdit() {
  const item = buildItem();
  const account = await createTestAccount({ items: [item], products: ['offline'] });
  const { client, session, device } = await createTestClient(account);
  device.network.setConnected(false);
  await session.editItems([createItemEdit(item, { quantity: 2 })]);
  return { account, client, device, itemPath: `users/${account.uid}/items/${item.dollId}` };
}

/** Ends the Auth session behind the client's back, as a revoked token does. */
async function revokeSignIn({ client, device }) {
  await device.clientOptions.firebase.auth.signOut();
  await waitUntil(() => client.authStore.getState().kind === 'signedOut');
  device.network.setConnected(true);
}

afterEach(disposeTestClients);

test('an invalid ID token creates no session', async () => {
  const client = createTestDevice().startClient();

  const isSignedIn = await client.signInWithGoogleIdToken('not a token');

  expect([isSignedIn, client.getSession()]).toEqual([false, null]);
});

test('sign-out leaves nothing of the account on the device', async () => {
  const { client, device } = await signInWithQueuedEdit();

  await client.signOut();

  expect([...device.stores.values, ...device.stores.textFiles]).toEqual([]);
});

test('the stored session opens while Auth has not yet reported a user', async () => {
  const { account, client, device } = await signInWithQueuedEdit();
  await client.dispose();
  jest.spyOn(device.clientOptions.firebase.auth, 'onAuthStateChanged').mockReturnValue(() => {});

  const restartedClient = device.startClient();

  await waitUntil(() => expect(restartedClient.getSession().userId).toBe(account.uid));
});

test('a revoked sign-in keeps the queue until that user returns', async () => {
  const { account, client, device, itemPath } = await signInWithQueuedEdit();
  await revokeSignIn({ client, device });

  await client.signInWithGoogleIdToken(account.googleIdToken);

  await waitUntil(async () => expect((await readDocument(itemPath)).quantity).toBe(2));
});

test('another user on the device gets none of the previous user’s items or edits', async () => {
  const { client, device } = await signInWithQueuedEdit();
  await revokeSignIn({ client, device });

  await client.signInWithGoogleIdToken((await createTestAccount()).googleIdToken);

  const { itemStore, queueStore } = client.getSession();
  expect([...itemStore.getState().owned, ...queueStore.getState().pendingEdits]).toEqual([]);
});

test('deleting the account removes its data from the device', async () => {
  const { client, device } = await createTestClient(
    await createTestAccount({ items: [buildItem()] }),
  );

  await client.deleteAccount();

  expect([...device.stores.values, ...device.stores.textFiles]).toEqual([]);
});

test('deleting the account signs out another device that is open', async () => {
  const account = await createTestAccount({ items: [buildItem()] });
  const { client } = await createTestClient(account);

  await callFunction(account, 'deleteAccount', {});

  await waitUntil(() => expect(client.authStore.getState().kind).toBe('signedOut'));
});

test('a deletion whose response is lost still removes the data from the device', async () => {
  const { client, device } = await createTestClient(
    await createTestAccount({ items: [buildItem()] }),
  );
  loseNextResponse('deleteAccount');

  await client.deleteAccount();

  await waitUntil(() => expect([...device.stores.values, ...device.stores.textFiles]).toEqual([]));
});

test('a sign-out that the app’s exit interrupts is finished at the next start', async () => {
  const { client, device } = await createTestClient(await createTestAccount());
  const { auth } = device.clientOptions.firebase;
  // Auth holds a sign-out back until it has started, which takes 30 s on a stalled connection.
  const signOutSpy = jest.spyOn(auth, 'signOut').mockRejectedValueOnce(new Error('App exited'));
  await client.signOut();
  await client.dispose();
  signOutSpy.mockRestore();

  const restartedClient = device.startClient();

  await waitUntil(() => restartedClient.authStore.getState().kind !== 'loading');
  await restartedClient.dispose();
  expect([restartedClient.authStore.getState().kind, auth.currentUser?.uid]).toEqual([
    'signedOut',
    undefined,
  ]);
});
