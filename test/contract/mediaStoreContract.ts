import { MAX_PHOTO_BYTES, MAX_UPLOADS_PER_HOUR, THUMBNAIL_EDGE_PIXELS } from '@vitrine/domain';
import sharp from 'sharp';
import { callFunction, createTestAccount, seedItems, writeDocuments } from '../helpers/accounts';
import { buildCatalogFields, buildItem, createTestId } from '../helpers/builders';
import { createImage, createJpeg, createNoisyJpeg, readCornerPixel } from '../helpers/photos';

const OK = { kind: 'ok' };
const VARIANTS = ['original', 'thumbnail'];

const createRejection = (text) => ({ kind: 'rejected', message: expect.stringContaining(text) });

/** Returns a camera's portrait photo: stored sideways, with its top edge, in blue, at the left. */
async function createRotatedJpeg() {
  const topEdge = await createJpeg({ width: 100, height: 600, background: 'blue' });
  return createImage({ width: 800, height: 600, background: 'white' })
    .composite([{ input: topEdge, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Returns a JPEG of exactly `byteCount` bytes; decoders ignore what follows the image. */
async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createJpeg()], byteCount);
}

/** Declares the tests that every `MediaStore` passes. `createStore` takes `getIdToken`. */
export function describeMediaStoreContract(createStore) {
  let account;
  let store;
  let key;

  const createStoreOf = ({ firebaseIdToken }) => createStore(async () => firebaseIdToken);
  const uploadBytes = (bytes, options = {}) =>
    store.upload(key, bytes, 'image/jpeg', { purpose: 'catalog', ...options });

  async function download(variant) {
    const response = await fetch(store.urlFor(key, variant));
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, contentType: response.headers.get('Content-Type'), bytes };
  }

  const readMetadata = async (variant) => sharp((await download(variant)).bytes).metadata();

  beforeEach(async () => {
    account = await createTestAccount();
    store = createStoreOf(account);
    key = createTestId();
  });

  test('an upload keeps the full resolution and makes a thumbnail', async () => {
    expect(await uploadBytes(await createJpeg({ width: 1600, height: 1200 }))).toEqual(OK);

    expect(await readMetadata('original')).toMatchObject({ width: 1600, height: 1200 });
    expect(await readMetadata('thumbnail')).toMatchObject({
      width: THUMBNAIL_EDGE_PIXELS,
      height: 300,
    });
  });

  test.each([
    ['original', { width: 600, height: 800 }],
    ['thumbnail', { width: 300, height: THUMBNAIL_EDGE_PIXELS }],
  ])('the %s of a rotated photo is upright and has no metadata', async (variant, size) => {
    const bytes = await createRotatedJpeg();
    expect(await sharp(bytes).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });

    await uploadBytes(bytes);

    const { width, height, exif, xmp, iptc, orientation } = await readMetadata(variant);
    expect({ width, height, exif, xmp, iptc, orientation }).toEqual(size);
    const [red] = await readCornerPixel((await download(variant)).bytes);
    expect(red).toBeLessThan(20);
  });

  test('a PNG stays a PNG, whatever its declared type', async () => {
    await uploadBytes(await createImage().png().toBuffer());

    expect(await download('original')).toMatchObject({ contentType: 'image/png' });
  });

  test('transparency is white in the thumbnail', async () => {
    await uploadBytes(await createImage({ background: 'transparent' }).png().toBuffer());

    expect(await readCornerPixel((await download('thumbnail')).bytes)).toEqual([255, 255, 255]);
  });

  test('a view of a larger buffer sends only its own bytes', async () => {
    const buffer = new Uint8Array([0, 0, 0, ...(await createJpeg())]);

    expect(await uploadBytes(buffer.subarray(3))).toEqual(OK);
  });

  test('a photo of the maximum size is accepted, with progress up to 1', async () => {
    const onProgress = jest.fn();

    expect(await uploadBytes(await createPaddedJpeg(MAX_PHOTO_BYTES), { onProgress })).toEqual(OK);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test.each([
    ['one byte too many', () => createPaddedJpeg(MAX_PHOTO_BYTES + 1), 'larger than 15 MB'],
    ['an empty file', () => new Uint8Array(), 'empty'],
    ['text', () => Buffer.from('title,brand'), 'not a JPEG or PNG'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
      'not a JPEG or PNG',
    ],
    ['a WebP', () => createImage().webp().toBuffer(), 'not a JPEG or PNG'],
    ['a truncated JPEG', async () => (await createNoisyJpeg()).subarray(0, 9000), 'incomplete'],
    ['a truncated header', async () => (await createJpeg()).subarray(0, 30), 'incomplete'],
    [
      'a truncated PNG',
      async () =>
        (
          await sharp(await createNoisyJpeg())
            .png()
            .toBuffer()
        ).subarray(0, 9000),
      'incomplete',
    ],
    [
      'too many pixels',
      async () => {
        const bytes = await createJpeg();
        // The frame header holds the height and the width five bytes after its marker.
        const sizeOffset = bytes.indexOf('ffc0', 0, 'hex') + 5;
        bytes.writeUInt16BE(10_001, sizeOffset);
        bytes.writeUInt16BE(10_000, sizeOffset + 2);
        return bytes;
      },
      'more than 100 megapixels',
    ],
  ])('%s is rejected with the cause', async (_description, createBytes, cause) => {
    expect(await uploadBytes(await createBytes())).toEqual(createRejection(cause));
    expect(await download('original')).toMatchObject({ status: 404 });
  });

  test('a guest cannot upload', async () => {
    store = createStore(async () => undefined);

    expect(await uploadBytes(await createJpeg())).toEqual(createRejection('Sign in'));
  });

  test('an upload past the rate limit says when to retry', async () => {
    const retryAt = Date.now() + 600_000;
    const counter = { count: MAX_UPLOADS_PER_HOUR, windowEndsAt: retryAt };
    await writeDocuments([[`users/${account.uid}/rateCounters/upload`, counter]]);

    expect(await uploadBytes(await createJpeg())).toEqual({
      kind: 'rateLimited',
      message: 'You have reached the limit of 600 photos an hour. Try again in 10 minutes.',
    });
  });

  test('a retry with the same bytes succeeds', async () => {
    const bytes = await createJpeg();
    await uploadBytes(bytes);

    expect(await uploadBytes(bytes)).toEqual(OK);
  });

  test('the uploader cannot overwrite a key', async () => {
    await uploadBytes(await createJpeg({ width: 10 }));

    expect(await uploadBytes(await createJpeg({ width: 20 }))).toMatchObject({ kind: 'rejected' });
    expect(await readMetadata('original')).toMatchObject({ width: 10 });
  });

  test('another user cannot take over a key, even with the same bytes', async () => {
    const bytes = await createJpeg();
    await uploadBytes(bytes);
    store = createStoreOf(await createTestAccount());

    expect(await uploadBytes(bytes)).toMatchObject({ kind: 'rejected' });
  });

  test('remove deletes both files', async () => {
    await uploadBytes(await createJpeg());

    expect(await store.remove(key)).toEqual(OK);
    for (const variant of VARIANTS) expect(await download(variant)).toMatchObject({ status: 404 });
  });

  test('a repeated remove succeeds', async () => {
    await uploadBytes(await createJpeg());
    await store.remove(key);

    expect(await store.remove(key)).toEqual(OK);
  });

  test('removing an unknown key succeeds', async () => {
    expect(await store.remove(key)).toEqual(OK);
  });

  test('a removed key cannot be used again', async () => {
    await uploadBytes(await createJpeg());
    await store.remove(key);

    expect(await uploadBytes(await createJpeg({ width: 20 }))).toMatchObject({ kind: 'rejected' });
  });

  test('another user cannot remove a photo', async () => {
    await uploadBytes(await createJpeg());

    const otherStore = createStoreOf(await createTestAccount());
    expect(await otherStore.remove(key)).toEqual(createRejection('Only the collector'));
  });

  test('a photo that a doll uses cannot be removed', async () => {
    await uploadBytes(await createJpeg());
    const fields = buildCatalogFields({ title: createTestId(), imageKey: key });
    await callFunction(account, 'createDoll', { dollId: createTestId(), fields, status: 'owned' });

    expect(await store.remove(key)).toEqual(createRejection('in use'));
  });

  test('a photo that an item lists cannot be removed', async () => {
    await uploadBytes(await createJpeg(), { purpose: 'personal' });
    await seedItems(account.uid, [buildItem({ photoKeys: [key] })], { includeCatalog: false });

    expect(await store.remove(key)).toEqual(createRejection('in use'));
  });
}
