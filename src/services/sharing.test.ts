import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createCacheFile, File, removeAllFiles } from '../../test/helpers/fakes/nodeFileSystem';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../test/helpers/fakes/nodeFileSystem'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {}, Share: { share: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const MESSAGE = 'Apple Girl (Pipwillow, 1998)';

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue(btoa('pixels'));
});
afterEach(removeAllFiles);

test('iOS shares the card together with its text', async () => {
  Platform.OS = 'ios';

  await sharing.shareView({}, MESSAGE);

  expect(Share.share).toHaveBeenCalledWith({
    message: MESSAGE,
    url: expect.stringMatching(/\.png$/),
  });
});

test('Android shares the card as a decoded image file', async () => {
  Platform.OS = 'android';

  await sharing.shareView({}, MESSAGE);

  expect(await getSharedFile().text()).toBe('pixels');
});

test('a CSV file keeps its byte order mark', async () => {
  await sharing.shareCsv('dolls.csv', '\uFEFFé');

  expect(await getSharedFile().bytes()).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xa9));
});

test("a PDF is shared under its own name instead of the printer's", async () => {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile('0f3a.pdf', '%PDF').uri });

  await sharing.sharePdf('Report.pdf', '<p>Dolls</p>');

  expect(getSharedFile()).toMatchObject({ name: 'Report.pdf', exists: true });
});
