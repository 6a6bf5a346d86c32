import { FIELDS_BY_NAME, type FieldKind, type FieldName } from '../fields';
import { formatMoneyInput, parseMoney, type DecimalSeparator } from '../values/money';
import {
  FILTER_VALUE_SCHEMAS,
  isRangeReversed,
  listFilterOperators,
  type Filter,
  type FilterOperator,
  type FilterRange,
  type FilterValue,
} from './filter';

/** A filter as it is typed. A date is `YYYY-MM-DD` and a condition is its identifier. */
export interface FilterDraft {
  field: FieldName;
  op: FilterOperator;
  /** The value, or the start of a range. */
  text: string;
  /** The end of a range. */
  endText: string;
}

export type FilterDraftResult =
  | { kind: 'valid'; filter: Filter }
  | { kind: 'blank' }
  | { kind: 'invalid'; input: 'text' | 'endText'; message: string };

export function createBlankFilterDraft(field: FieldName): FilterDraft {
  return { field, op: listFilterOperators(field)[0], text: '', endText: '' };
}

export function convertToFilterDraft(filter: Filter, separator: DecimalSeparator): FilterDraft {
  const isMoney = FIELDS_BY_NAME[filter.field].kind === 'money';
  const values = filter.op === 'empty' ? [] : [filter.value].flat();
  const [text = '', endText = ''] = values.map((value) => {
    if (value === null) return '';
    return isMoney ? formatMoneyInput(Number(value), separator) : String(value);
  });
  return { field: filter.field, op: filter.op, text, endText };
}

function convertInputText(kind: FieldKind, text: string, separator: DecimalSeparator) {
  if (kind === 'money') return parseMoney(text, separator);
  if (kind !== 'year' && kind !== 'integer') return text;
  const digits = text.normalize('NFKC');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

function parseInput(
  kind: FieldKind,
  text: string,
  separator: DecimalSeparator,
): { value: FilterValue | null; message?: string } {
  if (text.trim() === '') return { value: null };
  const result = FILTER_VALUE_SCHEMAS[kind].safeParse(
    convertInputText(kind, text.trim(), separator),
  );
  if (result.success) return { value: result.data };
  if (kind === 'money') {
    return { value: null, message: `Enter an amount like ${formatMoneyInput(2495, separator)}.` };
  }
  return { value: null, message: result.error.issues[0]?.message };
}

function getReversedRangeMessage(kind: FieldKind): string {
  if (kind === 'year') return 'Put the earlier year first.';
  if (kind === 'date' || kind === 'timestamp') return 'Put the earlier date first.';
  return 'Put the lower number first.';
}

/** Validates `draft`. A draft without any value is blank: it filters nothing and is no error. */
export function parseFilterDraft(
  { field, op, text, endText }: FilterDraft,
  separator: DecimalSeparator,
): FilterDraftResult {
  if (op === 'empty') return { kind: 'valid', filter: { field, op } };

  const { kind } = FIELDS_BY_NAME[field];
  const start = parseInput(kind, text, separator);
  if (start.message) return { kind: 'invalid', input: 'text', message: start.message };

  if (op !== 'between') {
    const { value } = start;
    if (value === null) return { kind: 'blank' };
    const filter = op === 'eq' ? { field, op, value } : { field, op, value: String(value) };
    return { kind: 'valid', filter };
  }

  const end = parseInput(kind, endText, separator);
  if (end.message) return { kind: 'invalid', input: 'endText', message: end.message };
  if (start.value === null && end.value === null) return { kind: 'blank' };

  const range: FilterRange = [start.value, end.value];
  if (isRangeReversed(range)) {
    return { kind: 'invalid', input: 'endText', message: getReversedRangeMessage(kind) };
  }
  return { kind: 'valid', filter: { field, op, value: range } };
}
