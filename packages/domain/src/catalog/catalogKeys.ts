import { tokenizeText } from '../values/text';
import type { CatalogFields } from './catalogDoll';

const MAX_PREFIX_LENGTH = 15;
const MAX_SEARCH_TERM_COUNT = 10;

function listPrefixes(word: string): string[] {
  const characters = Array.from(word).slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the `searchPrefixes` map of a doll: one key per prefix of each searchable word. */
export function createSearchPrefixes(fields: CatalogFields): Record<string, true> {
  const { title, brand, line, year, stockNumber } = fields;
  const words = tokenizeText([title, brand, line, year, stockNumber].join(' '));
  // "AV-5987" is also typed as "AV5987".
  const compactStockNumber = tokenizeText(stockNumber ?? '').join('');
  const prefixes = [...words, compactStockNumber].flatMap(listPrefixes);
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}

/** Returns the `searchPrefixes` keys that a doll must have to match `searchText`. */
export function createCatalogSearchTerms(searchText: string): string[] {
  const terms = tokenizeText(searchText).flatMap((word) => listPrefixes(word).slice(-1));
  return [...new Set(terms)].slice(0, MAX_SEARCH_TERM_COUNT);
}

type IdentityFields = Pick<
  CatalogFields,
  'title' | 'brand' | 'year' | 'line' | 'edition' | 'stockNumber'
>;

/** Returns the identity of a doll, independent of case, accents and punctuation. */
export function createMatchKey(fields: IdentityFields): string {
  const { title, brand, year, line, edition, stockNumber } = fields;
  // A title of symbols alone has no tokens and is compared as typed.
  const normalizedTitle = tokenizeText(title).join(' ') || title;
  const otherParts = [brand, year, line, edition, stockNumber].map((value) =>
    tokenizeText(String(value ?? '')).join(' '),
  );
  return [normalizedTitle, ...otherParts].join('|');
}
