import type { KeyValueStore, UserFileStore } from '@vitrine/client';
import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => keys<string>(),
  async multiGet(storedKeys) {
    const values = await getMany<string | undefined>(storedKeys);
    return storedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (storedKeys) => delMany(storedKeys),
};

function getFileKeyPrefix(userId: string): string {
  return `vitrine/files/${userId}/`;
}

/** Each file is one record, which IndexedDB writes atomically. */
export const userFileStore: UserFileStore = {
  readText: async (userId, fileName) => (await get(getFileKeyPrefix(userId) + fileName)) ?? null,
  writeText: (userId, fileName, text) => set(getFileKeyPrefix(userId) + fileName, text),
  async removeUserFiles(userId) {
    const storedKeys = await keys<string>();
    await delMany(storedKeys.filter((key) => key.startsWith(getFileKeyPrefix(userId))));
  },
};
