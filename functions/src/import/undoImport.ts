import {
  EMPTY_PERSONAL_FIELDS,
  UNDO_BATCH_SIZE,
  undoImportRequestSchema,
  type UndoImportResponse,
} from '@vitrine/domain';
import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { runUserTransaction } from '../common/authentication';
import { parseRequest } from '../common/errors';
import { getItemsCollection } from '../common/references';

/** Removes one batch of the items that an import added and that have not been edited since. */
export async function undoImport(
  firestore: Firestore,
  userId: string,
  data: unknown,
): Promise<UndoImportResponse> {
  const { importedAt } = parseRequest(undoImportRequestSchema, data);
  const uneditedItemsQuery = getItemsCollection(firestore, userId)
    .where('updatedAt', '==', Timestamp.fromMillis(importedAt))
    .select()
    .limit(UNDO_BATCH_SIZE);

  return runUserTransaction(firestore, userId, async (transaction) => {
    const { docs } = await transaction.get(uneditedItemsQuery);
    for (const item of docs) {
      transaction.update(item.ref, {
        // Otherwise the values of a wrongly mapped column would return with the next import.
        ...EMPTY_PERSONAL_FIELDS,
        removedAt: FieldValue.serverTimestamp(),
        updatedAt: FieldValue.serverTimestamp(),
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
    return { removedCount: docs.length, hasMore: docs.length === UNDO_BATCH_SIZE };
  });
}
