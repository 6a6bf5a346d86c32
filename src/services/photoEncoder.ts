import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoEncoder } from './types';

const JPEG_QUALITY = 0.6;

export const photoEncoder: PhotoEncoder = {
  async encodeDataUrl(uri, maxEdgePixels) {
    // expo-image reads its disk cache first, so a photo that was shown before needs no connection.
    const source = await Image.loadAsync(uri);
    const size =
      source.width > source.height ? { width: maxEdgePixels } : { height: maxEdgePixels };
    const context = ImageManipulator.manipulate(source).resize(size);
    const image = await context.renderAsync();
    const result = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    // The decoded bitmaps are native memory that the JavaScript garbage collector frees too late.
    for (const nativeObject of [source, context, image]) nativeObject.release();
    new File(result.uri).delete();
    return `data:image/jpeg;base64,${result.base64}`;
  },
};
