import {
  createDefaultProfile,
  evaluateItemPatch,
  type Item,
  type ItemEdit,
  type Product,
} from '@vitrine/domain';
import { sortBy } from 'es-toolkit';
import type { EditOutcome } from '../../../packages/client/src/sync/remoteAccount';
import { createEmitter } from '../fakes/createEmitter';

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** One account on a server, for simulations under fake timers. */
export function createMemoryServer(initialItems: Item[], products: Product[] = ['offline']) {
  const itemsById = new Map(initialItems.map((item) => [item.dollId, { ...item, syncedAt: 1 }]));
  const writtenItems: Item[] = [];
  const writeEmitter = createEmitter<Item>();

  /** A `syncedAt` in the past simulates a write that commits after its timestamp. */
  function writeItem(item: Item, syncedAt = Date.now()): void {
    const previousSyncedAt = itemsById.get(item.dollId)?.syncedAt ?? 0;
    const storedItem = { ...item, syncedAt: Math.max(syncedAt, previousSyncedAt + 1) };
    itemsById.set(item.dollId, storedItem);
    writtenItems.push(storedItem);
    writeEmitter.emit(storedItem);
  }

  function applyEdit(edit: ItemEdit): EditOutcome {
    const item = itemsById.get(edit.dollId);
    if (item === undefined) throw new Error(`No item has dollId ${edit.dollId}`);
    const evaluation = evaluateItemPatch(item, edit.patch);
    if (evaluation.kind === 'conflict') return { kind: 'conflict', edit, item };
    if (evaluation.kind === 'alreadyApplied') return { kind: 'saved', edit, item };
    writeItem({ ...item, ...evaluation.values });
    return { kind: 'saved', edit, item: { ...item, ...evaluation.values } };
  }

  return {
    itemsById,
    writtenItems,
    products,
    profile: createDefaultProfile('USD'),
    writeItem,
    applyEdit,
    subscribeToWrites: writeEmitter.subscribe,
    listItemsAfter: (cursor: number) =>
      sortBy(
        [...itemsById.values()].filter((item) => item.syncedAt > cursor),
        ['syncedAt', 'dollId'],
      ),
  };
}
