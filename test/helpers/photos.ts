import sharp from 'sharp';

/** Returns a single-colour image to encode with `.jpeg()`, `.png()` and so on. */
export function createImage({ width = 60, height = 80, background = 'crimson' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createJpeg(options = {}) {
  return createImage(options).jpeg().toBuffer();
}

/** Returns a JPEG of noise, whose pixel data is much longer than its header. */
export function createNoisyJpeg(edgePixels = 300) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width: edgePixels, height: edgePixels, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

/** Returns the red, green and blue values at the top left corner of an encoded image. */
export async function readCornerPixel(bytes) {
  const pixels = await sharp(bytes).removeAlpha().raw().toBuffer();
  return [...pixels.subarray(0, 3)];
}
