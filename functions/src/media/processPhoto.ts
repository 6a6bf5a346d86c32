import { MAX_PHOTO_PIXELS, THUMBNAIL_EDGE_PIXELS, type ImageVariant } from '@vitrine/domain';
import { createRequestError } from '../common/errors';
import type { StoredFile } from './objectStore';

// Optimized Huffman tables would keep the whole image's coefficients in memory.
export const ORIGINAL_JPEG_OPTIONS = { quality: 90, optimiseCoding: false };
export const THUMBNAIL_JPEG_OPTIONS = { quality: 80 };

const EMPTY_FILE_MESSAGE = 'This file is empty. Choose another photo.';
const UNSUPPORTED_FORMAT_MESSAGE = 'This file is not a JPEG or PNG photo. Choose another one.';
const DAMAGED_FILE_MESSAGE = 'This photo is damaged or incomplete. Choose another one.';
const TOO_MANY_PIXELS_MESSAGE = `This photo has more than ${MAX_PHOTO_PIXELS / 1e6} megapixels. Choose a smaller one.`;

/** Loads sharp on first use, because every function's cold start evaluates this bundle. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No other decoder (SVG, HEIF, TIFF and so on) ever parses an upload.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
  // Decoded pixels would otherwise stay in memory between requests.
  sharp.cache(false);
  return sharp;
}

function createPhotoError(cause: unknown, userMessage: string) {
  return createRequestError('invalid-argument', String(cause), { userMessage });
}

function throwDecodingError(error: unknown): never {
  const isUnsupported = String(error).includes('unsupported image format');
  throw createPhotoError(error, isUnsupported ? UNSUPPORTED_FORMAT_MESSAGE : DAMAGED_FILE_MESSAGE);
}

/** Re-encodes `bytes` in its own format, which drops all metadata. */
async function createOriginal(bytes: Uint8Array): Promise<StoredFile> {
  if (bytes.length === 0) throw createPhotoError('The body is empty.', EMPTY_FILE_MESSAGE);
  const sharp = await loadSharp();
  // Some cameras write JPEG files that decode correctly but raise warnings.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });

  const { format, width, height } = await image.metadata().catch(throwDecodingError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw createPhotoError(`The image is ${width} by ${height} pixels.`, TOO_MANY_PIXELS_MESSAGE);
  }

  const encoder = format === 'png' ? image.png() : image.jpeg(ORIGINAL_JPEG_OPTIONS);
  const encodedBytes = await encoder.toBuffer().catch(throwDecodingError);
  return { bytes: encodedBytes, contentType: format === 'png' ? 'image/png' : 'image/jpeg' };
}

async function createThumbnail(original: StoredFile): Promise<StoredFile> {
  const sharp = await loadSharp();
  const bytes = await sharp(original.bytes)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg(THUMBNAIL_JPEG_OPTIONS)
    .toBuffer();
  return { bytes, contentType: 'image/jpeg' };
}

/**
 * Returns the full-resolution original and its thumbnail, both upright and without metadata.
 * Throws `invalid-argument` with the cause when `bytes` is not an acceptable photo.
 */
export async function processPhoto(bytes: Uint8Array): Promise<Record<ImageVariant, StoredFile>> {
  // Decoding a progressive file needs memory for all its pixels, so the upload is decoded once.
  const original = await createOriginal(bytes);
  return { original, thumbnail: await createThumbnail(original) };
}
