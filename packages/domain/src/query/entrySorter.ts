import { FIELDS_BY_NAME, type FieldName } from '../fields';
import { CONDITIONS, type Item } from '../items/item';
import { createTextSortKey, createTitleSortKey } from '../values/sortKey';
import { diffItems } from './diffItems';
import {
  applyEntryChanges,
  compareTieBreakers,
  createKeyComparator,
  sortEntriesByKey,
} from './entryOrder';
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

    const { addedItems, removedItems } = diffItems(this.items, items);
    const addedEntries = addedItems.map(createIndexEntry).sort(compareTieBreakers);
    const removedEntries = removedItems.map(createIndexEntry).sort(compareTieBreakers);
    if (items !== this.items) {
      this.entries = applyEntryChanges(
        this.entries,
        { addedEntries, removedEntries },
        compareTieBreakers,
      );
      this.items = items;
    }

    const getSortKey = this.createSortKeyGetter(sort.field, ignoreArticles);
    const compareKeys = createKeyComparator(sort.direction);
    const sortEntries = (entries: IndexEntry[]) => {
      for (const entry of entries) entry.sortKey = getSortKey(entry.item);
      return sortEntriesByKey(entries, sort.direction);
    };

    if (orderId === this.orderId) {
      this.sortedEntries = applyEntryChanges(
        this.sortedEntries,
        { addedEntries: sortEntries(addedEntries), removedEntries: sortEntries(removedEntries) },
        (first, second) => compareKeys(first, second) || compareTieBreakers(first, second),
      );
    } else {
      this.sortedEntries = sortEntries(this.entries);
      this.orderId = orderId;
    }
    return this.sortedEntries;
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
