import { buildItem } from '../../../../test/helpers/builders';
import { createMemoryServer } from '../../../../test/helpers/simulation/memoryServer';
import {
  advanceUntilSettled,
  startSyncedDevice,
} from '../../../../test/helpers/simulation/simulatedDevice';
import { createItemActions } from './itemActions';

const ITEMS = [buildItem({ title: 'Violet' }), buildItem({ title: 'Zoe' })];
let server;
let device;
let actions;
let notice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer(ITEMS, []);
  device = await startSyncedDevice(server);
  actions = createItemActions({ ...device.sync, showNotice: (shown) => (notice = shown) });
});

test('Undo puts removed dolls back', async () => {
  void actions.removeItems(ITEMS);
  await advanceUntilSettled();

  notice.action.onPress();
  await advanceUntilSettled();

  expect([...server.itemsById.values()].map((item) => item.removedAt)).toEqual([null, null]);
});

test('the notice names the doll that was changed elsewhere', async () => {
  server.writeItem({ ...ITEMS[1], condition: 'poor' });

  void actions.setItemFields(ITEMS, { condition: 'mint' });
  await advanceUntilSettled();

  expect(notice.message).toBe('Updated “Violet”. Skipped “Zoe”: changed elsewhere.');
});

test('Retry saves the edits that failed', async () => {
  device.link.setMode('reset');
  void actions.moveItems(ITEMS, 'wishlist');
  await advanceUntilSettled();
  device.link.setMode('connected');

  notice.action.onPress();
  await advanceUntilSettled();

  expect(notice.message).toBe('Moved 2 dolls to your wishlist.');
});
