import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getCatalogDoll } from '@vitrine/domain';
import { doc, serverTimestamp, setDoc, setLogLevel, Timestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getPort } from '../../dev/ports';
import { readStackAddress } from '../../dev/stack/readStackAddress';

let environment;

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel('silent');
  const address = readStackAddress();
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: address.host,
      port: getPort(address, 'firestore'),
      rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8'),
    },
  });
});

afterAll(() => environment.cleanup());

/** Returns a new signed-in user with a Firestore connection that the rules apply to. */
export function createUser() {
  const uid = randomUUID();
  return { uid, firestore: environment.authenticatedContext(uid).firestore() };
}

export function createGuest() {
  return { firestore: environment.unauthenticatedContext().firestore() };
}

export function writeAsServer(documentPath, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), documentPath), fields),
  );
}

export function markAsDeleted(uid) {
  return writeAsServer(`deletedUsers/${uid}`, { completedAt: null });
}

export function seedCatalogDoll(item) {
  return writeAsServer(`catalog/${item.dollId}`, { ...getCatalogDoll(item), createdBy: 'seed' });
}

/** Returns the document that a client writes to add `item`. */
export function buildItemDocument(uid, item) {
  return {
    ...item,
    userId: uid,
    addedAt: Timestamp.fromMillis(item.addedAt),
    updatedAt: serverTimestamp(),
    syncedAt: serverTimestamp(),
    purgedAt: null,
  };
}
