import type { PhotoEncoder } from '../../../src/services/types';

const JPEG_QUALITY = 0.6;

export const photoEncoder: PhotoEncoder = {
  async encodeDataUrl(uri, maxEdgePixels) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = maxEdgePixels / Math.max(bitmap.width, bitmap.height);
    const size = { width: bitmap.width * scale, height: bitmap.height * scale };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  },
};
