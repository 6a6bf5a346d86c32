import type { Condition, ItemStatus } from '../../items/item';
import { tokenizeText } from '../../values/text';

function createKeyword(text: string): string {
  return tokenizeText(text).join('') || text;
}

function createKeywordMap<Value extends string>(names: Record<Value, string>): Map<string, Value> {
  return new Map(
    (Object.entries(names) as [Value, string][]).flatMap(([value, list]) =>
      list.split(', ').map((name) => [createKeyword(name), value] as const),
    ),
  );
}

// Grades between these, such as "Near mint" and "Excellent", are not rounded to a neighbour.
const CONDITIONS_BY_KEYWORD = createKeywordMap<Condition>({
  mint_in_box:
    'mint in box, new in box, never removed from box, mint in package, mint on card, NRFB, NRFP, MIB, MIP, MISB, MOC, NIB, BNIB, NIP',
  mint: 'mint, mint condition',
  good: 'good, good condition',
  fair: 'fair, fair condition',
  poor: 'poor, poor condition',
});

const STATUSES_BY_KEYWORD = createKeywordMap<ItemStatus>({
  owned: 'owned, own, have, have it, got it, collection, in collection',
  wishlist: 'wishlist, wish, on wishlist, want, wanted, ISO, need, looking for, not owned',
});

const ANSWERS_BY_KEYWORD = createKeywordMap({
  yes: 'yes, y, true, x, 1, ✓, ✔, ✅',
  no: 'no, n, false, 0',
});

export function parseCellCondition(text: string): Condition | null {
  return CONDITIONS_BY_KEYWORD.get(createKeyword(text)) ?? null;
}

/** Reads "Wishlist", or a yes or no under a header that names a status, such as "Owned?". */
export function parseCellStatus(text: string, header: string): ItemStatus | null {
  const keyword = createKeyword(text);
  const answer = ANSWERS_BY_KEYWORD.get(keyword);
  if (!answer) return STATUSES_BY_KEYWORD.get(keyword) ?? null;
  const isWishlistColumn = STATUSES_BY_KEYWORD.get(createKeyword(header)) === 'wishlist';
  return (answer === 'yes') === isWishlistColumn ? 'wishlist' : 'owned';
}

/** True for a checklist column, in which only the owned dolls are ticked and the rest are blank. */
export function isOwnedChecklist(texts: readonly string[], header: string): boolean {
  return (
    texts.length > 0 &&
    STATUSES_BY_KEYWORD.get(createKeyword(header)) === 'owned' &&
    texts.every((text) => ANSWERS_BY_KEYWORD.get(createKeyword(text)) === 'yes')
  );
}
