import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ObjectStore } from '../media/objectStore';

/** Everything that holds users' data. */
export interface Backend {
  auth: Auth;
  firestore: Firestore;
  objectStore: ObjectStore;
}
