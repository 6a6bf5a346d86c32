import { runWithTimeout } from '../requests/sendRequest';

const CONCURRENT_LOAD_COUNT = 4;
const PHOTO_TIMEOUT_MS = 20_000;

export interface LoadReportPhotosOptions {
  /** Resolves to the `src` that shows a photo in the report. Rejects when it cannot be loaded. */
  loadPhoto: (key: string) => Promise<string>;
  onPhotoLoaded: (key: string, source: string) => void;
  signal: AbortSignal;
}

/**
 * Loads the photos of `keys` in order, and skips those that fail. A worker ends at its first
 * timeout, so a stalled connection costs one timeout in all instead of one per photo.
 */
export async function loadReportPhotos(
  keys: readonly string[],
  { loadPhoto, onPhotoLoaded, signal }: LoadReportPhotosOptions,
): Promise<void> {
  const pendingKeys = [...keys];

  async function loadPendingPhotos(): Promise<void> {
    for (let key = pendingKeys.shift(); key !== undefined; key = pendingKeys.shift()) {
      const photoKey = key;
      const loadOrSkip = () => loadPhoto(photoKey).catch(() => null);
      const result = await runWithTimeout(loadOrSkip, PHOTO_TIMEOUT_MS, signal);
      if (result.kind !== 'ok') return;
      if (result.value !== null) onPhotoLoaded(key, result.value);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_LOAD_COUNT }, loadPendingPhotos));
}
