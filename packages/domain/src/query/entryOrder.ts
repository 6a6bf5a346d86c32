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

function findInsertionIndex(
  entries: readonly IndexEntry[],
  entry: IndexEntry,
  compare: EntryComparator,
): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(entries[middle] as IndexEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges two lists that are each ordered under `compare`, with one binary search per added entry. */
export function mergeEntries(
  existingEntries: readonly IndexEntry[],
  addedEntries: readonly IndexEntry[],
  compare: EntryComparator,
): IndexEntry[] {
  const mergedEntries: IndexEntry[] = [];
  let index = 0;
  for (const addedEntry of addedEntries) {
    const insertionIndex = findInsertionIndex(existingEntries, addedEntry, compare);
    while (index < insertionIndex) mergedEntries.push(existingEntries[index++] as IndexEntry);
    mergedEntries.push(addedEntry);
  }
  return mergedEntries.concat(existingEntries.slice(index));
}
