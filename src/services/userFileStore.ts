import type { UserFileStore } from '@vitrine/client';
import { Directory, File, Paths } from 'expo-file-system';
import { readAtomicFile, writeAtomicFile, type GetFile } from './atomicFile';
import { clearTemporaryFiles, deleteIfExists } from './temporaryFiles';

/** In the documents directory, because the system may empty the cache directory at any time. */
export function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'users', userId);
}

function openUserDirectory(userId: string): GetFile {
  const directory = getUserDirectory(userId);
  return (name) => new File(directory, name);
}

export const userFileStore: UserFileStore = {
  readText: (userId, fileName) => readAtomicFile(openUserDirectory(userId), fileName),

  async writeText(userId, fileName, text) {
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    writeAtomicFile(openUserDirectory(userId), fileName, text);
  },

  async removeUserFiles(userId) {
    deleteIfExists(getUserDirectory(userId));
    await clearTemporaryFiles();
  },
};
