import {
  catalogFieldsSchema,
  createImportDollsRequestSchema,
  createItem,
  createMatchKey,
  editableFieldsSchema,
  personalFieldsSchema,
  RANDOM_ID_BYTE_COUNT,
  type CatalogDoll,
  type ImportDollsResponse,
  type ImportedDoll,
  type Item,
} from '@vitrine/domain';
import { isNotNil, pickBy, uniqBy } from 'es-toolkit';
import {
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { getLatestCurrentYear } from '../catalog/currentYear';
import { writeNewDoll } from '../catalog/writeNewDoll';
import { runUserTransaction } from '../common/authentication';
import { createItemDocument, parseDollDocument } from '../common/documents';
import { parseRequest } from '../common/errors';
import { consumeRateLimit } from '../common/rateLimit';
import { getDollReference, getItemReference } from '../common/references';
import { DOLL_FIELD_MASK } from './findCatalogDolls';

const restorableFieldsSchema = editableFieldsSchema.omit({ addedAt: true, removedAt: true });

interface ResolvedDoll {
  dollId: string;
  row: ImportedDoll;
}

/** Simultaneous imports of one new doll derive one ID, so only one of them can create it. */
function deriveDollId(matchKey: string): string {
  const digest = createHash('sha256').update(matchKey).digest();
  return digest.subarray(0, RANDOM_ID_BYTE_COUNT).toString('hex');
}

/** A removed item comes back with its photos, and with its details where the row has none. */
function createImportedItem(
  row: ImportedDoll,
  doll: CatalogDoll,
  removedItem: DocumentSnapshot | undefined,
  importedAt: number,
): Item {
  return {
    ...createItem(doll, row.status, row.addedAt ?? importedAt),
    ...restorableFieldsSchema.optional().parse(removedItem?.data()),
    ...pickBy(personalFieldsSchema.parse(row), isNotNil),
    status: row.status,
  };
}

/** Returns the IDs of the items that belong to this import, an earlier attempt's included. */
async function addItems(
  firestore: Firestore,
  transaction: Transaction,
  { userId, dolls, importedAt }: { userId: string; dolls: ResolvedDoll[]; importedAt: number },
): Promise<Set<string>> {
  const updatedAt = Timestamp.fromMillis(importedAt);
  const [storedItems, storedDolls] = await Promise.all([
    transaction.getAll(...dolls.map(({ dollId }) => getItemReference(firestore, userId, dollId))),
    transaction.getAll(...dolls.map(({ dollId }) => getDollReference(firestore, dollId)), {
      fieldMask: DOLL_FIELD_MASK,
    }),
  ]);
  const additions = dolls
    .map((doll, index) => ({ ...doll, item: storedItems[index], storedDoll: storedDolls[index] }))
    .filter(({ item }) => !item?.exists || item.get('removedAt') !== null);
  await consumeRateLimit(firestore, transaction, {
    userId,
    action: 'importedDoll',
    count: additions.length,
  });

  for (const { dollId, row, item, storedDoll } of additions) {
    const doll = storedDoll?.exists
      ? parseDollDocument(storedDoll)
      : { ...catalogFieldsSchema.parse({ ...row, imageKey: null }), id: dollId, version: 1 };
    if (!storedDoll?.exists) writeNewDoll(firestore, transaction, doll, userId);
    transaction.set(getItemReference(firestore, userId, dollId), {
      ...createItemDocument(createImportedItem(row, doll, item, importedAt), userId),
      updatedAt,
    });
  }

  const retriedItems = storedItems.filter((item) => item.get('updatedAt')?.isEqual(updatedAt));
  return new Set([...additions.map(({ dollId }) => dollId), ...retriedItems.map(({ id }) => id)]);
}

/**
 * Adds one batch of an import. A row carries the ID that `matchImportedDolls` found, or none for a
 * new doll. No existing catalog doll and no current item is changed.
 */
export async function importDolls(
  firestore: Firestore,
  userId: string,
  data: unknown,
): Promise<ImportDollsResponse> {
  const requestSchema = createImportDollsRequestSchema(getLatestCurrentYear());
  const { importedAt, dolls: rows } = parseRequest(requestSchema, data);
  const resolvedDolls = rows.map((row) => ({
    row,
    dollId: row.dollId ?? deriveDollId(createMatchKey(row)),
  }));
  const dolls = uniqBy(resolvedDolls, ({ dollId }) => dollId);
  const addedDollIds = await runUserTransaction(firestore, userId, (transaction) =>
    addItems(firestore, transaction, { userId, dolls, importedAt }),
  );
  return {
    addedFlags: resolvedDolls.map((doll) => dolls.includes(doll) && addedDollIds.has(doll.dollId)),
  };
}
