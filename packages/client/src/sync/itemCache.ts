import type { Item } from '@vitrine/domain';
import { debounce } from 'es-toolkit';
import type { AccountStorage } from '../storage/accountStorage';
import { createSnapshotFiles } from '../storage/snapshotFiles';

const SAVE_DELAY_MS = 500;

export type ItemCache = Awaited<ReturnType<typeof openItemCache>>;

/** The server's items as last seen, with the sync cursor. Saved to disk shortly after a change. */
export async function openItemCache(storage: AccountStorage, createRandomId: () => string) {
  const files = createSnapshotFiles(storage, createRandomId);
  const snapshot = await files.readSnapshot();
  const itemsById = new Map<string, Item>();
  for (const item of snapshot?.items ?? []) itemsById.set(item.dollId, item);

  const listeners: ((dollIds: string[]) => void)[] = [];
  let cursor = snapshot?.cursor ?? 0;
  let isComplete = snapshot !== null;
  let lastSave = Promise.resolve();
  const scheduleSave = debounce(saveSnapshot, SAVE_DELAY_MS);

  function saveSnapshot(): Promise<void> {
    scheduleSave.cancel();
    if (!isComplete) return lastSave;
    lastSave = lastSave
      .then(() => files.writeSnapshot({ cursor, items: [...itemsById.values()] }))
      // The previous snapshot stays valid with its own cursor, and the next change saves again.
      .catch(() => undefined);
    return lastSave;
  }

  function storeItems(items: Item[]): void {
    if (items.length === 0) return;
    for (const item of items) itemsById.set(item.dollId, item);
    const dollIds = items.map((item) => item.dollId);
    for (const listener of listeners) listener(dollIds);
    scheduleSave();
  }

  function getSyncedAt(dollId: string): number {
    return itemsById.get(dollId)?.syncedAt ?? -1;
  }

  return {
    itemsById: itemsById as ReadonlyMap<string, Item>,
    getCursor: () => cursor,
    /** False until the whole collection has been loaded once on this device. */
    isComplete: () => isComplete,
    onChange: (listener: (dollIds: string[]) => void) => void listeners.push(listener),

    /** Stores the items that are newer than the cached ones; responses can arrive out of order. */
    mergeReadItems(items: Item[]): void {
      storeItems(items.filter((item) => item.syncedAt > getSyncedAt(item.dollId)));
    },

    /** Stores this device's own writes, which still carry the `syncedAt` of the version they read. */
    mergeWrittenItems(items: Item[]): void {
      storeItems(items.filter((item) => item.syncedAt >= getSyncedAt(item.dollId)));
    },

    advanceCursor(serverTime: number): void {
      cursor = Math.max(cursor, serverTime);
    },

    markComplete(): void {
      isComplete = true;
      scheduleSave();
    },

    saveSnapshot,
  };
}
