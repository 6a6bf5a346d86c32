import { productSchema, profileSchema, type Product } from '@vitrine/domain';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { Unsubscribe } from '../clientOptions';
import type { RemoteListeners } from '../sync/remoteAccount';
import { parseItemDocument } from './itemDocument';

/** The full SDK's cost grows with the square of the result set, so larger changes are paged. */
const MAX_LISTENED_ITEM_COUNT = 50;
// Without metadata changes, a listener does not report that it lost or gained its connection.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Ignores a product that a later release adds. */
export function parseProducts(entitlements: { id: string }[]): Product[] {
  return entitlements.flatMap(({ id }) => productSchema.safeParse(id).data ?? []);
}

export function listenToAccount(
  firestore: Firestore,
  userId: string,
  cursor: number,
  { onProfile, onProducts, onItems, onConnect, onInterrupt }: RemoteListeners,
): Unsubscribe {
  const profile = doc(firestore, 'users', userId);
  const changedItems = query(
    collection(profile, 'items'),
    where('syncedAt', '>', Timestamp.fromMillis(cursor)),
    orderBy('syncedAt'),
    limit(MAX_LISTENED_ITEM_COUNT),
  );
  let hasServerSnapshot = false;

  void enableNetwork(firestore);
  const unsubscribes = [
    onSnapshot(profile, LISTEN_OPTIONS, {
      error: onInterrupt,
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        // Only account deletion removes a profile. The next load finds that the sign-in has ended.
        if (!snapshot.exists()) return onInterrupt();
        onProfile(profileSchema.parse(snapshot.data()));
      },
    }),
    onSnapshot(collection(profile, 'entitlements'), LISTEN_OPTIONS, {
      error: onInterrupt,
      next(snapshot) {
        if (!snapshot.metadata.fromCache) onProducts(parseProducts(snapshot.docs));
      },
    }),
    onSnapshot(changedItems, LISTEN_OPTIONS, {
      error: onInterrupt,
      next(snapshot) {
        onItems(snapshot.docChanges().map((change) => parseItemDocument(change.doc.data())));
        const { fromCache } = snapshot.metadata;
        const hasLostConnection = hasServerSnapshot && fromCache;
        if (hasLostConnection || snapshot.size === MAX_LISTENED_ITEM_COUNT) return onInterrupt();
        if (hasServerSnapshot || fromCache) return;
        hasServerSnapshot = true;
        onConnect();
      },
    }),
  ];

  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    // Closes the stream, so that the next listeners inherit neither a stall nor the SDK's backoff.
    void disableNetwork(firestore);
  };
}
