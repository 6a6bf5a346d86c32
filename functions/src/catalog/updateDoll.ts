import {
  CATALOG_FIELD_NAMES,
  createUpdateDollRequestSchema,
  type SaveDollResponse,
} from '@vitrine/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { runUserTransaction } from '../common/authentication';
import { parseDollDocument } from '../common/documents';
import { createRequestError, parseRequest } from '../common/errors';
import { getDollReference } from '../common/references';
import { getLatestCurrentYear } from './currentYear';
import { saveDollEdit } from './saveDollEdit';

export async function updateDoll(
  firestore: Firestore,
  userId: string,
  data: unknown,
): Promise<SaveDollResponse> {
  const requestSchema = createUpdateDollRequestSchema(getLatestCurrentYear());
  const { dollId, expectedVersion, fields } = parseRequest(requestSchema, data);

  return runUserTransaction(firestore, userId, async (transaction) => {
    const snapshot = await transaction.get(getDollReference(firestore, dollId));
    if (!snapshot.exists) {
      throw createRequestError('not-found', `Doll ${dollId} does not exist.`, {
        userMessage: 'This doll is not in the catalog.',
      });
    }
    const storedDoll = parseDollDocument(snapshot);

    // Precedes the version check, so that a retry after a lost response is not a conflict.
    if (CATALOG_FIELD_NAMES.every((name) => storedDoll[name] === fields[name])) {
      return { kind: 'saved', doll: storedDoll };
    }
    if (storedDoll.version !== expectedVersion) {
      return { kind: 'versionConflict', latestDoll: storedDoll };
    }
    const doll = await saveDollEdit(firestore, transaction, { userId, storedDoll, fields });
    return { kind: 'saved', doll };
  });
}
