import type { PhotoFileStore, UserFileStore } from '@vitrine/client';

const getPhotoCacheName = (userId: string) => `${userId}-photos`;

/** Files persist in the Cache API, so a reload without a connection behaves like a restart. */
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
      await Promise.all([caches.delete(userId), caches.delete(getPhotoCacheName(userId))]);
    },
  };

  /** Makes the photo in `file` available to `getFileUri`. */
  async function loadPhoto(file: Response) {
    const fileName = file.headers.get('File-Name') ?? '';
    const blob = await file.blob();
    photoUris.set(fileName, URL.createObjectURL(blob));
    return { fileName, byteCount: blob.size };
  }

  const photoFileStore: PhotoFileStore = {
    async listFiles(userId) {
      const cache = await caches.open(getPhotoCacheName(userId));
      return Promise.all((await cache.matchAll()).map(loadPhoto));
    },
    async downloadFile(userId, fileName, url, signal) {
      if (disk.isFull) return { kind: 'diskFull' };
      const response = await fetch(url, { signal });
      if (!response.ok) return { kind: 'failed' };
      const file = new Response(await response.blob(), { headers: { 'File-Name': fileName } });
      const cache = await caches.open(getPhotoCacheName(userId));
      await cache.put(fileName, file.clone());
      const { byteCount } = await loadPhoto(file);
      return { kind: 'saved', byteCount };
    },
    async removeFile(userId, fileName) {
      photoUris.delete(fileName);
      const cache = await caches.open(getPhotoCacheName(userId));
      await cache.delete(fileName);
    },
    getFileUri: (_userId, fileName) => photoUris.get(fileName) ?? '',
  };

  return { disk, userFileStore, photoFileStore };
}
