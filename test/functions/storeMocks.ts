import jwt from 'jsonwebtoken';
import { generateKeyPairSync } from 'node:crypto';
import { createAppStoreVerifier } from '../../functions/src/purchases/appStoreVerifier';
import { createPlayStoreVerifier } from '../../functions/src/purchases/playStoreVerifier';
import { sendJson, startLoopbackServer } from '../helpers/loopbackServer';

export const APP_ID = 'com.example.vitrine';

const createKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Mocks Get Transaction Info. Each environment has its transactions and can fail with a status. */
export async function startAppStoreMock() {
  const apiKey = createKeyPair();
  const signingKey = createKeyPair().privateKey;
  const environments = { production: { transactions: {} }, sandbox: { transactions: {} } };

  function isAuthorized({ authorization }) {
    const { header, payload } = jwt.verify(authorization.replace('Bearer ', ''), apiKey.publicKey, {
      algorithms: ['ES256'],
      audience: 'appstoreconnect-v1',
      issuer: 'issuer-id',
      complete: true,
    });
    const hasValidLifetime = payload.exp - payload.iat <= 3600;
    return header.kid === 'key-id' && payload.bid === APP_ID && hasValidLifetime;
  }

  const server = await startLoopbackServer((request, response) => {
    const [, name, transactionId] = /^\/(\w+)\/inApps\/v1\/transactions\/(.+)$/.exec(request.url);
    const { transactions, failureStatus } = environments[name];
    if (failureStatus === 401 || !isAuthorized(request.headers)) {
      return response.writeHead(401).end('Unauthenticated');
    }
    if (failureStatus) return sendJson(response, failureStatus, { errorCode: 5000001 });
    if (!transactions[transactionId]) return sendJson(response, 404, { errorCode: 4040010 });
    return sendJson(response, 200, {
      signedTransactionInfo: jwt.sign(transactions[transactionId], signingKey, {
        algorithm: 'ES256',
      }),
    });
  });

  const settings = {
    bundleId: APP_ID,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const urls = { production: `${server.url}/production`, sandbox: `${server.url}/sandbox` };
  return { ...environments, verifier: createAppStoreVerifier(settings, urls), close: server.close };
}

const PLAY_PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/products\/(.+)\/tokens\/([^:]+)(:acknowledge)?$/;

/** Mocks `purchases.products`. `failures` maps an HTTP method to the error that it returns. */
export async function startPlayStoreMock() {
  const purchases = {};
  const failures = {};

  const server = await startLoopbackServer((request, response) => {
    const sendError = ({ status, reason }) =>
      sendJson(response, status, { error: { code: status, errors: [{ reason }] } });
    const [, packageName, productId, token, acknowledge] = PLAY_PATH_PATTERN.exec(request.url);
    if (request.headers.authorization !== 'Bearer access-token') return sendError({ status: 401 });
    if (failures[request.method]) return sendError(failures[request.method]);

    const purchase = purchases[token];
    if (purchase?.packageName !== packageName || purchase.productId !== productId) {
      return sendError({ status: 400, reason: 'invalid' });
    }
    if (request.method === 'GET' && !acknowledge) return sendJson(response, 200, purchase);
    if (request.method !== 'POST' || !acknowledge || purchase.acknowledgementState === 1) {
      return sendError({ status: 400, reason: 'invalidPurchaseState' });
    }
    purchase.acknowledgementState = 1;
    return response.writeHead(204).end();
  });

  const verifier = createPlayStoreVerifier({
    packageName: APP_ID,
    apiUrl: server.url,
    getAccessToken: async () => 'access-token',
  });
  return { purchases, failures, verifier, close: server.close };
}
