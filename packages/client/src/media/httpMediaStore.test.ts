import { createTestId } from '../../../../test/helpers/builders';
import { sendJson, startLoopbackServer } from '../../../../test/helpers/loopbackServer';
import { createHttpMediaStore } from './httpMediaStore';

const OFFLINE = { kind: 'offline' };

async function uploadTo(handleRequest, { byteCount = 10, ...options } = {}) {
  const server = await startLoopbackServer(handleRequest);
  const store = createHttpMediaStore({
    functionUrl: server.url,
    filesUrl: server.url,
    getIdToken: async () => 'token',
    ...options,
  });
  try {
    const bytes = new Uint8Array(byteCount);
    return await store.upload(createTestId(), bytes, 'image/jpeg', { purpose: 'catalog' });
  } finally {
    await server.close();
  }
}

test.each([
  ['a reset connection', (request) => request.socket.destroy()],
  ['a server fault', (_request, response) => response.writeHead(500).end()],
  ["a captive portal's page", (_request, response) => response.end('<html>Sign in</html>')],
  [
    'an expired token',
    (_request, response) => sendJson(response, 401, { error: { status: 'UNAUTHENTICATED' } }),
  ],
])('%s can be retried', async (_description, handleRequest) => {
  expect(await uploadTo(handleRequest)).toEqual(OFFLINE);
});

test('a stalled connection ends after the idle timeout', async () => {
  expect(await uploadTo(() => {}, { idleTimeoutMs: 50 })).toEqual(OFFLINE);
});

test('a stalled token refresh ends after the idle timeout', async () => {
  const options = { idleTimeoutMs: 50, getIdToken: () => new Promise(() => {}) };

  expect(await uploadTo(() => {}, options)).toEqual(OFFLINE);
});

test('urlFor accepts a bucket address with a trailing slash', () => {
  const store = createHttpMediaStore({ filesUrl: 'https://photos.example/vitrine/' });

  expect(store.urlFor('key', 'thumbnail')).toBe('https://photos.example/vitrine/key/thumbnail');
});
