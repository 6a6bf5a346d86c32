import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createCacheFile, removeAllFiles } from '../../test/helpers/fakes/nodeFileSystem';
import { photoPicker } from './photoPicker';

jest.mock('expo-file-system', () => jest.requireActual('../../test/helpers/fakes/nodeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const HEIC_BYTES = new TextEncoder().encode('\0\0\0\x18ftypheic');

/** The extension is always ".jpeg", as Android's picker names a HEIC file. */
function pickLibraryFile(bytes) {
  const { uri } = createCacheFile('picked.jpeg', bytes);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri }] });
  return photoPicker.pickPhoto('library');
}

function mockDecodedImage(size) {
  const image = {
    ...size,
    saveAsync: async () => ({ uri: createCacheFile('converted.jpg', JPEG_BYTES).uri }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => jest.resetAllMocks());
afterEach(removeAllFiles);

test('a JPEG file is returned unchanged', async () => {
  const { photo } = await pickLibraryFile(JPEG_BYTES);

  expect(photo).toMatchObject({ uri: expect.stringContaining('picked'), bytes: JPEG_BYTES });
});

test('a HEIC file is converted to JPEG, whatever its extension', async () => {
  mockDecodedImage({ width: 3024, height: 4032 });

  const { photo } = await pickLibraryFile(HEIC_BYTES);

  expect(photo).toMatchObject({ bytes: JPEG_BYTES, contentType: 'image/jpeg' });
});

test.each([
  [{ width: 3024, height: 4032 }, []],
  [{ width: 6048, height: 8064 }, [[{ height: 4096 }]]],
  [{ width: 8064, height: 6048 }, [[{ width: 4096 }]]],
])('the conversion of %j has a longer edge of at most 4096 pixels', async (size, expectedCalls) => {
  const { resize } = mockDecodedImage(size);

  await pickLibraryFile(HEIC_BYTES);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('a file that cannot be decoded is rejected with a message', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()) });

  expect(await pickLibraryFile(HEIC_BYTES)).toEqual({
    kind: 'rejected',
    message: "This photo couldn't be opened. Choose a JPEG or PNG photo.",
  });
});

test('closing the picker is a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('library')).toEqual({ kind: 'cancelled' });
});

test('a refused camera permission is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ kind: 'permissionDenied' });
});
