import { FIELDS_BY_NAME, type FieldName } from '../fields';
import type { Item } from '../items/item';
import { convertToCalendarDate } from '../values/calendarDate';
import type { FilterValue } from './filter';
import { normalizeText, type TextNormalizer } from './filterPredicate';

export interface ValueCount {
  /** An "equals" filter on this value matches exactly `count` items. */
  value: FilterValue;
  /** The normalized value. */
  key: string;
  count: number;
}

function compareValueCounts(first: ValueCount, second: ValueCount): number {
  return second.count - first.count || (first.key < second.key ? -1 : 1);
}

/**
 * Counts the non-empty values of a field, the most frequent first. Spellings that differ only in
 * case, accents or spacing count as one value, under the most frequent spelling.
 */
export function countFieldValues(
  items: readonly Item[],
  fieldName: FieldName,
  normalize: TextNormalizer = normalizeText,
): ValueCount[] {
  const { kind, getValue } = FIELDS_BY_NAME[fieldName];
  const countsBySpelling = new Map<FilterValue, number>();
  for (const item of items) {
    const value = getValue(item);
    if (value !== null) countsBySpelling.set(value, (countsBySpelling.get(value) ?? 0) + 1);
  }

  const groupsByKey = new Map<string, ValueCount & { spellingCount: number }>();
  countsBySpelling.forEach((count, spelling) => {
    const value = kind === 'timestamp' ? convertToCalendarDate(Number(spelling)) : spelling;
    const key = kind === 'text' ? normalize(String(value)) : String(value);
    const group = groupsByKey.get(key) ?? { value, key, count: 0, spellingCount: 0 };
    groupsByKey.set(key, group);
    group.count += count;
    if (count <= group.spellingCount) return;
    group.value = value;
    group.spellingCount = count;
  });
  return Array.from(groupsByKey.values()).sort(compareValueCounts);
}

/** Returns the first `limit` of `valueCounts` that contain `text`. */
export function findMatchingValues(
  valueCounts: readonly ValueCount[],
  text: string,
  limit: number,
): ValueCount[] {
  const expectedText = normalizeText(text);
  const matches: ValueCount[] = [];
  for (const valueCount of valueCounts) {
    if (matches.length === limit) break;
    if (valueCount.key.includes(expectedText)) matches.push(valueCount);
  }
  return matches;
}
