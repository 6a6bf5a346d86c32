import { loadReportPhotos } from './loadReportPhotos';

const KEYS = Array.from({ length: 100 }, (_value, index) => `photo-${index}`);

async function listLoadedKeys(loadPhoto, signal = new AbortController().signal) {
  const loadedKeys = [];
  await loadReportPhotos(KEYS, { loadPhoto, onPhotoLoaded: (key) => loadedKeys.push(key), signal });
  return loadedKeys;
}

afterEach(() => jest.useRealTimers());

test('a photo that fails does not stop the others', async () => {
  const loadPhoto = async (key) => (key === KEYS[0] ? Promise.reject(new Error('404')) : key);

  expect((await listLoadedKeys(loadPhoto)).sort()).toEqual(KEYS.slice(1).sort());
});

test('a stalled connection ends the loading after one timeout', async () => {
  jest.useFakeTimers();
  const loadedKeys = listLoadedKeys(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await loadedKeys).toEqual([]);
});

test('no photo is requested after an abort', async () => {
  const controller = new AbortController();
  const loadPhoto = jest.fn(async () => controller.abort());

  await listLoadedKeys(loadPhoto, controller.signal);

  expect(loadPhoto).toHaveBeenCalledTimes(1);
});
