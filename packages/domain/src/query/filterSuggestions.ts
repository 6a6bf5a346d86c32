import { groupBy, sumBy } from 'es-toolkit';
import { FIELDS_BY_NAME, type FieldDefinition, type ValueFormatters } from '../fields';
import { CONDITIONS } from '../items/item';
import type { Filter } from './filter';
import type { FilterDraft } from './filterDraft';
import { formatFilterValue } from './filterLabel';
import {
  createCalendarYearFilter,
  createDecadeFilter,
  getCalendarYear,
  getDecade,
} from './periodFilters';
import { findMatchingValues, type ValueCount } from './valueCounts';

const MAX_SUGGESTION_COUNT = 12;

export interface FilterSuggestion {
  label: string;
  /** The number of items that `filter` alone matches. */
  count: number;
  filter: Filter;
}

function suggestPeriods(
  field: FieldDefinition,
  valueCounts: readonly ValueCount[],
): FilterSuggestion[] {
  const isYear = field.kind === 'year';
  const groups = groupBy(valueCounts, ({ value }) =>
    isYear ? getDecade(Number(value)) : getCalendarYear(String(value)),
  );
  // Integer keys enumerate in ascending order.
  return Object.entries(groups)
    .reverse()
    .map(([period, group]) => ({
      label: isYear ? `${period}s` : period,
      count: sumBy(group, ({ count }) => count),
      filter: isYear
        ? createDecadeFilter(Number(period))
        : createCalendarYearFilter(field.name, period),
    }));
}

function selectValues(field: FieldDefinition, text: string, valueCounts: readonly ValueCount[]) {
  if (field.kind === 'condition') {
    return CONDITIONS.map((value) => ({
      value,
      count: valueCounts.find((valueCount) => valueCount.value === value)?.count ?? 0,
    }));
  }
  const isNarrowedByText = field.kind === 'text' || field.kind === 'year';
  return findMatchingValues(valueCounts, isNarrowedByText ? text : '', MAX_SUGGESTION_COUNT);
}

/** Suggests complete filters for `draft`, from the `valueCounts` of its field. */
export function suggestFilters(
  draft: FilterDraft,
  valueCounts: readonly ValueCount[],
  formatters: ValueFormatters,
): FilterSuggestion[] {
  const field = FIELDS_BY_NAME[draft.field];
  if (draft.op === 'empty' || field.kind === 'longText') return [];
  if (draft.op === 'between') {
    const hasPeriods = field.kind !== 'money' && field.kind !== 'integer';
    return hasPeriods ? suggestPeriods(field, valueCounts) : [];
  }
  return selectValues(field, draft.text, valueCounts).map(({ value, count }) => ({
    label: formatFilterValue(field, value, formatters),
    count,
    filter: { field: field.name, op: 'eq', value },
  }));
}
