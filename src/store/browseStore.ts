import { createSessionHook, useVisibleItems, type Session } from '@vitrine/client';
import {
  DEFAULT_ITEM_QUERY,
  itemStatusSchema,
  sortSchema,
  type Filter,
  type Item,
  type ItemQuery,
  type ItemStatus,
  type Sort,
} from '@vitrine/domain';
import { createStore, useStore } from 'zustand';

function getSortStorageName(status: ItemStatus): string {
  return `sort/${status}`;
}

/** Holds each list's search, filters and sort. Only the sort outlasts a restart. */
function createBrowseStore({ storage, showNotice }: Session) {
  const store = createStore<Record<ItemStatus, ItemQuery>>(() => ({
    owned: DEFAULT_ITEM_QUERY,
    wishlist: DEFAULT_ITEM_QUERY,
  }));

  function updateQuery(status: ItemStatus, changes: Partial<ItemQuery>): void {
    store.setState((queries) => ({ [status]: { ...queries[status], ...changes } }));
  }

  async function restoreSort(status: ItemStatus): Promise<void> {
    const sort = await storage.readValue(getSortStorageName(status), sortSchema);
    if (sort !== null) updateQuery(status, { sort });
  }

  Promise.all(itemStatusSchema.options.map(restoreSort)).catch(() =>
    showNotice({ tone: 'error', message: 'Your saved sort order couldn’t be loaded.' }),
  );

  const actions = {
    setSearchText: (status: ItemStatus, searchText: string) => updateQuery(status, { searchText }),
    setFilters: (status: ItemStatus, filters: readonly Filter[]) =>
      updateQuery(status, { filters }),
    clearSearchAndFilters: (status: ItemStatus) =>
      updateQuery(status, { searchText: '', filters: [] }),
    /** Replaces the search and the filters, so that the list is exactly what `filter` selects. */
    applyOnlyFilter: (status: ItemStatus, filter: Filter) =>
      updateQuery(status, { searchText: '', filters: [filter] }),

    setSort(status: ItemStatus, sort: Sort): void {
      updateQuery(status, { sort });
      storage.writeValue(getSortStorageName(status), sort).catch(() =>
        showNotice({
          tone: 'error',
          message: 'This sort order couldn’t be saved for next time.',
        }),
      );
    },
  };
  return { store, actions };
}

const useBrowseStore = createSessionHook(createBrowseStore);

export function useBrowseQuery(status: ItemStatus): ItemQuery {
  return useStore(useBrowseStore().store, (queries) => queries[status]);
}

/** Returns functions whose identity is stable for the session. */
export function useBrowseActions() {
  return useBrowseStore().actions;
}

/** Returns the items that the tab of `status` shows. */
export function useBrowsedItems(status: ItemStatus): readonly Item[] {
  return useVisibleItems(status, useBrowseQuery(status));
}
