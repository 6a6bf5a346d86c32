import sharp from 'sharp';
import { detectImageContentType } from './imageContentType';

function encodeImage(format) {
  const create = { width: 4, height: 4, channels: 3, background: 'red' };
  return sharp({ create }).toFormat(format).toBuffer();
}

test.each(['jpeg', 'png'])('a %s file is uploaded as it is', async (format) => {
  expect(detectImageContentType(await encodeImage(format))).toBe(`image/${format}`);
});

test.each(['avif', 'webp', 'gif'])('a %s file needs conversion', async (format) => {
  expect(detectImageContentType(await encodeImage(format))).toBeNull();
});

test('an empty file has no content type', () => {
  expect(detectImageContentType(new Uint8Array())).toBeNull();
});
