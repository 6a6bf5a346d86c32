import { FIELDS_BY_NAME, type FieldName } from '../fields';
import { CONDITIONS, type Item } from '../items/item';
import { createTextSortKey, createTitleSortKey } from '../values/sortKey';
import { compareTieBreakers, createKeyComparator, mergeEntries } from './entryOrder';
import { createIndexEntry, type IndexEntry, type SortKey } from './indexEntry';
import { memoizeText } from './memoizeText';
import type { Sort } from './sort';

/** Keeps one list sorted. A changed item is merged in; only a changed order sorts again. */
export class EntrySorter {
  private items: readonly Item[] = [];
  /** Ordered by the tie-breakers, so that a stable sort by key alone gives the full order. */
  private entries: IndexEntry[] = [];
  private sortedEntries: IndexEntry[] = [];
  private orderId: string | null = null;
  private readonly getTextKey = memoizeText(createTextSortKey);
  private readonly getTitleKey = memoizeText((title) => createTitleSortKey(title, true));

  /** Returns the same array for as long as `items` and the order are unchanged. */
  sortItems(items: readonly Item[], sort: Sort, ignoreArticles: boolean): readonly IndexEntry[] {
    const orderId = `${sort.field} ${sort.direction} ${ignoreArticles}`;
    if (items === this.items && orderId === this.orderId) return this.sortedEntries;

    const { addedEntries, removedEntries } = this.replaceItems(items);
    const getSortKey = this.createSortKeyGetter(sort.field, ignoreArticles);
    const compareKeys = createKeyComparator(sort.direction);
    const sortEntries = (entries: IndexEntry[]) => {
      for (const entry of entries) entry.sortKey = getSortKey(entry.item);
      return entries.slice().sort(compareKeys);
    };

    if (orderId === this.orderId) {
      this.sortedEntries = mergeEntries(
        this.sortedEntries.filter((entry) => !removedEntries.has(entry)),
        sortEntries(addedEntries),
        (first, second) => compareKeys(first, second) || compareTieBreakers(first, second),
      );
    } else {
      this.sortedEntries = sortEntries(this.entries);
      this.orderId = orderId;
    }
    return this.sortedEntries;
  }

  private replaceItems(items: readonly Item[]) {
    const removedEntries = new Set<IndexEntry>();
    if (items === this.items) return { addedEntries: [], removedEntries };

    const addedItems = new Set(items);
    const keptEntries: IndexEntry[] = [];
    for (const entry of this.entries) {
      if (addedItems.delete(entry.item)) keptEntries.push(entry);
      else removedEntries.add(entry);
    }
    const addedEntries = Array.from(addedItems, createIndexEntry).sort(compareTieBreakers);
    this.entries = mergeEntries(keptEntries, addedEntries, compareTieBreakers);
    this.items = items;
    return { addedEntries, removedEntries };
  }

  private createSortKeyGetter(
    fieldName: FieldName,
    ignoreArticles: boolean,
  ): (item: Item) => SortKey | null {
    const { kind, getValue } = FIELDS_BY_NAME[fieldName];
    if (kind === 'condition') {
      return ({ condition }) => (condition === null ? null : CONDITIONS.indexOf(condition));
    }
    if (kind !== 'text' && kind !== 'longText') return getValue;

    const getKey = fieldName === 'title' && ignoreArticles ? this.getTitleKey : this.getTextKey;
    return (item) => {
      const value = getValue(item);
      return typeof value === 'string' ? getKey(value) : null;
    };
  }
}
