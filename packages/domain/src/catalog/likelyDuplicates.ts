import { difference, sortBy } from 'es-toolkit';
import { tokenizeText } from '../values/text';
import type { CatalogDoll } from './catalogDoll';

const MAX_LIKELY_DUPLICATE_COUNT = 3;
const MIN_TITLE_LENGTH = 3;
const ARTICLES = ['the', 'a', 'an'];

/** The text typed so far for a new doll. */
export interface DollDraft {
  title: string;
  brand: string;
  year: string;
  stockNumber: string;
}

/** Returns the catalog search that finds candidates, or '' while the title is too short. */
export function createDuplicateSearchText({ title, brand }: DollDraft): string {
  const titleText = difference(tokenizeText(title), ARTICLES).join(' ');
  return titleText.length < MIN_TITLE_LENGTH ? '' : `${titleText} ${brand}`.trim();
}

function areDifferent(typedText: string, storedValue: string | number | null): boolean {
  const typed = tokenizeText(typedText).join('');
  const stored = tokenizeText(String(storedValue ?? '')).join('');
  return typed !== '' && !stored.startsWith(typed) && stored !== '';
}

/** Picks the closest `candidates`. Another year or stock number makes a variant, no duplicate. */
export function findLikelyDuplicates(draft: DollDraft, candidates: CatalogDoll[]): CatalogDoll[] {
  const likelyDolls = candidates.filter(
    (doll) =>
      !areDifferent(draft.year, doll.year) && !areDifferent(draft.stockNumber, doll.stockNumber),
  );
  // Every candidate contains the typed words, so the shortest title is the closest.
  return sortBy(likelyDolls, [(doll) => doll.title.length]).slice(0, MAX_LIKELY_DUPLICATE_COUNT);
}
