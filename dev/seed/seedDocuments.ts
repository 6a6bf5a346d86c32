import {
  createDefaultProfile,
  createMatchKey,
  createSearchPrefixes,
  createTitleSortKey,
  getCatalogDoll,
  type CatalogDoll,
  type Item,
  type Product,
  type Profile,
} from '@vitrine/domain';
import { chunk } from 'es-toolkit';
import {
  doc,
  getDoc,
  serverTimestamp,
  Timestamp,
  writeBatch,
  type DocumentData,
} from 'firebase/firestore/lite';
import { withAdminFirestore } from './adminFirestore';

const MAX_BATCH_SIZE = 500;

type DocumentEntry = [path: string, fields: DocumentData];

/** Writes documents directly, bypassing the security rules and the callable functions. */
export function writeDocuments(entries: DocumentEntry[]): Promise<void> {
  return withAdminFirestore(async (firestore) => {
    for (const batchEntries of chunk(entries, MAX_BATCH_SIZE)) {
      const batch = writeBatch(firestore);
      for (const [path, fields] of batchEntries) batch.set(doc(firestore, path), fields);
      await batch.commit();
    }
  });
}

/** Returns the stored fields of the document at `path`, or undefined when it does not exist. */
export function readDocument(path: string): Promise<DocumentData | undefined> {
  return withAdminFirestore(async (firestore) => (await getDoc(doc(firestore, path))).data());
}

export function seedCatalogDolls(dolls: CatalogDoll[], createdBy = 'seed'): Promise<void> {
  return writeDocuments(
    dolls.map(({ id, ...doll }) => [
      `catalog/${id}`,
      {
        ...doll,
        sortTitle: createTitleSortKey(doll.title, true),
        searchPrefixes: createSearchPrefixes(doll),
        matchKey: createMatchKey(doll),
        createdBy,
        updatedAt: serverTimestamp(),
      },
    ]),
  );
}

/** Writes `items` to an account, and by default their dolls to the catalog. */
export async function seedItems(
  uid: string,
  items: Item[],
  { includeCatalog = true } = {},
): Promise<void> {
  if (includeCatalog) await seedCatalogDolls(items.map(getCatalogDoll));
  await writeDocuments(
    items.map((item) => [
      `users/${uid}/items/${item.dollId}`,
      {
        ...item,
        userId: uid,
        addedAt: Timestamp.fromMillis(item.addedAt),
        removedAt: item.removedAt === null ? null : Timestamp.fromMillis(item.removedAt),
        updatedAt: Timestamp.fromMillis(item.updatedAt),
        syncedAt: serverTimestamp(),
        purgedAt: null,
      },
    ]),
  );
}

export function seedEntitlements(uid: string, products: readonly Product[]): Promise<void> {
  return writeDocuments(
    products.map((product) => [
      `users/${uid}/entitlements/${product}`,
      {
        userId: uid,
        product,
        purchasedAt: serverTimestamp(),
        storeTransactionId: `seed-${uid}-${product}`,
      },
    ]),
  );
}

export function seedProfile(
  { uid, displayName }: { uid: string; displayName: string },
  overrides: Partial<Profile>,
): Promise<void> {
  const profile = { ...createDefaultProfile('USD'), ...overrides };
  return writeDocuments([
    [`users/${uid}`, { ...profile, displayName, createdAt: serverTimestamp() }],
  ]);
}
