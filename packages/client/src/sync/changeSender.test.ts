import { createItemEdit } from '@vitrine/domain';
import { buildItem } from '../../../../test/helpers/builders';
import { createMemoryServer } from '../../../../test/helpers/simulation/memoryServer';
import {
  advanceUntilSettled,
  startSyncedDevice,
  USER_ID,
} from '../../../../test/helpers/simulation/simulatedDevice';
import { BASE_FILE_NAME } from '../storage/snapshotFiles';

let server;
let device;

async function reconnectDevice() {
  device.link.setMode('connected');
  await advanceUntilSettled();
}

function changeOnServer(dollId, values) {
  server.writeItem({ ...server.itemsById.get(dollId), ...values });
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer([buildItem({ dollId: 'a' }), buildItem({ dollId: 'b' })]);
  device = await startSyncedDevice(server);
  device.link.setMode('reset');
  await advanceUntilSettled();
});

test('an offline edit shows at once', async () => {
  await device.editItem('a', { quantity: 2 });

  expect(device.getItem('a').quantity).toBe(2);
});

test('an offline edit still shows after a crash', async () => {
  await device.editItem('a', { quantity: 2 });

  await device.startApp();

  expect(device.getItem('a').quantity).toBe(2);
});

test('an edit that cannot be written to disk is reported and not shown', async () => {
  jest.spyOn(device.keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk full'));

  const { failure } = await device.editItem('a', { quantity: 2 });

  expect(failure.message).toMatch(/Free up some space/);
  expect(device.getItem('a').quantity).toBe(1);
});

test('edits replay in the order in which they were made, also after a restart', async () => {
  const quantities = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
  for (const quantity of quantities) await device.editItem('a', { quantity });
  await device.startApp();

  await reconnectDevice();

  expect(server.writtenItems.map((item) => item.quantity)).toEqual(quantities);
});

test('an edit is still sent after an hour of failures', async () => {
  device.link.setMode('losingAcknowledgements');
  await device.editItem('a', { quantity: 2 });
  await device.editItem('a', { quantity: 3 });
  await jest.advanceTimersByTimeAsync(3_600_000);

  await reconnectDevice();

  expect(server.itemsById.get('a').quantity).toBe(3);
});

test('retries back off while reads succeed and writes fail', async () => {
  const applyEdits = jest.spyOn(device.link.remote, 'applyEdits');
  device.link.setMode('losingAcknowledgements');

  await device.editItem('a', { quantity: 2 });
  await advanceUntilSettled();

  expect(applyEdits.mock.calls.length).toBeLessThan(10);
});

test('a move to the foreground replays without waiting for the backoff', async () => {
  await device.editItem('a', { quantity: 2 });
  device.link.setMode('connected');

  device.appState.emit(true);
  await jest.advanceTimersByTimeAsync(300);

  expect(server.itemsById.get('a').quantity).toBe(2);
});

test('a conflict keeps the user’s value across a restart', async () => {
  await device.editItem('a', { quantity: 2 });
  changeOnServer('a', { quantity: 7 });
  await reconnectDevice();

  await device.startApp();

  expect(device.getQueue().conflicts).toEqual([
    { dollId: 'a', patch: { quantity: { old: 1, new: 2 } } },
  ]);
});

test('a conflict does not block the edit of another doll', async () => {
  await device.editItem('a', { quantity: 2 });
  await device.editItem('b', { quantity: 3 });
  changeOnServer('a', { removedAt: 1 });

  await reconnectDevice();

  expect(server.itemsById.get('b').quantity).toBe(3);
});

test('an edit that the server refuses becomes a conflict', async () => {
  await device.editItem('a', { quantity: 2 });

  device.link.refusedDollId = 'a';
  await reconnectDevice();

  expect(device.getQueue()).toMatchObject({ pendingEdits: [], conflicts: [{ dollId: 'a' }] });
});

test('a refused edit does not hold back the edit of another doll in its batch', async () => {
  await device.editItem('a', { quantity: 2 });
  await device.editItem('b', { quantity: 3 });

  device.link.refusedDollId = 'a';
  await reconnectDevice();

  expect(server.itemsById.get('b').quantity).toBe(3);
});

test('photos added on two devices are both kept', async () => {
  await device.editItem('a', { photoKeys: ['mine'] });
  changeOnServer('a', { photoKeys: ['theirs'] });

  await reconnectDevice();

  expect(server.itemsById.get('a').photoKeys).toEqual(['theirs', 'mine']);
});

test.each([
  ['with', true],
  ['without', false],
])('a bulk edit %s offline mode is saved over a 4 s round trip', async (_label, isToggleOn) => {
  const items = Array.from({ length: 20 }, () => buildItem());
  for (const item of items) server.writeItem(item);
  await reconnectDevice();
  device.sync.setOfflineToggle(isToggleOn);
  device.link.transactionDelayMs = 4000;

  void device.sync.editItems(items.map((item) => createItemEdit(item, { quantity: 2 })));
  await advanceUntilSettled();

  expect(server.writtenItems.filter((item) => item.quantity === 2)).toHaveLength(20);
});

test('the queue survives a damaged snapshot', async () => {
  await device.editItem('a', { quantity: 2 });
  await device.userFileStore.writeText(USER_ID, BASE_FILE_NAME, 'damaged');
  await device.startApp();

  await reconnectDevice();

  expect(server.itemsById.get('a').quantity).toBe(2);
});

test('turning offline mode off still sends the queued edits', async () => {
  await device.editItem('a', { quantity: 2 });
  device.sync.setOfflineToggle(false);

  await reconnectDevice();

  expect(server.itemsById.get('a').quantity).toBe(2);
});

test('without offline mode an edit fails instead of being queued', async () => {
  device.sync.setOfflineToggle(false);

  const editing = device.editItem('a', { quantity: 2 });
  await advanceUntilSettled();

  expect(await editing).toMatchObject({ savedEdits: [], failure: { kind: 'offline' } });
});

test('a setting changed offline is sent on reconnect', async () => {
  device.sync.updateProfile({ viewMode: 'list' });

  await reconnectDevice();

  expect(server.profile.viewMode).toBe('list');
});
