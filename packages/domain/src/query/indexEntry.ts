import type { Item } from '../items/item';

export type SortKey = string | number;

/** An item with its cached keys. Hot loops read these properties instead of calling accessors. */
export interface IndexEntry {
  readonly item: Item;
  /** The first tie-breaker; an empty year is greater than every other. */
  readonly yearKey: number;
  /** The key of the current sort field; null when that field is empty. */
  sortKey: SortKey | null;
  /** Null until a search, or its preparation, needs it. */
  searchKey: string | null;
}

const EMPTY_YEAR_KEY = 1_000_000;

export function createIndexEntry(item: Item): IndexEntry {
  return { item, yearKey: item.catalogDoll.year ?? EMPTY_YEAR_KEY, sortKey: null, searchKey: null };
}
