import {
  catalogCopySchema,
  catalogDollSchema,
  createMatchKey,
  createSearchPrefixes,
  createTitleSortKey,
  diffCatalogFields,
  type CatalogDoll,
  type CatalogFields,
  type Item,
} from '@vitrine/domain';
import { FieldValue, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

export function parseDollDocument(snapshot: DocumentSnapshot): CatalogDoll {
  return catalogDollSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Returns the fields of `catalog/{dollId}` that each edit rewrites. */
export function createDollUpdate(doll: CatalogDoll) {
  return {
    ...doll,
    sortTitle: createTitleSortKey(doll.title, true),
    searchPrefixes: createSearchPrefixes(doll),
    currentMatchKey: createMatchKey(doll),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Returns a new `catalog/{dollId}` document. */
export function createDollDocument(doll: CatalogDoll, userId: string) {
  return { ...createDollUpdate(doll), createdBy: userId, matchKey: createMatchKey(doll) };
}

/** Returns the revision that leads from `oldFields` (null for a creation) to `doll`. */
export function createRevisionDocument(
  oldFields: CatalogFields | null,
  doll: CatalogDoll,
  userId: string,
) {
  return {
    id: String(doll.version),
    dollId: doll.id,
    userId,
    version: doll.version,
    changedFields: diffCatalogFields(oldFields, doll),
    createdAt: FieldValue.serverTimestamp(),
  };
}

/** Returns the `users/{userId}/items/{dollId}` document of `item`, with server timestamps. */
export function createItemDocument(item: Item, userId: string) {
  return {
    ...item,
    userId,
    addedAt: Timestamp.fromMillis(item.addedAt),
    removedAt: item.removedAt === null ? null : Timestamp.fromMillis(item.removedAt),
    updatedAt: FieldValue.serverTimestamp(),
    syncedAt: FieldValue.serverTimestamp(),
    purgedAt: null,
  };
}

/** Returns the item update that copies `doll`. `updatedAt` records only the owner's edits. */
export function createCatalogCopyUpdate(doll: CatalogDoll) {
  return { catalogDoll: catalogCopySchema.parse(doll), syncedAt: FieldValue.serverTimestamp() };
}
