import { buildItem } from '../../../../test/helpers/builders';
import { PAGE_SIZE } from '../../../../test/helpers/simulation/memoryLink';
import { createMemoryServer } from '../../../../test/helpers/simulation/memoryServer';
import {
  advanceUntilSettled,
  createSimulatedDevice,
  startSyncedDevice,
  USER_ID,
} from '../../../../test/helpers/simulation/simulatedDevice';
import { BASE_FILE_NAME } from '../storage/snapshotFiles';

const ITEM_COUNT = PAGE_SIZE * 4;
const createServer = () =>
  createMemoryServer(Array.from({ length: ITEM_COUNT }, () => buildItem()));
const countItems = (device) => device.sync.itemStore.getState().owned.length;

beforeEach(() => jest.useFakeTimers());

test('a start reads only the items that changed since the last run', async () => {
  const server = createServer();
  const device = await startSyncedDevice(server);
  await device.sync.close();
  server.writeItem(buildItem());
  device.link.readItemCount = 0;

  await device.startApp();
  await advanceUntilSettled();

  expect(device.link.readItemCount).toBe(1);
});

test('a write that commits after its timestamp is not missed', async () => {
  const server = createServer();
  server.writeItem(buildItem());
  const device = createSimulatedDevice(server);
  await device.startApp();
  await jest.advanceTimersByTimeAsync(1000);
  await device.sync.close();
  server.writeItem(buildItem({ dollId: 'late' }), Date.now() - 2000);

  await device.startApp();
  await advanceUntilSettled();

  expect(device.getItem('late')).toBeDefined();
});

test('a first sync that breaks among items with one timestamp loads all of them later', async () => {
  const device = createSimulatedDevice(createServer());
  device.link.maxReadItemCount = PAGE_SIZE;
  await device.startApp();
  await advanceUntilSettled();

  device.link.maxReadItemCount = Infinity;
  await advanceUntilSettled();

  expect(countItems(device)).toBe(ITEM_COUNT);
});

test('a first sync finishes when a page takes 40 s to arrive', async () => {
  const device = createSimulatedDevice(createMemoryServer([buildItem()]));
  device.link.pageTransferMs = 40_000;

  await device.startApp();
  await advanceUntilSettled();

  expect(device.sync.syncStore.getState().status).toBe('online');
});

test('a restart during a stalled page keeps the pages that have arrived', async () => {
  const server = createMemoryServer([]);
  for (let index = 1; index <= ITEM_COUNT; index++) server.writeItem(buildItem(), index * 1000);
  const device = createSimulatedDevice(server);
  device.link.pageTransferMs = 1000;
  await device.startApp();
  await jest.advanceTimersByTimeAsync(2500);
  device.link.setMode('stalled');
  await jest.advanceTimersByTimeAsync(1000);

  device.link.setMode('connected');
  device.sync.restartSync();
  await advanceUntilSettled();

  // The item with the last timestamp that arrived is read twice.
  expect(device.link.readItemCount).toBe(ITEM_COUNT + 1);
});

test('a partial first sync is not stored as the collection', async () => {
  const device = createSimulatedDevice(createServer());
  device.link.maxReadItemCount = PAGE_SIZE;
  await device.startApp();
  await advanceUntilSettled();

  await device.startApp();

  expect(device.sync.hasCompleteSnapshot()).toBe(false);
});

test('a start without a connection has the whole collection', async () => {
  const device = await startSyncedDevice(createServer());
  device.link.setMode('reset');

  await device.startApp();

  expect(countItems(device)).toBe(ITEM_COUNT);
});

test('a damaged snapshot is rebuilt from the server', async () => {
  const device = await startSyncedDevice(createServer());
  await device.userFileStore.writeText(USER_ID, BASE_FILE_NAME, '{"formatVersion":1,"val');

  await device.startApp();
  await advanceUntilSettled();

  expect(countItems(device)).toBe(ITEM_COUNT);
});

test('a change to one item keeps the identity of the other items', async () => {
  const server = createMemoryServer([buildItem({ dollId: 'a' }), buildItem({ dollId: 'b' })]);
  const device = await startSyncedDevice(server);
  const unchangedItem = device.getItem('b');

  await device.editItem('a', { quantity: 2 });
  await advanceUntilSettled();

  expect(device.getItem('b')).toBe(unchangedItem);
});

test('a device whose listeners never connect is online but not listening', async () => {
  const device = createSimulatedDevice(createServer());
  jest.spyOn(device.link.remote, 'listenForChanges').mockReturnValue(() => {});

  await device.startApp();
  await advanceUntilSettled();

  expect(device.sync.syncStore.getState()).toMatchObject({ status: 'online', isListening: false });
});
