import { once, takeWhile } from 'es-toolkit';
import { FIELDS } from '../fields';
import type { Item } from '../items/item';
import { forEachInSlices } from '../timeSlicing';
import { tokenizeText } from '../values/text';
import { normalizeText, type TextNormalizer } from './filterPredicate';
import type { IndexEntry } from './indexEntry';

const TEXT_VALUE_GETTERS = FIELDS.filter(({ kind }) => kind === 'text' || kind === 'longText').map(
  (field) => field.getValue,
);

/** Items and a parallel array of their search keys, which is built when a scan first needs it. */
interface Candidates {
  items: readonly Item[];
  getSearchKeys: () => readonly string[];
}

/** Returns the substrings that an item's search key must hold. */
function createSearchTerms(searchText: string): string[] {
  const words = tokenizeText(searchText);
  if (words.length > 0) return words;
  // Text without letters or digits, such as "#" or an emoji, is searched as typed.
  const symbols = normalizeText(searchText);
  return symbols === '' ? [] : [symbols];
}

function selectMatches({ items, getSearchKeys }: Candidates, term: string): Candidates {
  const searchKeys = getSearchKeys();
  return {
    items: items.filter((_item, index) => searchKeys[index]?.includes(term)),
    getSearchKeys: once(() => searchKeys.filter((searchKey) => searchKey.includes(term))),
  };
}

/** Searches entries. A keystroke changes only the last term, so earlier terms are reused. */
export class EntrySearcher {
  private entries: readonly IndexEntry[] = [];
  private allCandidates: Candidates = { items: [], getSearchKeys: () => [] };
  /** What was left after each term of the previous search. */
  private steps: { term: string; matches: Candidates }[] = [];

  constructor(private readonly normalize: TextNormalizer) {}

  /** Returns the items of the matching entries, in the order of `entries`. */
  searchEntries(entries: readonly IndexEntry[], searchText: string): readonly Item[] {
    if (entries !== this.entries) {
      this.entries = entries;
      this.allCandidates = {
        items: entries.map((entry) => entry.item),
        getSearchKeys: once(() =>
          entries.map((entry) => (entry.searchKey ??= this.createSearchKey(entry.item))),
        ),
      };
      this.steps = [];
    }

    const terms = createSearchTerms(searchText);
    this.steps = takeWhile(this.steps, (step, index) => step.term === terms[index]);
    let matches = this.steps.at(-1)?.matches ?? this.allCandidates;
    for (const term of terms.slice(this.steps.length)) {
      matches = selectMatches(matches, term);
      this.steps.push({ term, matches });
    }
    return matches.items;
  }

  /** Builds the missing search keys of `entries` in time slices. */
  prepareEntries(entries: readonly IndexEntry[]): Promise<void> {
    return forEachInSlices(
      entries.filter((entry) => entry.searchKey === null),
      (entry) => (entry.searchKey ??= this.createSearchKey(entry.item)),
    );
  }

  private createSearchKey(item: Item): string {
    const { year, stockNumber } = item.catalogDoll;
    const parts: (string | number | null)[] = [year];
    for (const getValue of TEXT_VALUE_GETTERS) {
      const value = getValue(item);
      if (typeof value === 'string') parts.push(this.normalize(value));
    }
    // "AV-5987" is also typed as "AV5987".
    if (stockNumber !== null) parts.push(this.normalize(stockNumber).replace(/[-./ ]/g, ''));
    return parts.join('\n');
  }
}
