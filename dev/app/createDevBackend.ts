import { createFirebaseConnection } from '@vitrine/client';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { createFakeBilling } from '../../test/helpers/fakes/fakeBilling';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';
import { createDevMediaStore } from '../media/createDevMediaStore';
import { getServiceUrl, parseStackAddress } from '../ports';
import { testIdTokenSource } from './TestLoginChooser';

/** Connects to the stack whose Metro server at `hostAndPort` served this bundle. */
export function createDevBackend(hostAndPort: string, createAuth: (app: FirebaseApp) => Auth) {
  const address = parseStackAddress(hostAndPort);
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
  const auth = createAuth(app);
  connectEmulators(app, auth, address);
  return {
    firebase: createFirebaseConnection(app, auth),
    mediaStore: createDevMediaStore(address, async () => auth.currentUser?.getIdToken()),
    idTokenSource: testIdTokenSource,
    billing: createFakeBilling(),
    websiteUrl: getServiceUrl(address, 'website'),
  };
}
