import { Directory, Paths, type File } from 'expo-file-system';
import { Image } from 'expo-image';

const APP_DIRECTORY_NAMES = ['Downloads', 'Shared'] as const;
/** The cache directories to which Expo's modules write their results. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function getTemporaryDirectory(name: (typeof APP_DIRECTORY_NAMES)[number]): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

/** Deletes exports, picked files and cached photos, none of which is keyed by account. */
export async function clearTemporaryFiles(): Promise<void> {
  for (const name of [...APP_DIRECTORY_NAMES, ...MODULE_DIRECTORY_NAMES]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
