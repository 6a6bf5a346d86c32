import { EMPTY_PERSONAL_FIELDS, REMOVED_ITEM_RETENTION_DAYS } from '@vitrine/domain';
import { deleteExpiredData } from '../../functions/src/deleteExpiredData';
import { removePhoto } from '../../functions/src/media/removePhoto';
import { DAY_MS, HOUR_MS } from '../../functions/src/common/durations';
import { buildItem, createTestId } from '../helpers/builders';
import {
  countPhotoFiles,
  createCatalogDoll,
  editDoll,
  firestore,
  getBackend,
  readFields,
  uploadNewPhoto,
  writeItem,
} from './isolatedBackend';

const RETENTION_MS = REMOVED_ITEM_RETENTION_DAYS * DAY_MS;

let userId;

beforeEach(() => {
  userId = createTestId();
});

const runAfter = (delayMs) => deleteExpiredData(getBackend(), Date.now() + delayMs);

/** Writes an item whose retention period has just ended. */
function writeExpiredItem(overrides = {}) {
  const removedAt = Date.now() - RETENTION_MS - HOUR_MS;
  return writeItem(userId, buildItem({ removedAt, ...overrides }), {
    updatedAt: new Date(removedAt),
  });
}

describe('catalog uploads', () => {
  test.each([
    ['is kept for a day', DAY_MS - HOUR_MS, 2],
    ['is deleted after a day', DAY_MS + HOUR_MS, 0],
  ])('an unused one %s', async (_description, delayMs, expectedFileCount) => {
    const key = await uploadNewPhoto(userId, 'catalog');

    await runAfter(delayMs);

    expect(await countPhotoFiles(key)).toBe(expectedFileCount);
  });

  test('one that only a revision uses is kept', async () => {
    const imageKey = await uploadNewPhoto(userId, 'catalog');
    await editDoll(userId, await createCatalogDoll(userId, { imageKey }), { imageKey: null });

    await runAfter(365 * DAY_MS);

    expect(await countPhotoFiles(imageKey)).toBe(2);
  });

  test('a deleted one cannot be attached', async () => {
    const imageKey = await uploadNewPhoto(userId, 'catalog');
    await runAfter(2 * DAY_MS);

    await expect(createCatalogDoll(userId, { imageKey })).rejects.toMatchObject({
      details: { userMessage: 'This photo is no longer available. Choose it again.' },
    });
  });

  test('files that a failed removal left behind are deleted', async () => {
    const key = await uploadNewPhoto(userId, 'catalog');
    const failingStore = { deleteObject: () => Promise.reject(new Error('S3 is down')) };
    await expect(removePhoto(firestore, failingStore, { userId, key })).rejects.toThrow('S3');

    await runAfter(0);

    expect(await countPhotoFiles(key)).toBe(0);
  });
});

describe('personal uploads', () => {
  test.each([
    ['outlasts weeks in an offline queue', 29 * DAY_MS, 2],
    ['is deleted after 30 days', 31 * DAY_MS, 0],
  ])('an unlisted one %s', async (_description, delayMs, expectedFileCount) => {
    const key = await uploadNewPhoto(userId, 'personal');

    await runAfter(delayMs);

    expect(await countPhotoFiles(key)).toBe(expectedFileCount);
  });

  test.each([
    ['among its photos', (key) => ({ photoKeys: [key] })],
    ['as its cover', (key) => ({ coverPhotoKey: key })],
  ])('one that an item has %s is kept', async (_description, getItemFields) => {
    const key = await uploadNewPhoto(userId, 'personal');
    await writeItem(userId, buildItem(getItemFields(key)));

    await runAfter(365 * DAY_MS);

    expect(await countPhotoFiles(key)).toBe(2);
  });

  test('one that an item stops listing is deleted later', async () => {
    const key = await uploadNewPhoto(userId, 'personal');
    const itemPath = await writeItem(userId, buildItem({ photoKeys: [key] }));
    await runAfter(31 * DAY_MS);
    await firestore.doc(itemPath).update({ photoKeys: [] });

    await runAfter(62 * DAY_MS);

    expect(await countPhotoFiles(key)).toBe(0);
  });
});

describe('removed items', () => {
  test('one past the retention period becomes a tombstone that syncs', async () => {
    const itemPath = await writeExpiredItem({ personalNotes: 'A gift', quantity: 2 });
    const { syncedAt } = await readFields(itemPath);

    await runAfter(0);

    const item = await readFields(itemPath);
    expect(item).toMatchObject({ ...EMPTY_PERSONAL_FIELDS, purgedAt: item.syncedAt });
    expect(item.syncedAt > syncedAt).toBe(true);
  });

  test('a tombstone is not written again', async () => {
    const itemPath = await writeExpiredItem();
    await runAfter(0);
    const tombstone = await readFields(itemPath);

    await runAfter(DAY_MS);

    expect(await readFields(itemPath)).toEqual(tombstone);
  });

  test.each([
    ['within the retention period', Date.now(), RETENTION_MS - HOUR_MS],
    ['removed on a device whose clock is years behind', 0, 0],
    ['that is not removed', null, 365 * DAY_MS],
  ])('an item %s keeps its details', async (_description, removedAt, delayMs) => {
    const itemPath = await writeItem(userId, buildItem({ removedAt, personalNotes: 'A gift' }));

    await runAfter(delayMs);

    expect(await readFields(itemPath)).toMatchObject({ personalNotes: 'A gift', purgedAt: null });
  });

  test("the purge deletes the item's personal photos", async () => {
    const key = await uploadNewPhoto(userId, 'personal');
    const itemPath = await writeExpiredItem({ photoKeys: [key], coverPhotoKey: key });

    await runAfter(0);

    expect(await countPhotoFiles(key)).toBe(0);
    expect(await readFields(itemPath)).toMatchObject({ photoKeys: [], coverPhotoKey: null });
  });

  test.each([
    ["another user's photo", () => uploadNewPhoto(createTestId(), 'personal')],
    ['a catalog upload', () => uploadNewPhoto(userId, 'catalog')],
    [
      'a photo that another item has too',
      async () => {
        const key = await uploadNewPhoto(userId, 'personal');
        await writeItem(userId, buildItem({ photoKeys: [key] }));
        return key;
      },
    ],
  ])('the purge keeps %s, although the item lists it', async (_description, createPhoto) => {
    const key = await createPhoto();
    await writeExpiredItem({ photoKeys: [key] });

    await runAfter(0);

    expect(await countPhotoFiles(key)).toBe(2);
  });
});
