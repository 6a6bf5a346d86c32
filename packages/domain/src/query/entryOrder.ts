import type { IndexEntry } from './indexEntry';
import type { SortDirection } from './sort';

export type EntryComparator = (first: IndexEntry, second: IndexEntry) => number;

/** Orders by year, then ID. IDs are unique, so the order is total. */
export function compareTieBreakers(first: IndexEntry, second: IndexEntry): number {
  return first.yearKey - second.yearKey || (first.item.dollId < second.item.dollId ? -1 : 1);
}

/** Orders by `sortKey`, with empty keys last in both directions. */
export function createKeyComparator(direction: SortDirection): EntryComparator {
  const sign = direction === 'ascending' ? 1 : -1;
  return (first, second) => {
    const firstKey = first.sortKey;
    const secondKey = second.sortKey;
    if (firstKey === secondKey) return 0;
    if (firstKey === null) return 1;
    if (secondKey === null) return -1;
    return firstKey < secondKey ? -sign : sign;
  };
}

/** Merges two lists that are each ordered under `compare`. */
export function mergeEntries(
  existingEntries: readonly IndexEntry[],
  addedEntries: readonly IndexEntry[],
  compare: EntryComparator,
): IndexEntry[] {
  const mergedEntries: IndexEntry[] = [];
  let addedIndex = 0;
  let addedEntry = addedEntries[0];
  for (const entry of existingEntries) {
    while (addedEntry !== undefined && compare(addedEntry, entry) < 0) {
      mergedEntries.push(addedEntry);
      addedEntry = addedEntries[++addedIndex];
    }
    mergedEntries.push(entry);
  }
  return mergedEntries.concat(addedEntries.slice(addedIndex));
}
