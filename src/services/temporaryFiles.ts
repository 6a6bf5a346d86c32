import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const SHARED_DIRECTORY_NAME = 'Shared';
/** The other names are the cache directories that the Expo modules write their results to. */
const DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/**
 * Returns the location for a file to share. The file stays after the share sheet closes, because
 * on Android the receiving app reads it later.
 */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  deleteIfExists(file);
  return file;
}

/** Deletes exports, picked files and cached photos, none of which is keyed by account. */
export async function clearTemporaryFiles(): Promise<void> {
  for (const name of DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
