import { isEqual } from 'es-toolkit';
import type { Item } from '../items/item';
import { EntrySearcher } from './entrySearcher';
import { EntrySorter } from './entrySorter';
import type { Filter } from './filter';
import { createFilterPredicate, normalizeText } from './filterPredicate';
import type { IndexEntry } from './indexEntry';
import type { ItemQuery } from './itemQuery';
import { memoizeText } from './memoizeText';

/**
 * Answers queries on one list of immutable items. Results depend on the arguments alone; the
 * instance is a cache. The stages are sort, filter and search, in that order, and each runs only
 * when its input has changed, so a keystroke neither sorts nor filters.
 */
export class ItemIndex {
  /** `normalizeText` with this index's cache. */
  readonly normalize = memoizeText(normalizeText);
  private readonly sorter = new EntrySorter();
  private readonly searcher = new EntrySearcher(this.normalize);
  private lastFiltering = {
    input: [] as readonly IndexEntry[],
    filters: [] as readonly Filter[],
    output: [] as readonly IndexEntry[],
  };

  /** Returns the items that match `query`, in its order. */
  selectItems(items: readonly Item[], query: ItemQuery, ignoreArticles: boolean): readonly Item[] {
    const sortedEntries = this.sorter.sortItems(items, query.sort, ignoreArticles);
    const filteredEntries = this.filterEntries(sortedEntries, query.filters);
    return this.searcher.searchEntries(filteredEntries, query.searchText);
  }

  /** Does the one-time work of a search of the last `items` ahead, without blocking the thread. */
  prepareSearch(): Promise<void> {
    return this.searcher.prepareEntries(this.lastFiltering.input);
  }

  private filterEntries(input: readonly IndexEntry[], filters: readonly Filter[]) {
    const { lastFiltering } = this;
    if (input === lastFiltering.input && isEqual(filters, lastFiltering.filters)) {
      return lastFiltering.output;
    }

    let output = input;
    for (const filter of filters) {
      const isMatch = createFilterPredicate(filter, this.normalize);
      output = output.filter((entry) => isMatch(entry.item));
    }
    this.lastFiltering = { input, filters, output };
    return output;
  }
}
