import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { saveJpeg } from './saveJpeg';
import type { PhotoEncoder } from './types';

const JPEG_QUALITY = 0.6;

export const photoEncoder: PhotoEncoder = {
  async encodeDataUrl(uri, maxEdgePixels) {
    // expo-image reads its disk cache first, so a photo that was shown before needs no connection.
    const source = await Image.loadAsync(uri);
    const result = await saveJpeg(source, { maxEdgePixels, compress: JPEG_QUALITY, base64: true });
    source.release();
    new File(result.uri).delete();
    return `data:image/jpeg;base64,${result.base64}`;
  },
};
