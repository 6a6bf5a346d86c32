import { FIELDS } from '../fields';
import type { Item } from '../items/item';
import { tokenizeText } from '../values/text';
import { normalizeText, type TextNormalizer } from './filterPredicate';
import type { IndexEntry } from './indexEntry';

const TEXT_VALUE_GETTERS = FIELDS.filter(({ kind }) => kind === 'text' || kind === 'longText').map(
  (field) => field.getValue,
);

/** Returns the substrings that an item must hold, the longest and so most selective first. */
function createSearchTerms(searchText: string): string[] {
  const words = tokenizeText(searchText);
  if (words.length > 0) return words.sort((first, second) => second.length - first.length);
  // Text without letters or digits, such as "#" or an emoji, is searched as typed.
  const symbols = normalizeText(searchText);
  return symbols === '' ? [] : [symbols];
}

/** Searches entries. A keystroke that extends the search scans only the previous matches. */
export class EntrySearcher {
  private entries: readonly IndexEntry[] = [];
  private terms: readonly string[] = [];
  private matches: readonly IndexEntry[] = [];

  constructor(private readonly normalize: TextNormalizer) {}

  /** Keeps the order of `entries`. Returns the same array while the input is equivalent. */
  searchEntries(entries: readonly IndexEntry[], searchText: string): readonly IndexEntry[] {
    const terms = createSearchTerms(searchText);
    const isNarrowing =
      entries === this.entries &&
      this.terms.every((previousTerm) => terms.some((term) => term.includes(previousTerm)));

    let matches = isNarrowing ? this.matches : entries;
    for (const term of terms) {
      if (isNarrowing && this.terms.includes(term)) continue;
      matches = matches.filter((entry) =>
        (entry.searchKey ??= this.createSearchKey(entry.item)).includes(term),
      );
    }

    this.entries = entries;
    this.terms = terms;
    this.matches = matches;
    return matches;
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
