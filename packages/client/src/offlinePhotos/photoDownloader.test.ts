import { buildItem } from '../../../../test/helpers/builders';
import { createMemoryServer } from '../../../../test/helpers/simulation/memoryServer';
import {
  advanceUntilSettled,
  startSyncedDevice,
  USER_ID,
} from '../../../../test/helpers/simulation/simulatedDevice';
import { openPhotoDownloader } from './photoDownloader';

const CATALOG_KEY = 'c'.repeat(32);
const PERSONAL_KEY = 'e'.repeat(32);
const FILE_BYTE_COUNT = 10;
let device;
let requestedUrls;

async function startDownloader() {
  const downloader = await openPhotoDownloader({
    userId: USER_ID,
    sync: device.sync,
    fileStore: device.photoFileStore,
    mediaStore: { urlFor: (key, variant) => `${variant}/${key}` },
  });
  await advanceUntilSettled();
  return downloader;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const item = buildItem({ imageKey: CATALOG_KEY, photoKeys: [PERSONAL_KEY] });
  device = await startSyncedDevice(createMemoryServer([item]));
  requestedUrls = [];
  jest
    .spyOn(device.photoFileStore, 'downloadFile')
    .mockImplementation(async (userId, name, url) => {
      requestedUrls.push(url);
      device.photoFiles.set(`${userId}/${name}`, new ArrayBuffer(FILE_BYTE_COUNT));
      return { kind: 'saved', byteCount: FILE_BYTE_COUNT };
    });
});

test('downloads every thumbnail before any original, personal photos included', async () => {
  await startDownloader();

  expect(requestedUrls).toEqual([
    `thumbnail/${PERSONAL_KEY}`,
    `thumbnail/${CATALOG_KEY}`,
    `original/${PERSONAL_KEY}`,
    `original/${CATALOG_KEY}`,
  ]);
});

test('reports the progress and the space used', async () => {
  const { statusStore } = await startDownloader();

  expect(statusStore.getState()).toEqual({
    phase: 'complete',
    fileCount: 4,
    downloadedFileCount: 4,
    byteCount: 4 * FILE_BYTE_COUNT,
  });
});

test('serves a downloaded photo from its file', async () => {
  const downloader = await startDownloader();

  expect(downloader.getLocalUri(CATALOG_KEY, 'original')).toMatch(/^file:/);
});

test('downloads only the missing file after a restart', async () => {
  await (await startDownloader()).close();
  device.photoFiles.delete(`${USER_ID}/${CATALOG_KEY}-original`);
  requestedUrls = [];

  await startDownloader();

  expect(requestedUrls).toEqual([`original/${CATALOG_KEY}`]);
});

test('retries a failed download', async () => {
  device.photoFileStore.downloadFile.mockResolvedValueOnce({ kind: 'failed' });

  const { statusStore } = await startDownloader();

  expect(statusStore.getState().downloadedFileCount).toBe(4);
});

test('reports a full disk', async () => {
  device.photoFileStore.downloadFile.mockResolvedValue({ kind: 'diskFull' });

  const { statusStore } = await startDownloader();

  expect(statusStore.getState().phase).toBe('diskFull');
});

test('deletes the photos when offline mode is turned off', async () => {
  await startDownloader();

  device.sync.setOfflineToggle(false);
  await advanceUntilSettled();

  expect(device.photoFiles.size).toBe(0);
});

describe('the photos of a removed doll', () => {
  async function removeDollOffline() {
    await startDownloader();
    device.link.setMode('reset');
    await advanceUntilSettled();
    await device.editItem(device.sync.itemStore.getState().owned[0].dollId, { removedAt: 1 });
    await advanceUntilSettled();
  }

  test('stay while offline, where Undo could not download them again', async () => {
    await removeDollOffline();

    expect(device.photoFiles.size).toBe(4);
  });

  test('are deleted when the connection returns', async () => {
    await removeDollOffline();

    device.link.setMode('connected');
    await advanceUntilSettled();

    expect(device.photoFiles.size).toBe(0);
  });
});
