import { applyItemPatch, type Item } from '@vitrine/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EditQueue, QueuedEdit } from './editQueue';
import type { ItemCache } from './itemCache';

export interface ItemViewState {
  /** Includes removed items. */
  itemsById: ReadonlyMap<string, Item>;
  owned: readonly Item[];
  wishlist: readonly Item[];
}

function createViewState(itemsById: ReadonlyMap<string, Item>): ItemViewState {
  const owned: Item[] = [];
  const wishlist: Item[] = [];
  itemsById.forEach((item) => {
    if (item.removedAt === null) (item.status === 'owned' ? owned : wishlist).push(item);
  });
  return { itemsById, owned, wishlist };
}

/** Lists the edits at the start and the end of the queue that only one of its two states holds. */
function listChangedEdits(previous: readonly QueuedEdit[], next: readonly QueuedEdit[]) {
  const firstSequence = next[0]?.sequence ?? Infinity;
  const lastSequence = previous.at(-1)?.sequence ?? -Infinity;
  return [
    ...previous.filter((edit) => edit.sequence < firstSequence),
    ...next.filter((edit) => edit.sequence > lastSequence),
  ];
}

/**
 * Creates the items as the user sees them: the cached items with the pending edits applied. An item
 * keeps its identity until it changes, which memoized rows and cached sort keys rely on.
 */
export function createItemView(cache: ItemCache, queue: EditQueue): StoreApi<ItemViewState> {
  const store = createStore(() => createViewState(new Map(cache.itemsById)));

  function refreshItems(dollIds: string[]): void {
    if (dollIds.length === 0) return;
    const itemsById = new Map(store.getState().itemsById);
    for (const dollId of dollIds) {
      const cachedItem = cache.itemsById.get(dollId);
      if (cachedItem) itemsById.set(dollId, cachedItem);
    }

    const refreshedIds = new Set(dollIds);
    for (const { dollId, patch } of queue.store.getState().pendingEdits) {
      const item = refreshedIds.has(dollId) && itemsById.get(dollId);
      if (item) itemsById.set(dollId, applyItemPatch(item, patch));
    }
    store.setState(createViewState(itemsById));
  }

  refreshItems(queue.store.getState().pendingEdits.map((edit) => edit.dollId));
  cache.onChange(refreshItems);
  queue.store.subscribe((next, previous) => {
    const changedEdits = listChangedEdits(previous.pendingEdits, next.pendingEdits);
    refreshItems(changedEdits.map((edit) => edit.dollId));
  });
  return store;
}
