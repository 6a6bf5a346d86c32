import type { KeyValueStore, PhotoFileStore, UserFileStore } from '@vitrine/client';

/** Creates the storage of one device. The maps are exposed for assertions. */
export function createMemoryStores() {
  const values = new Map<string, string>();
  /** Both keyed by `<userId>/<fileName>`. */
  const textFiles = new Map<string, string>();
  const photoFiles = new Map<string, ArrayBuffer>();

  const keyValueStore: KeyValueStore = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };

  const userFileStore: UserFileStore = {
    readText: async (userId, fileName) => textFiles.get(`${userId}/${fileName}`) ?? null,
    writeText: async (userId, fileName, text) => void textFiles.set(`${userId}/${fileName}`, text),
    async removeUserFiles(userId) {
      for (const files of [textFiles, photoFiles]) {
        for (const path of files.keys()) if (path.startsWith(`${userId}/`)) files.delete(path);
      }
    },
  };

  const photoFileStore: PhotoFileStore = {
    listFiles: async (userId) =>
      [...photoFiles]
        .filter(([path]) => path.startsWith(`${userId}/`))
        .map(([path, bytes]) => ({
          fileName: path.slice(userId.length + 1),
          byteCount: bytes.byteLength,
        })),
    async downloadFile(userId, fileName, url, signal) {
      try {
        const response = await fetch(url, { signal });
        const bytes = await response.arrayBuffer();
        if (!response.ok) return { kind: 'failed' };
        photoFiles.set(`${userId}/${fileName}`, bytes);
        return { kind: 'saved', byteCount: bytes.byteLength };
      } catch {
        return { kind: 'failed' };
      }
    },
    removeFile: async (userId, fileName) => void photoFiles.delete(`${userId}/${fileName}`),
    getFileUri: (userId, fileName) => `file:///photos/${userId}/${fileName}`,
  };

  return { values, textFiles, photoFiles, keyValueStore, userFileStore, photoFileStore };
}
export type MemoryStores = ReturnType<typeof createMemoryStores>;
