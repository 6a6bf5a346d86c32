import { createPurchaseManager } from '@vitrine/client';
import { createAccountToken } from '@vitrine/domain';
import { createFakeReceipt } from '../../dev/functions/fakeReceipts';
import { createTestAccount } from '../helpers/accounts';
import { createTestId } from '../helpers/builders';
import { createFakeBilling } from '../helpers/fakes/fakeBilling';
import { createTestClient, disposeTestClients } from '../helpers/testClient';
import { waitUntil } from '../helpers/waitUntil';

const stopFunctions = [];

afterEach(async () => {
  for (const stopResubmission of stopFunctions.splice(0)) stopResubmission();
  await disposeTestClients();
});

function startManager(session, billing) {
  const manager = createPurchaseManager(session, billing);
  stopFunctions.push(manager.startResubmission());
  return manager;
}

async function createBuyer() {
  const account = await createTestAccount();
  const { client, session, device } = await createTestClient(account);
  const billing = createFakeBilling();

  /** Resolves to the session of the next start of the app. */
  async function restartApp() {
    for (const stopResubmission of stopFunctions.splice(0)) stopResubmission();
    await client.dispose();
    device.network.setConnected(true);
    const nextClient = device.startClient();
    const nextSession = await waitUntil(() => nextClient.getSession() ?? false);
    startManager(nextSession, billing);
    return nextSession;
  }

  return { account, session, device, billing, manager: startManager(session, billing), restartApp };
}

const getProducts = (session) => session.settingsStore.getState().products;
const getOpenPurchases = (manager) => manager.openPurchaseStore.getState().purchases;
const waitForProducts = (session, expected) =>
  waitUntil(() => expect(getProducts(session)).toEqual(expected));

test('a purchase is unlocked when buyProduct resolves', async () => {
  const { manager, session } = await createBuyer();

  await manager.buyProduct('export');

  expect(getProducts(session)).toEqual(['export']);
});

test("a purchase unlocks the pack on the user's other device", async () => {
  const { manager, account } = await createBuyer();
  const otherDevice = await createTestClient(account);

  await manager.buyProduct('themes');

  await waitForProducts(otherDevice.session, ['themes']);
});

test("the store receives the account's token", async () => {
  const { manager, billing, account } = await createBuyer();
  const buy = jest.spyOn(billing, 'buy');

  await manager.buyProduct('export');

  expect(buy).toHaveBeenCalledWith('export', createAccountToken(account.uid));
});

test.each(['cancelled', 'refused'])('a %s purchase leaves nothing open', async (kind) => {
  const { manager, billing } = await createBuyer();
  billing.nextOutcome = kind;

  expect(await manager.buyProduct('export')).toEqual({ kind });
  expect(getOpenPurchases(manager)).toEqual([]);
});

test('a purchase that could not be validated is submitted again on reconnect', async () => {
  const { manager, session, device } = await createBuyer();
  device.network.setConnected(false);
  expect(await manager.buyProduct('offline')).toEqual({ kind: 'unconfirmed' });

  device.network.setConnected(true);

  await waitForProducts(session, ['offline']);
});

test('a receipt that could not be validated survives a restart', async () => {
  const { manager, device, billing, restartApp } = await createBuyer();
  device.network.setConnected(false);
  await manager.buyProduct('offline');
  billing.storeStatus = 'unreachable';

  await waitForProducts(await restartApp(), ['offline']);
});

test("a purchase is recovered when the app exits during the store's dialog", async () => {
  const { manager, billing, restartApp } = await createBuyer();
  jest.spyOn(billing, 'buy').mockImplementation((product) => {
    billing.receipts.push(createFakeReceipt(product, createTestId()));
    return new Promise(() => undefined);
  });
  void manager.buyProduct('themes');
  await waitUntil(() => billing.receipts.length === 1);

  await waitForProducts(await restartApp(), ['themes']);
});

test('a pending payment unlocks its pack once it is approved', async () => {
  const { manager, billing, session } = await createBuyer();
  billing.nextOutcome = 'pending';
  await manager.buyProduct('export');

  billing.approvePendingPurchases();

  await waitForProducts(session, ['export']);
});

test('a receipt that the server reports as pending stays open', async () => {
  const { manager, billing } = await createBuyer();
  billing.receipts = [createFakeReceipt('export', createTestId(), 'pending')];

  await manager.restorePurchases();

  expect(getOpenPurchases(manager)).toMatchObject([{ product: 'export', state: 'pending' }]);
});

test('a refunded receipt is reported and not submitted again', async () => {
  const { manager, billing } = await createBuyer();
  billing.receipts = [createFakeReceipt('export', createTestId(), 'refunded')];

  expect(await manager.restorePurchases()).toMatchObject({ kind: 'rejected' });
  expect(getOpenPurchases(manager)).toEqual([]);
});

test('a restore unlocks every pack of the store account', async () => {
  const { manager, billing } = await createBuyer();
  const products = ['offline', 'themes'];
  billing.receipts = products.map((product) => createFakeReceipt(product, createTestId()));

  expect(await manager.restorePurchases()).toEqual({ kind: 'unlocked', products });
});

test.each([
  ['available', 'nothingToRestore'],
  ['unavailable', 'unavailable'],
  ['unreachable', 'storeUnreachable'],
])('a restore from an empty, %s store ends as %s', async (storeStatus, kind) => {
  const { manager, billing } = await createBuyer();
  billing.storeStatus = storeStatus;

  expect(await manager.restorePurchases()).toEqual({ kind });
});
