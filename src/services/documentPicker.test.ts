import { getDocumentAsync } from 'expo-document-picker';
import { createCacheFile, removeAllFiles } from '../../test/helpers/fakes/nodeFileSystem';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../test/helpers/fakes/nodeFileSystem'));

afterEach(removeAllFiles);

test("a document has the user's name for it and the size of its cached copy", async () => {
  const { uri } = createCacheFile('0f3a.csv', 'Title');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'My dolls.csv' }] });

  expect(await documentPicker.pickDocument()).toMatchObject({ name: 'My dolls.csv', byteCount: 5 });
});

test('closing the picker gives no document', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});
