import {
  ImageManipulator,
  SaveFormat,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

interface JpegOptions extends Omit<SaveOptions, 'format'> {
  /** A larger image is scaled down to this longer edge. */
  maxEdgePixels: number;
}

/** Encodes `source` as a JPEG file in the cache directory. */
export async function saveJpeg(
  source: ImageSource,
  { maxEdgePixels, ...saveOptions }: JpegOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  const longerEdge = original.width > original.height ? 'width' : 'height';
  if (original[longerEdge] > maxEdgePixels) context.resize({ [longerEdge]: maxEdgePixels });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ ...saveOptions, format: SaveFormat.JPEG });
  // The decoded bitmaps are native memory that the JavaScript garbage collector frees too late.
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return result;
}
