import { getPhotoPath } from '@vitrine/domain';
import { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { connectMediaServer } from '../../dev/media/connectMediaServer';
import { startMediaServer } from '../../dev/media/mediaServer';
import { LOOPBACK_HOST } from '../../dev/ports';
import { createDoll } from '../../functions/src/catalog/createDoll';
import { updateDoll } from '../../functions/src/catalog/updateDoll';
import { uploadPhoto } from '../../functions/src/media/uploadPhoto';
import { createItemDocument } from '../../functions/src/common/documents';
import { adminAuth } from '../helpers/admin';
import { buildCatalogFields, createTestId } from '../helpers/builders';
import { createJpeg } from '../helpers/photos';

/**
 * A project of this test file's own. No trigger runs in it, and a scheduled handler called with a
 * later time cannot delete another test's data.
 */
export const firestore = new Firestore({ projectId: `demo-functions-${randomUUID().slice(0, 8)}` });

let mediaServer;

beforeAll(async () => {
  mediaServer = await startMediaServer({ host: LOOPBACK_HOST, port: 0 });
});

afterAll(() => Promise.all([mediaServer.close(), firestore.terminate()]));

const getMediaServerUrl = () => `http://${LOOPBACK_HOST}:${mediaServer.port}`;

export function getBackend() {
  return { auth: adminAuth, firestore, objectStore: connectMediaServer(getMediaServerUrl()) };
}

export async function readFields(documentPath) {
  return (await firestore.doc(documentPath).get()).data();
}

export async function listRevisions(dollId) {
  const { docs } = await firestore
    .collection(`catalog/${dollId}/revisions`)
    .orderBy('version')
    .get();
  return docs.map((revision) => revision.data());
}

export async function createCatalogDoll(userId, overrides = {}) {
  const request = {
    dollId: createTestId(),
    fields: buildCatalogFields(overrides),
    status: 'owned',
  };
  return (await createDoll(firestore, userId, request)).doll;
}

export function editDoll(userId, doll, changes) {
  const request = {
    dollId: doll.id,
    expectedVersion: doll.version,
    fields: { ...doll, ...changes },
  };
  return updateDoll(firestore, userId, request);
}

/** Writes `item` with optional document `overrides`, and returns the document's path. */
export async function writeItem(userId, item, overrides = {}) {
  const itemPath = `users/${userId}/items/${item.dollId}`;
  await firestore.doc(itemPath).set({ ...createItemDocument(item, userId), ...overrides });
  return itemPath;
}

export function markAsDeleted(userId) {
  return firestore.doc(`deletedUsers/${userId}`).set({ completedAt: new Date() });
}

/** Uploads a new photo and returns its key. */
export async function uploadNewPhoto(userId, purpose) {
  const key = createTestId();
  const bytes = await createJpeg();
  await uploadPhoto(firestore, getBackend().objectStore, { userId, key, purpose, bytes });
  return key;
}

/** Returns how many of a photo's two files exist. */
export async function countPhotoFiles(key) {
  const responses = await Promise.all(
    ['original', 'thumbnail'].map((variant) =>
      fetch(`${getMediaServerUrl()}/${getPhotoPath(key, variant)}`, { method: 'HEAD' }),
    ),
  );
  return responses.filter((response) => response.ok).length;
}
