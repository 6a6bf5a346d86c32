import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { FIELDS_BY_NAME, type FieldDefinition } from '../fields';
import type { Item } from '../items/item';
import { convertToLocalDate } from '../values/calendarDate';
import { foldText } from '../values/text';
import type { Filter, FilterRange } from './filter';

export type ItemPredicate = (item: Item) => boolean;
export type TextNormalizer = (text: string) => string;

/** Returns the form in which text is compared: folded, trimmed and with single spaces. */
export function normalizeText(text: string): string {
  return foldText(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

function convertToTimeRange([startDate, endDate]: FilterRange): FilterRange {
  return [
    startDate === null ? null : startOfDay(convertToLocalDate(String(startDate))).getTime(),
    endDate === null ? null : endOfDay(convertToLocalDate(String(endDate))).getTime(),
  ];
}

function createRangePredicate({ kind, getValue }: FieldDefinition, range: FilterRange) {
  const [start, end] = kind === 'timestamp' ? convertToTimeRange(range) : range;
  return (item: Item) => {
    const value = getValue(item);
    return value !== null && (start === null || value >= start) && (end === null || value <= end);
  };
}

/** Compiles `filter`. `normalize` is `normalizeText` or a memoized version of it. */
export function createFilterPredicate(filter: Filter, normalize: TextNormalizer): ItemPredicate {
  const field = FIELDS_BY_NAME[filter.field];
  const { getValue } = field;
  if (filter.op === 'empty') return (item) => getValue(item) === null;
  if (filter.op === 'between') return createRangePredicate(field, filter.value);
  if (filter.op === 'eq' && field.kind !== 'text') {
    return createRangePredicate(field, [filter.value, filter.value]);
  }

  const expectedText = normalizeText(String(filter.value));
  const isExactMatch = filter.op === 'eq';
  return (item) => {
    const value = getValue(item);
    if (typeof value !== 'string') return false;
    const text = normalize(value);
    return isExactMatch ? text === expectedText : text.includes(expectedText);
  };
}
