import {
  CATALOG_FIELD_NAMES,
  catalogFieldsSchema,
  catalogRevisionSchema,
  createCreateDollRequestSchema,
  createItem,
  EMPTY_CATALOG_FIELDS,
  type CatalogDoll,
  type CatalogFields,
  type SaveDollResponse,
} from '@vitrine/domain';
import { mapValues, pick } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { runUserTransaction } from '../common/authentication';
import { createItemDocument, parseDollDocument } from '../common/documents';
import { createRequestError, parseRequest } from '../common/errors';
import { consumeRateLimit } from '../common/rateLimit';
import { getDollReference, getItemReference, getRevisionsCollection } from '../common/references';
import { assertPhotoIsAttachable, markPhotoAsUsed } from './catalogPhoto';
import { getLatestCurrentYear } from './currentYear';
import { saveDollEdit } from './saveDollEdit';
import { writeNewDoll } from './writeNewDoll';

/** Returns the fields as `userId` last submitted them, ignoring other collectors' edits. */
async function readSubmittedFields(
  firestore: Firestore,
  transaction: Transaction,
  dollId: string,
  userId: string,
): Promise<CatalogFields> {
  const { docs } = await transaction.get(
    getRevisionsCollection(firestore, dollId).orderBy('version'),
  );
  const submittedValues = docs
    .filter((revision) => revision.get('userId') === userId)
    .map((revision) =>
      catalogRevisionSchema.shape.changedFields.parse(revision.get('changedFields')),
    )
    .map((changedFields) => mapValues(changedFields, (change) => change?.new));
  return catalogFieldsSchema.parse(Object.assign({}, EMPTY_CATALOG_FIELDS, ...submittedValues));
}

/** Handles a retry after a lost response: fields changed since that attempt become an edit. */
async function saveRetriedCreation(
  firestore: Firestore,
  transaction: Transaction,
  {
    userId,
    storedDoll,
    fields,
  }: { userId: string; storedDoll: CatalogDoll; fields: CatalogFields },
): Promise<SaveDollResponse> {
  const submittedFields = await readSubmittedFields(firestore, transaction, storedDoll.id, userId);
  const changedNames = CATALOG_FIELD_NAMES.filter(
    (name) => fields[name] !== submittedFields[name] && fields[name] !== storedDoll[name],
  );
  if (changedNames.length === 0) return { kind: 'saved', doll: storedDoll };
  if (changedNames.some((name) => storedDoll[name] !== submittedFields[name])) {
    return { kind: 'versionConflict', latestDoll: storedDoll };
  }
  const edit = { userId, storedDoll, fields: pick(fields, changedNames) };
  return { kind: 'saved', doll: await saveDollEdit(firestore, transaction, edit) };
}

export async function createDoll(
  firestore: Firestore,
  userId: string,
  data: unknown,
): Promise<SaveDollResponse> {
  const requestSchema = createCreateDollRequestSchema(getLatestCurrentYear());
  const { dollId, fields, status } = parseRequest(requestSchema, data);

  return runUserTransaction(firestore, userId, async (transaction) => {
    const snapshot = await transaction.get(getDollReference(firestore, dollId));
    if (snapshot.get('createdBy') === userId) {
      const storedDoll = parseDollDocument(snapshot);
      return saveRetriedCreation(firestore, transaction, { userId, storedDoll, fields });
    }
    if (snapshot.exists) {
      throw createRequestError('already-exists', `Another user created doll ${dollId}.`, {
        userMessage: 'This doll is already in the catalog.',
      });
    }

    const doll = { ...fields, id: dollId, version: 1 };
    await assertPhotoIsAttachable(firestore, transaction, doll, userId);
    await consumeRateLimit(firestore, transaction, { userId, action: 'catalogEdit' });

    writeNewDoll(firestore, transaction, doll, userId);
    markPhotoAsUsed(firestore, transaction, doll);
    transaction.set(
      getItemReference(firestore, userId, dollId),
      createItemDocument(createItem(doll, status, Date.now()), userId),
    );
    return { kind: 'saved', doll };
  });
}
