import type { PhotoFileStore, UserFileStore } from '@vitrine/client';

/** Text files persist in the Cache API. Photos stay in memory and download again after a reload. */
export function createFileStores() {
  const disk = { isFull: false };
  const photoUris = new Map<string, string>();

  const userFileStore: UserFileStore = {
    async readText(userId, fileName) {
      const response = await caches.match(fileName, { cacheName: userId });
      return response ? response.text() : null;
    },
    async writeText(userId, fileName, text) {
      const cache = await caches.open(userId);
      await cache.put(fileName, new Response(text));
    },
    async removeUserFiles(userId) {
      photoUris.clear();
      await caches.delete(userId);
    },
  };

  const photoFileStore: PhotoFileStore = {
    listFiles: async () => [],
    async downloadFile(_userId, fileName, url, signal) {
      if (disk.isFull) return { kind: 'diskFull' };
      const response = await fetch(url, { signal });
      if (!response.ok) return { kind: 'failed' };
      const blob = await response.blob();
      photoUris.set(fileName, URL.createObjectURL(blob));
      return { kind: 'saved', byteCount: blob.size };
    },
    removeFile: async (_userId, fileName) => void photoUris.delete(fileName),
    getFileUri: (_userId, fileName) => photoUris.get(fileName) ?? '',
  };

  return { disk, userFileStore, photoFileStore };
}
