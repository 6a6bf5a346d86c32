import type { IndexEntry, SortKey } from './indexEntry';
import type { SortDirection } from './sort';

export type EntryComparator = (first: IndexEntry, second: IndexEntry) => number;

/** Orders by year, then ID. IDs are unique, so the order is total. */
export function compareTieBreakers(first: IndexEntry, second: IndexEntry): number {
  if (first.yearKey !== second.yearKey) return first.yearKey - second.yearKey;
  if (first.item.dollId === second.item.dollId) return 0;
  return first.item.dollId < second.item.dollId ? -1 : 1;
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

/**
 * Equals a stable sort under `createKeyComparator`, but sorts only the distinct keys, and text keys
 * without a JavaScript comparator.
 */
export function sortEntriesByKey(
  entries: readonly IndexEntry[],
  direction: SortDirection,
): IndexEntry[] {
  const entriesByKey = new Map<SortKey | null, IndexEntry[]>();
  for (const entry of entries) {
    const group = entriesByKey.get(entry.sortKey);
    if (group) group.push(entry);
    else entriesByKey.set(entry.sortKey, [entry]);
  }

  const keys = Array.from(entriesByKey.keys()).filter((key) => key !== null);
  if (typeof keys[0] === 'string') keys.sort();
  else (keys as number[]).sort((first, second) => first - second);
  if (direction === 'descending') keys.reverse();

  const sortedEntries: IndexEntry[] = [];
  const appendEntry = (entry: IndexEntry) => sortedEntries.push(entry);
  for (const key of keys) entriesByKey.get(key)?.forEach(appendEntry);
  return sortedEntries.concat(entriesByKey.get(null) ?? []);
}

/** Returns the index of the first of `entries` that is not less than `entry`. */
function findLowerBound(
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

/** Both lists are in the order of the list that they change. */
interface EntryChanges {
  /** Entries that compare equal to the ones to remove. */
  removedEntries: readonly IndexEntry[];
  addedEntries: readonly IndexEntry[];
}

/** Returns ordered `entries` with `changes` applied, using one binary search per change. */
export function applyEntryChanges(
  entries: readonly IndexEntry[],
  { removedEntries, addedEntries }: EntryChanges,
  compare: EntryComparator,
): IndexEntry[] {
  const removedIndexes = removedEntries.map((entry) => findLowerBound(entries, entry, compare));
  const changedEntries: IndexEntry[] = [];
  let index = 0;
  let removedCount = 0;

  function copyEntriesBefore(endIndex: number): void {
    for (; index < endIndex; index += 1) {
      if (index === removedIndexes[removedCount]) removedCount += 1;
      else changedEntries.push(entries[index] as IndexEntry);
    }
  }

  for (const addedEntry of addedEntries) {
    copyEntriesBefore(findLowerBound(entries, addedEntry, compare));
    changedEntries.push(addedEntry);
  }
  copyEntriesBefore(entries.length);
  return changedEntries;
}
