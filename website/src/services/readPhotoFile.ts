import type { LocalPhoto } from '@vitrine/client';

export const PHOTO_FILE_TYPES = 'image/jpeg,image/png';

/** Reads a chosen file for upload. The server checks the decoded format, whatever its type says. */
export async function readPhotoFile(file: File): Promise<LocalPhoto> {
  const contentType = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { uri: URL.createObjectURL(file), bytes, contentType };
}
