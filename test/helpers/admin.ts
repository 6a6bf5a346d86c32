import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getHostAndPort } from '../../dev/ports';
import { PROJECT_ID } from '../../dev/projectId';
import { readStackAddress } from '../../dev/stack/readStackAddress';

const address = readStackAddress();
process.env.FIRESTORE_EMULATOR_HOST = getHostAndPort(address, 'firestore');
process.env.FIREBASE_AUTH_EMULATOR_HOST = getHostAndPort(address, 'auth');

// The default app, so that function handlers called directly use the emulators too.
const adminApp = initializeApp({ projectId: PROJECT_ID });

export const adminFirestore = getFirestore(adminApp);
export const adminAuth = getAuth(adminApp);

afterAll(async () => {
  await adminFirestore.terminate();
  await deleteApp(adminApp);
});
