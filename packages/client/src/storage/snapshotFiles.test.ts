import { buildItem, createTestId } from '../../../../test/helpers/builders';
import { createMemoryStores } from '../../../../test/helpers/memoryStores';
import { createAccountStorage } from './accountStorage';
import { BASE_FILE_NAME, createSnapshotFiles } from './snapshotFiles';

const buildItems = (count) => Array.from({ length: count }, () => buildItem({ notes: 'a [] "b"' }));
let storage;
const openFiles = () => createSnapshotFiles(storage, createTestId);

beforeEach(() => {
  storage = createAccountStorage(createMemoryStores(), 'collector');
});

test.each([0, 1, 1200])('a snapshot of %d items reads back equal', async (itemCount) => {
  const snapshot = { cursor: 5, items: buildItems(itemCount) };

  await openFiles().writeSnapshot(snapshot);

  expect(await openFiles().readSnapshot()).toMatchObject(snapshot);
});

test('one more item does not rewrite the base file', async () => {
  const files = openFiles();
  const items = buildItems(3);
  await files.writeSnapshot({ cursor: 5, items });
  const baseText = await storage.readFile(BASE_FILE_NAME);

  await files.writeSnapshot({ cursor: 6, items: [...items, buildItem()] });

  expect(await storage.readFile(BASE_FILE_NAME)).toBe(baseText);
});

test('the delta of one browser tab is ignored after another tab replaced the base', async () => {
  const [firstTab, secondTab] = [openFiles(), openFiles()];
  await firstTab.writeSnapshot({ cursor: 5, items: [] });
  await secondTab.writeSnapshot({ cursor: 3, items: [] });

  await firstTab.writeSnapshot({ cursor: 9, items: buildItems(1) });

  expect(await openFiles().readSnapshot()).toMatchObject({ cursor: 3, items: [] });
});
