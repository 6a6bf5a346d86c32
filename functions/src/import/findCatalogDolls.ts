import { CATALOG_FIELD_NAMES, type CatalogDoll, type DollLookup } from '@vitrine/domain';
import { chunk, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDollDocument } from '../common/documents';
import { getDollReference } from '../common/references';

const MAX_IN_FILTER_VALUE_COUNT = 30;
/** Leaves out `searchPrefixes`, the largest part of a document. */
export const DOLL_FIELD_MASK = [...CATALOG_FIELD_NAMES, 'version'];

async function readDollsById(firestore: Firestore, dollIds: string[]) {
  const references = uniq(dollIds).map((dollId) => getDollReference(firestore, dollId));
  const snapshots =
    references.length > 0
      ? await firestore.getAll(...references, { fieldMask: DOLL_FIELD_MASK })
      : [];
  return new Map(
    snapshots.filter(({ exists }) => exists).map((doll) => [doll.id, parseDollDocument(doll)]),
  );
}

async function readDollsByKey(firestore: Firestore, keyFieldName: string, matchKeys: string[]) {
  const catalog = firestore.collection('catalog').select(...DOLL_FIELD_MASK, keyFieldName);
  const pages = await Promise.all(
    chunk(uniq(matchKeys), MAX_IN_FILTER_VALUE_COUNT).map((keys) =>
      catalog.where(keyFieldName, 'in', keys).get(),
    ),
  );
  // Results are ordered by ID, so every import picks the same one of several dolls with a key.
  const snapshots = pages.flatMap((page) => page.docs);
  return new Map(
    snapshots.map((doll) => [String(doll.get(keyFieldName)), parseDollDocument(doll)]),
  );
}

/**
 * Returns the catalog doll of each lookup: by its ID, else by the key that a doll was created
 * with, else by the key that a doll has after its corrections.
 */
export async function findCatalogDolls(
  firestore: Firestore,
  lookups: DollLookup[],
): Promise<(CatalogDoll | null)[]> {
  const dollIds = lookups.flatMap(({ dollId }) => dollId ?? []);
  const dollsById = await readDollsById(firestore, dollIds);
  const matchKeys = lookups
    .filter(({ dollId }) => !dollsById.has(dollId ?? ''))
    .map(({ matchKey }) => matchKey);
  const [dollsByOriginalKey, dollsByCurrentKey] = await Promise.all([
    readDollsByKey(firestore, 'matchKey', matchKeys),
    readDollsByKey(firestore, 'currentMatchKey', matchKeys),
  ]);
  return lookups.map(
    ({ dollId, matchKey }) =>
      dollsById.get(dollId ?? '') ??
      dollsByOriginalKey.get(matchKey) ??
      dollsByCurrentKey.get(matchKey) ??
      null,
  );
}
