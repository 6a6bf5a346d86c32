import type { ImageVariant, Item, MediaStore } from '@vitrine/domain';
import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { PhotoFileStore } from '../clientOptions';
import { runWithTimeout } from '../requests/sendRequest';
import type { AccountSync } from '../sync/accountSync';

const CONCURRENT_DOWNLOAD_COUNT = 3;
const DOWNLOAD_TIMEOUT_MS = { thumbnail: 30_000, original: 300_000 };
const UPDATE_DELAY_MS = 300;
const RETRY_DELAY_MS = 60_000;

export interface OfflinePhotoStatus {
  /** `waiting`: files are missing, and the download resumes by itself. */
  phase: 'off' | 'downloading' | 'waiting' | 'diskFull' | 'complete';
  /** Each photo counts twice: its thumbnail and its original. */
  fileCount: number;
  downloadedFileCount: number;
  byteCount: number;
}

interface PhotoFile {
  key: string;
  variant: ImageVariant;
}

interface Dependencies {
  userId: string;
  sync: AccountSync;
  mediaStore: MediaStore;
  /** Null disables downloads. */
  fileStore: PhotoFileStore | null;
}

function getFileName({ key, variant }: PhotoFile): string {
  return `${key}-${variant}`;
}

/** Lists the files that `items` need, thumbnails first, because they make every list usable. */
function listPhotoFiles(items: Item[]): PhotoFile[] {
  const keys = new Set(
    items.flatMap((item) => item.photoKeys.concat(item.catalogDoll.imageKey ?? [])),
  );
  return (['thumbnail', 'original'] as const).flatMap((variant) =>
    [...keys].map((key) => ({ key, variant })),
  );
}

/** Keeps the photos on disk equal to those of the collection while offline mode is active. */
export async function openPhotoDownloader({ userId, sync, mediaStore, fileStore }: Dependencies) {
  const storedFiles = (await fileStore?.listFiles(userId)) ?? [];
  const byteCounts = new Map(storedFiles.map((file) => [file.fileName, file.byteCount]));
  const statusStore = createStore<OfflinePhotoStatus>(() => ({
    phase: 'off',
    fileCount: 0,
    downloadedFileCount: 0,
    byteCount: 0,
  }));
  const lifetime = new AbortController();
  let missingFiles: PhotoFile[] = [];
  let lastUpdate = Promise.resolve();
  const scheduleUpdate = debounce(startUpdate, UPDATE_DELAY_MS, { signal: lifetime.signal });
  const scheduleRetry = debounce(startUpdate, RETRY_DELAY_MS, { signal: lifetime.signal });
  const isActive = () => sync.selectIsOfflineModeActive(sync.settingsStore.getState());
  const isOnline = () => sync.syncStore.getState().status === 'online';

  async function downloadMissingFiles(store: PhotoFileStore): Promise<void> {
    for (let file = missingFiles.shift(); file && isOnline(); file = missingFiles.shift()) {
      const fileName = getFileName(file);
      const url = mediaStore.urlFor(file.key, file.variant);
      const result = await runWithTimeout(
        (signal) => store.downloadFile(userId, fileName, url, signal),
        DOWNLOAD_TIMEOUT_MS[file.variant],
        lifetime.signal,
      );
      const download = result.kind === 'ok' ? result.value : null;
      if (download?.kind === 'diskFull') {
        missingFiles = [];
        statusStore.setState({ phase: 'diskFull' });
      } else if (download?.kind === 'saved') {
        byteCounts.set(fileName, download.byteCount);
        statusStore.setState((status) => ({
          downloadedFileCount: status.downloadedFileCount + 1,
          byteCount: status.byteCount + download.byteCount,
        }));
      }
    }
  }

  async function removeUnusedFiles(store: PhotoFileStore, files: PhotoFile[]): Promise<void> {
    const fileNames = new Set(files.map(getFileName));
    for (const fileName of [...byteCounts.keys()].filter((name) => !fileNames.has(name))) {
      byteCounts.delete(fileName);
      await store.removeFile(userId, fileName);
    }
  }

  async function updateFiles(store: PhotoFileStore): Promise<void> {
    if (lifetime.signal.aborted || !sync.hasCompleteSnapshot()) return;
    const { owned, wishlist } = sync.itemStore.getState();
    const files = isActive() ? listPhotoFiles([...owned, ...wishlist]) : [];
    // Without a connection, undoing a removal could not download its files again.
    if (isOnline() || !isActive()) await removeUnusedFiles(store, files);

    missingFiles = files.filter((file) => !byteCounts.has(getFileName(file)));
    const isComplete = missingFiles.length === 0;
    statusStore.setState({
      phase: !isActive() ? 'off' : isComplete ? 'complete' : 'downloading',
      fileCount: files.length,
      downloadedFileCount: files.length - missingFiles.length,
      byteCount: [...byteCounts.values()].reduce((sum, byteCount) => sum + byteCount, 0),
    });
    if (isComplete) return;

    await Promise.all(
      Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () => downloadMissingFiles(store)),
    );
    const { phase, downloadedFileCount } = statusStore.getState();
    if (downloadedFileCount === files.length) return statusStore.setState({ phase: 'complete' });
    if (phase !== 'diskFull') statusStore.setState({ phase: 'waiting' });
    scheduleRetry();
  }

  function startUpdate(): void {
    if (fileStore === null) return;
    missingFiles = []; // Ends the update in progress after its current downloads.
    lastUpdate = lastUpdate.then(() => updateFiles(fileStore)).catch(scheduleRetry);
  }

  sync.itemStore.subscribe(() => scheduleUpdate());
  sync.syncStore.subscribe(() => scheduleUpdate());
  sync.settingsStore.subscribe(() => scheduleUpdate());
  scheduleUpdate();

  return {
    statusStore,
    retryDownloads: startUpdate,

    /** Returns the URI of the downloaded file, or null when the file is not on this device. */
    getLocalUri(key: string, variant: ImageVariant): string | null {
      const fileName = getFileName({ key, variant });
      return fileStore && byteCounts.has(fileName) ? fileStore.getFileUri(userId, fileName) : null;
    },

    async close(): Promise<void> {
      missingFiles = [];
      lifetime.abort();
      await lastUpdate;
    },
  };
}
