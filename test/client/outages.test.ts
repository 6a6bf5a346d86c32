import { createItemEdit, saveDollResponseSchema } from '@vitrine/domain';
import { createTestAccount, readDocument } from '../helpers/accounts';
import { buildCatalogFields, buildItem, createTestId } from '../helpers/builders';
import { startFaultProxy } from '../helpers/faultProxy';
import { createTestClient, disposeTestClients, waitUntilListening } from '../helpers/testClient';
import { waitUntil } from '../helpers/waitUntil';

const REQUEST_TIMEOUT_MS = 4000;
let proxy;

async function signInThroughProxy(products = []) {
  const item = buildItem();
  const account = await createTestAccount({ items: [item], products });
  const { session, client, device } = await createTestClient(account, {
    address: proxy.address,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  });
  return {
    account,
    session,
    client,
    device,
    item,
    raiseQuantity: () => session.editItems([createItemEdit(item, { quantity: 2 })]),
    readQuantity: async () =>
      (await readDocument(`users/${account.uid}/items/${item.dollId}`)).quantity,
  };
}

const waitForStatus = (session, status) =>
  waitUntil(() => expect(session.syncStore.getState().status).toBe(status));

beforeAll(async () => {
  proxy = await startFaultProxy();
});
afterEach(async () => {
  proxy.setMode('open');
  await disposeTestClients();
});
afterAll(() => proxy.close());

// Firebase Auth leaves its 30 s timeout running after a failed request, which delays Jest's exit.
const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
afterAll(() => setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value)));

describe.each(['reset', 'stalled'])('on a %s connection', (mode) => {
  test('an edit without the Offline pack fails as offline', async () => {
    const { raiseQuantity } = await signInThroughProxy();
    proxy.setMode(mode);

    const { failure } = await raiseQuantity();

    expect(failure).toEqual({ kind: 'offline' });
  });

  test('a queued edit reaches the server when the connection returns', async () => {
    const { session, raiseQuantity, readQuantity } = await signInThroughProxy(['offline']);
    proxy.setMode(mode);
    await raiseQuantity();
    await waitForStatus(session, 'offline');

    proxy.setMode('open');

    await waitUntil(async () => expect(await readQuantity()).toBe(2));
  });

  test('live changes resume by themselves when the connection returns', async () => {
    const { account, client, session, item } = await signInThroughProxy();
    const otherDevice = await createTestClient(account);
    proxy.setMode(mode);
    session.restartSync();
    await waitForStatus(session, 'offline');
    proxy.setMode('open');
    await waitUntilListening(client);

    await otherDevice.session.editItems([createItemEdit(item, { quantity: 5 })]);

    await waitUntil(() => expect(session.itemStore.getState().owned[0].quantity).toBe(5));
  });
});

test('a start on a stalled connection opens the stored collection', async () => {
  const { client, device } = await signInThroughProxy(['offline']);
  await client.dispose();
  proxy.setMode('stalled');

  const restartedClient = device.startClient();

  await waitUntil(() =>
    expect(restartedClient.getSession().itemStore.getState().owned).toHaveLength(1),
  );
});

test('a queued edit whose acknowledgement is lost ends applied, without a conflict', async () => {
  const { session, raiseQuantity, readQuantity } = await signInThroughProxy(['offline']);
  proxy.setMode('losingAcknowledgements');
  await raiseQuantity();
  await waitUntil(async () => (await readQuantity()) === 2);

  proxy.setMode('open');

  await waitUntil(() =>
    expect(session.queueStore.getState()).toEqual({ pendingEdits: [], conflicts: [] }),
  );
});

test('a function call whose response is lost fails as offline', async () => {
  const { session } = await signInThroughProxy();
  const request = { dollId: createTestId(), fields: buildCatalogFields(), status: 'owned' };
  proxy.setMode('losingAcknowledgements');

  const result = await session.callFunction('createDoll', request, saveDollResponseSchema);

  expect(result).toEqual({ kind: 'offline' });
});
