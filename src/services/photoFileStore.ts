import type { PhotoFileStore } from '@vitrine/client';
import { memoize, trimEnd } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists, getTemporaryDirectory } from './temporaryFiles';
import { getUserDirectory } from './userFileStore';

/** Photos never take this last part of the disk, which the snapshot and the edit queue need. */
const RESERVED_BYTE_COUNT = 100 * 1024 * 1024;

function isDiskFull(): boolean {
  return Paths.availableDiskSpace < RESERVED_BYTE_COUNT;
}

function getPhotoDirectory(userId: string): Directory {
  return new Directory(getUserDirectory(userId), 'photos');
}

/** Memoized because each visible tile asks for a URI, and a `Directory` is a native object. */
const getPhotoDirectoryUri = memoize((userId: string) =>
  trimEnd(getPhotoDirectory(userId).uri, '/'),
);

function getPhotoFile(userId: string, fileName: string): File {
  return new File(getPhotoDirectory(userId), fileName);
}

export const photoFileStore: PhotoFileStore = {
  async listFiles(userId) {
    const directory = getPhotoDirectory(userId);
    if (!directory.exists) return [];
    return directory.list().map(({ name, size }) => ({ fileName: name, byteCount: size ?? 0 }));
  },

  async downloadFile(userId, fileName, url, signal) {
    if (isDiskFull()) return { kind: 'diskFull' };
    // An interrupted download leaves a partial file, so only a finished one is moved into place.
    const download = new File(getTemporaryDirectory('Downloads'), fileName);
    try {
      await File.downloadFileAsync(url, download, { idempotent: true, signal });
      // After a sign-out, the move would recreate the directory of the removed account.
      if (signal.aborted) return { kind: 'failed' };
      getPhotoDirectory(userId).create({ intermediates: true, idempotent: true });
      const byteCount = download.size;
      download.moveSync(getPhotoFile(userId, fileName), { overwrite: true });
      return { kind: 'saved', byteCount };
    } catch {
      return { kind: isDiskFull() ? 'diskFull' : 'failed' };
    }
  },

  removeFile: async (userId, fileName) => deleteIfExists(getPhotoFile(userId, fileName)),

  getFileUri: (userId, fileName) => `${getPhotoDirectoryUri(userId)}/${fileName}`,
};
