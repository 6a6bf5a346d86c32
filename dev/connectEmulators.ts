import type { FirebaseApp, FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import * as fullFirestore from 'firebase/firestore';
import * as liteFirestore from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { getPort, getServiceUrl, type StackAddress } from './ports';
import { PROJECT_ID } from './projectId';

export const EMULATOR_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
  authDomain: 'localhost',
};

/** Points Auth, both Firestore SDKs and Functions at a stack. Call it before their first request. */
export function connectEmulators(app: FirebaseApp, auth: Auth, address: StackAddress): void {
  const { host } = address;
  const firestorePort = getPort(address, 'firestore');
  connectAuthEmulator(auth, getServiceUrl(address, 'auth'), { disableWarnings: true });
  fullFirestore.connectFirestoreEmulator(fullFirestore.getFirestore(app), host, firestorePort);
  liteFirestore.connectFirestoreEmulator(liteFirestore.getFirestore(app), host, firestorePort);
  connectFunctionsEmulator(getFunctions(app), host, getPort(address, 'functions'));
}
