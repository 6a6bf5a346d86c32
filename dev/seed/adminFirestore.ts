import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { getPort } from '../ports';
import { PROJECT_ID } from '../projectId';
import { readStackAddress } from '../stack/readStackAddress';

/**
 * Runs `action` with a Firestore connection that bypasses the security rules. It uses the Lite SDK
 * because firebase-admin does not load under the React Native Jest presets.
 */
export async function withAdminFirestore<Result>(
  action: (firestore: Firestore) => Promise<Result>,
): Promise<Result> {
  const address = readStackAddress();
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, address.host, getPort(address, 'firestore'), {
    mockUserToken: 'owner',
  });
  try {
    return await action(firestore);
  } finally {
    await deleteApp(app);
  }
}
