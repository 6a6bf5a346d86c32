import {
  catalogDollSchema,
  createItem,
  createRestoreEdit,
  evaluateItemPatch,
  type Item,
  type ItemEdit,
  type ItemStatus,
} from '@vitrine/domain';
import {
  doc,
  runTransaction,
  type CollectionReference,
  type Transaction,
} from 'firebase/firestore/lite';
import type { AddItemOutcome, EditOutcome } from '../sync/remoteAccount';
import { createItemUpdate, parseItemDocument } from './itemDocument';

// The SDK also retries network failures, so its default of 5 attempts delays "You're offline".
const TRANSACTION_OPTIONS = { maxAttempts: 3 };

/** Runs `execute` in a transaction that starts no commit once `signal` is aborted. */
function runAbortableTransaction<Result>(
  items: CollectionReference,
  signal: AbortSignal,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(
    items.firestore,
    async (transaction) => {
      const result = await execute(transaction);
      // A timed-out transaction that resumes later could overwrite a newer edit.
      if (signal.aborted) throw new Error('Transaction aborted before its commit');
      return result;
    },
    TRANSACTION_OPTIONS,
  );
}

function writeEdit(
  transaction: Transaction,
  items: CollectionReference,
  item: Item,
  edit: ItemEdit,
): EditOutcome {
  const evaluation = evaluateItemPatch(item, edit.patch);
  if (evaluation.kind === 'conflict') return { kind: 'conflict', edit, item };
  if (evaluation.kind === 'alreadyApplied') return { kind: 'saved', edit, item };

  transaction.update(doc(items, edit.dollId), createItemUpdate(evaluation.values));
  return { kind: 'saved', edit, item: { ...item, ...evaluation.values } };
}

export function applyItemEdits(
  items: CollectionReference,
  edits: ItemEdit[],
  signal: AbortSignal,
): Promise<EditOutcome[]> {
  return runAbortableTransaction(items, signal, async (transaction) => {
    const reads = await Promise.all(
      edits.map(async (edit) => {
        const snapshot = await transaction.get(doc(items, edit.dollId));
        return { edit, item: parseItemDocument(snapshot.data() ?? {}) };
      }),
    );
    return reads.map(({ edit, item }) => writeEdit(transaction, items, item, edit));
  });
}

export function addCatalogItem(
  items: CollectionReference,
  { userId, dollId, status }: { userId: string; dollId: string; status: ItemStatus },
  signal: AbortSignal,
): Promise<AddItemOutcome> {
  // The SDK runs the callback again after a lost acknowledgement, and it then finds its own write.
  let hasAttemptedWrite = false;
  return runAbortableTransaction<AddItemOutcome>(items, signal, async (transaction) => {
    const [itemSnapshot, dollSnapshot] = await Promise.all([
      transaction.get(doc(items, dollId)),
      transaction.get(doc(items.firestore, 'catalog', dollId)),
    ]);

    const storedItem = itemSnapshot.exists() ? parseItemDocument(itemSnapshot.data()) : null;
    if (storedItem?.removedAt === null) {
      const isOwnWrite = hasAttemptedWrite && storedItem.status === status;
      return { kind: isOwnWrite ? 'added' : 'duplicate', item: storedItem };
    }

    hasAttemptedWrite = true;
    if (storedItem) {
      const restoreEdit = createRestoreEdit(storedItem, status, Date.now());
      return { kind: 'added', item: writeEdit(transaction, items, storedItem, restoreEdit).item };
    }
    const doll = catalogDollSchema.parse({ ...dollSnapshot.data(), id: dollId });
    const item = createItem(doll, status, Date.now());
    transaction.set(itemSnapshot.ref, { ...createItemUpdate(item), userId });
    return { kind: 'added', item };
  });
}
