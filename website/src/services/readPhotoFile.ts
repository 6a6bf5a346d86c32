import type { LocalPhoto } from '@vitrine/client';
import { MAX_PHOTO_BYTES } from '@vitrine/domain';

export const PHOTO_FILE_TYPES = 'image/jpeg,image/png';

/** Reads a chosen file for upload. The server checks the decoded format, whatever its type says. */
export async function readPhotoFile(file: File): Promise<LocalPhoto> {
  const contentType = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  // One byte past the limit is enough for the size check, however large the file is.
  const bytes = new Uint8Array(await file.slice(0, MAX_PHOTO_BYTES + 1).arrayBuffer());
  return { uri: URL.createObjectURL(file), bytes, contentType };
}
