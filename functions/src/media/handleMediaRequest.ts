import { randomIdSchema } from '@vitrine/domain';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { HttpsError, type Request } from 'firebase-functions/https';
import type { Backend } from '../common/backend';
import { requireUserId } from '../common/authentication';
import { parseRequest } from '../common/errors';
import { removePhoto } from './removePhoto';
import { uploadPhoto } from './uploadPhoto';
import { photoPurposeSchema } from './uploadRecord';

type MediaRequest = Pick<Request, 'method' | 'path' | 'query' | 'headers'> & {
  /** Undefined when the request has no body. */
  rawBody?: Uint8Array;
};

interface MediaResponse {
  status: number;
  body: object;
}

async function verifyBearerToken(auth: Auth, authorization = '') {
  try {
    return await auth.verifyIdToken(authorization.replace(/^Bearer /, ''));
  } catch (error) {
    if (error instanceof FirebaseAuthError) return undefined;
    throw error;
  }
}

async function routeRequest(backend: Backend, request: MediaRequest) {
  const { auth, firestore, objectStore } = backend;
  const userId = requireUserId(await verifyBearerToken(auth, request.headers.authorization));
  const key = parseRequest(randomIdSchema, request.path.slice(1));

  if (request.method === 'DELETE') return removePhoto(firestore, objectStore, { userId, key });
  if (request.method !== 'PUT') {
    throw new HttpsError('invalid-argument', `Expected PUT or DELETE, received ${request.method}.`);
  }
  const purpose = parseRequest(photoPurposeSchema, request.query.purpose);
  const bytes = request.rawBody ?? new Uint8Array();
  return uploadPhoto(firestore, objectStore, { userId, key, purpose, bytes });
}

/**
 * Serves `PUT /{key}?purpose=` and `DELETE /{key}`. It is not a callable function, whose JSON body
 * would enlarge a photo by a third. An error has the body of a callable's error.
 */
export async function handleMediaRequest(
  backend: Backend,
  request: MediaRequest,
): Promise<MediaResponse> {
  try {
    await routeRequest(backend, request);
    return { status: 200, body: {} };
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return { status: error.httpErrorCode.status, body: { error: error.toJSON() } };
  }
}
