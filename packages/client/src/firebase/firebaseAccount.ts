import { MAX_SHORT_TEXT_LENGTH, profileSchema } from '@vitrine/domain';
import { FirebaseError } from 'firebase/app';
import type { Auth, User } from 'firebase/auth';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type { ItemPage, RemoteAccount } from '../sync/remoteAccount';
import { listenToAccount, parseProducts } from './accountListeners';
import type { FirebaseConnection } from './firebaseConnection';
import { parseItemDocument } from './itemDocument';
import { addCatalogItem, applyItemEdits } from './itemTransactions';

/** An interrupted load repeats at most one page. */
const ITEM_PAGE_SIZE = 250;

/** Waits for Auth to restore its session, and throws unless `userId` is the signed-in user. */
export async function requireUser(auth: Auth, userId: string): Promise<User> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user?.uid !== userId) throw new Error(`Expected user ${userId}, received ${user?.uid}`);
  return user;
}

/** The issue time of a fresh ID token is a server time that costs no document read. */
async function getTokenIssueTime(auth: Auth, userId: string): Promise<number> {
  const user = await requireUser(auth, userId);
  try {
    const { claims } = await user.getIdTokenResult(true);
    return Number(claims.iat) * 1000;
  } catch (error) {
    // Auth ends the sign-in itself for an expired token, but would retry an invalid one forever.
    const isInvalid = error instanceof FirebaseError && error.code === 'auth/invalid-refresh-token';
    if (isInvalid && auth.currentUser === user) await auth.signOut();
    throw error;
  }
}

// `startAfter` on a snapshot also compares the document ID, so items can share a timestamp.
async function loadPage(items: Query, previous?: QueryDocumentSnapshot): Promise<ItemPage> {
  const { docs } = await getDocs(previous ? query(items, startAfter(previous)) : items);
  const lastDocument = docs[ITEM_PAGE_SIZE - 1];
  return {
    items: docs.map((snapshot) => parseItemDocument(snapshot.data())),
    loadNextPage: lastDocument ? () => loadPage(items, lastDocument) : null,
  };
}

export function createFirebaseAccount(firebase: FirebaseConnection, userId: string): RemoteAccount {
  const { auth, firestore, listenerFirestore } = firebase;
  const profile = doc(firestore, 'users', userId);
  const items = collection(profile, 'items');

  return {
    getServerTime: () => getTokenIssueTime(auth, userId),

    async loadProfile(defaultProfile) {
      const snapshot = await getDoc(profile);
      if (snapshot.exists()) return profileSchema.parse(snapshot.data());

      return runTransaction(firestore, async (transaction) => {
        const latestSnapshot = await transaction.get(profile);
        if (latestSnapshot.exists()) return profileSchema.parse(latestSnapshot.data());
        const displayName = auth.currentUser?.displayName?.slice(0, MAX_SHORT_TEXT_LENGTH) || null;
        transaction.set(profile, { ...defaultProfile, displayName, createdAt: serverTimestamp() });
        return defaultProfile;
      });
    },

    saveProfile: (changes) => updateDoc(profile, changes),

    async loadProducts() {
      return parseProducts((await getDocs(collection(profile, 'entitlements'))).docs);
    },

    loadItemPage(cursor) {
      const isChanged = where('syncedAt', '>', Timestamp.fromMillis(cursor));
      return loadPage(query(items, isChanged, orderBy('syncedAt'), limit(ITEM_PAGE_SIZE)));
    },

    listenForChanges: (cursor, listeners) =>
      listenToAccount(listenerFirestore, userId, cursor, listeners),

    applyEdits: (edits, signal) => applyItemEdits(items, edits, signal),

    addItem: (dollId, status, signal) => addCatalogItem(items, { userId, dollId, status }, signal),
  };
}
