import { MAX_PHOTO_PIXELS, THUMBNAIL_EDGE_PIXELS, type ImageVariant } from '@vitrine/domain';
import { createRequestError } from '../shared/errors';
import type { StoredFile } from './objectStore';

export const ORIGINAL_JPEG_OPTIONS = { quality: 92, optimiseCoding: false };
export const THUMBNAIL_JPEG_OPTIONS = { quality: 80 };

const UNSUPPORTED_FORMAT_MESSAGE = 'This file is not a JPEG or PNG photo. Choose another one.';
const EMPTY_FILE_MESSAGE = 'This file is empty. Choose another photo.';
const DAMAGED_FILE_MESSAGE = 'This photo is damaged or incomplete. Choose another one.';
const TOO_MANY_PIXELS_MESSAGE = `This photo has more than ${MAX_PHOTO_PIXELS / 1e6} megapixels. Choose a smaller one.`;

/** Loads sharp on first use, because every function's cold start evaluates this bundle. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No other decoder (SVG, HEIF, TIFF and so on) ever parses an upload.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
  sharp.cache(false);
  return sharp;
}

function createPhotoError(cause: unknown, userMessage: string) {
  return createRequestError('invalid-argument', String(cause), { userMessage });
}

/**
 * Returns the full-resolution original and its thumbnail, both upright and without metadata.
 * Throws `invalid-argument` with the cause when `bytes` is not an acceptable photo.
 */
export async function processPhoto(bytes: Uint8Array): Promise<Record<ImageVariant, StoredFile>> {
  if (bytes.length === 0) throw createPhotoError('The body is empty.', EMPTY_FILE_MESSAGE);
  const sharp = await loadSharp();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch((error: unknown) => {
      const isUnsupported = String(error).includes('unsupported image format');
      throw createPhotoError(
        error,
        isUnsupported ? UNSUPPORTED_FORMAT_MESSAGE : DAMAGED_FILE_MESSAGE,
      );
    });
  if (width * height > MAX_PHOTO_PIXELS) {
    throw createPhotoError(`The image is ${width} by ${height} pixels.`, TOO_MANY_PIXELS_MESSAGE);
  }

  // Some cameras write JPEG files that decode correctly but raise warnings.
  const openImage = () => sharp(bytes, { autoOrient: true, failOn: 'error' });
  const original = format === 'png' ? openImage().png() : openImage().jpeg(ORIGINAL_JPEG_OPTIONS);
  const thumbnail = openImage()
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg(THUMBNAIL_JPEG_OPTIONS);

  const [originalBytes, thumbnailBytes] = await Promise.all([
    original.toBuffer(),
    thumbnail.toBuffer(),
  ]).catch((error: unknown) => {
    throw createPhotoError(error, DAMAGED_FILE_MESSAGE);
  });
  return {
    original: { bytes: originalBytes, contentType: format === 'png' ? 'image/png' : 'image/jpeg' },
    thumbnail: { bytes: thumbnailBytes, contentType: 'image/jpeg' },
  };
}
