import type { Filter } from './filter';
import { DEFAULT_SORT, type Sort } from './sort';

/** What a list shows. An item must match the search text and every filter. */
export interface ItemQuery {
  searchText: string;
  filters: readonly Filter[];
  sort: Sort;
}

export const DEFAULT_ITEM_QUERY: ItemQuery = { searchText: '', filters: [], sort: DEFAULT_SORT };
