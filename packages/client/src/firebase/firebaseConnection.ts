import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseConnection {
  auth: Auth;
  /** For every read and write: Firestore Lite fails when offline and is far cheaper on the CPU. */
  firestore: liteSdk.Firestore;
  /** For `onSnapshot` only: the full SDK buffers offline writes and reports empty results. */
  listenerFirestore: fullSdk.Firestore;
  functions: Functions;
}

export function createFirebaseConnection(app: FirebaseApp, auth: Auth): FirebaseConnection {
  // Both SDKs log every failed request, Lite with its body, which holds personal details. The
  // client handles these failures itself.
  liteSdk.setLogLevel('silent');
  fullSdk.setLogLevel('silent');
  return {
    auth,
    firestore: liteSdk.getFirestore(app),
    listenerFirestore: fullSdk.getFirestore(app),
    functions: getFunctions(app),
  };
}
