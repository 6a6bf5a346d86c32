import { trimEnd } from 'es-toolkit';
import { MAX_PHOTO_BYTES } from './limits';
import type { ImageVariant } from './media';

export const PHOTO_TOO_LARGE_MESSAGE = `This photo is larger than ${MAX_PHOTO_BYTES / 1024 ** 2} MB. Choose a smaller one.`;

/** Returns the path of a photo's file in the bucket. */
export function getPhotoPath(key: string, variant: ImageVariant): string {
  return `${key}/${variant}`;
}

/** Appends `path` to a configured address, which may or may not end in a slash. */
export function joinUrl(baseUrl: string, path: string): string {
  return `${trimEnd(baseUrl, '/')}/${path}`;
}
