import { Image } from 'expo-image';
import { File, listAllFiles, Paths, removeAllFiles } from '../../test/helpers/fakes/nodeFileSystem';
import { photoFileStore } from './photoFileStore';
import { getTemporaryDirectory } from './temporaryFiles';
import { userFileStore } from './userFileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../test/helpers/fakes/nodeFileSystem'));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

function downloadPhoto(signal = new AbortController().signal) {
  return photoFileStore.downloadFile('ann', 'photo', 'https://photos.example.com/photo', signal);
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.availableDiskSpace = Infinity;
  File.downloadFileAsync.mockImplementation(async (_url, file) => file.write('pixels'));
});
afterEach(removeAllFiles);

describe('removeUserFiles', () => {
  test('deletes the snapshot, the photos and the exports', async () => {
    await userFileStore.writeText('ann', 'snapshot.json', '{}');
    await downloadPhoto();
    new File(getTemporaryDirectory('Shared'), 'export.csv').write('Title');

    await userFileStore.removeUserFiles('ann');

    expect(listAllFiles()).toEqual([]);
  });

  test('clears both image caches', async () => {
    await userFileStore.removeUserFiles('ann');

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test("keeps another user's files", async () => {
    await userFileStore.writeText('bea', 'snapshot.json', '{}');

    await userFileStore.removeUserFiles('ann');

    expect(await userFileStore.readText('bea', 'snapshot.json')).toBe('{}');
  });
});

describe('downloadFile', () => {
  test('a finished download is listed with its size', async () => {
    await downloadPhoto();

    expect(await photoFileStore.listFiles('ann')).toEqual([{ fileName: 'photo', byteCount: 6 }]);
  });

  test('a finished download is at the URI that the store reports', async () => {
    await downloadPhoto();

    expect(await new File({ uri: photoFileStore.getFileUri('ann', 'photo') }).text()).toBe(
      'pixels',
    );
  });

  test('an interrupted download is not listed', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => {
      file.write('pix');
      throw new Error('Connection reset');
    });

    expect(await downloadPhoto()).toEqual({ kind: 'failed' });
    expect(await photoFileStore.listFiles('ann')).toEqual([]);
  });

  test('a download that finishes after its abort is not kept', async () => {
    await downloadPhoto(AbortSignal.abort());

    expect(await photoFileStore.listFiles('ann')).toEqual([]);
  });

  test('a nearly full disk stops the download before it starts', async () => {
    Paths.availableDiskSpace = 1_000_000;

    expect(await downloadPhoto()).toEqual({ kind: 'diskFull' });
    expect(File.downloadFileAsync).not.toHaveBeenCalled();
  });
});
