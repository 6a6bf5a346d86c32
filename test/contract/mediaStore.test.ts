import { createHttpMediaStore } from '@vitrine/client';
import { buffer } from 'node:stream/consumers';
import { createDevMediaStore } from '../../dev/media/createDevMediaStore';
import { readStackAddress } from '../../dev/stack/readStackAddress';
import { handleMediaRequest } from '../../functions/src/media/handleMediaRequest';
import { createS3ObjectStore } from '../../functions/src/media/objectStore';
import { adminAuth, adminFirestore } from '../helpers/admin';
import { sendJson, startLoopbackServer } from '../helpers/loopbackServer';
import { describeMediaStoreContract } from './mediaStoreContract';

const bucketUrl = process.env.VITRINE_TEST_S3_URL;

describe('the in-memory MediaStore', () => {
  describeMediaStoreContract((getIdToken) => createDevMediaStore(readStackAddress(), getIdToken));
});

// .ci/run starts an S3 server and sets the variables; `npm test` alone needs none.
const describeWithS3 = bucketUrl === undefined ? describe.skip : describe;

describeWithS3('the MediaStore on an S3 server', () => {
  let mediaFunction;

  beforeAll(async () => {
    const objectStore = createS3ObjectStore({
      bucketUrl,
      region: 'us-east-1',
      accessKeyId: process.env.VITRINE_TEST_S3_ACCESS_KEY_ID,
      secretAccessKey: process.env.VITRINE_TEST_S3_SECRET_ACCESS_KEY,
    });
    const backend = { auth: adminAuth, firestore: adminFirestore, objectStore };

    mediaFunction = await startLoopbackServer(async (request, response) => {
      const { pathname, searchParams } = new URL(request.url, mediaFunction.url);
      const { status, body } = await handleMediaRequest(backend, {
        method: request.method,
        path: pathname,
        query: Object.fromEntries(searchParams),
        headers: request.headers,
        rawBody: await buffer(request),
      });
      sendJson(response, status, body);
    });
  });

  afterAll(() => mediaFunction.close());

  describeMediaStoreContract((getIdToken) =>
    createHttpMediaStore({ functionUrl: mediaFunction.url, filesUrl: bucketUrl, getIdToken }),
  );
});
