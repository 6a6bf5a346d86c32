import {
  FIELDS_BY_NAME,
  formatFieldValue,
  type FieldDefinition,
  type ValueFormatters,
} from '../fields';
import type { Filter, FilterOperator, FilterRange, FilterValue } from './filter';

export const FILTER_OPERATOR_LABELS: Record<FilterOperator, string> = {
  eq: 'equals',
  contains: 'contains',
  between: 'between',
  empty: 'is empty',
};

export function formatFilterValue(
  field: FieldDefinition,
  value: FilterValue,
  formatters: ValueFormatters,
): string {
  if (field.kind === 'timestamp') return formatters.formatDate(String(value));
  return formatFieldValue(field, value, formatters);
}

function formatRange(field: FieldDefinition, range: FilterRange, formatters: ValueFormatters) {
  const [start, end] = range.map((bound) =>
    bound === null ? null : formatFilterValue(field, bound, formatters),
  );
  if (end === null) return `from ${start}`;
  if (start === null) return `up to ${end}`;
  return `${start} – ${end}`;
}

/** Returns the text of a filter chip, as in "Year: 1990 – 1999". */
export function formatFilterLabel(filter: Filter, formatters: ValueFormatters): string {
  const field = FIELDS_BY_NAME[filter.field];
  switch (filter.op) {
    case 'eq':
      return `${field.label}: ${formatFilterValue(field, filter.value, formatters)}`;
    case 'contains':
      return `${field.label} contains “${filter.value}”`;
    case 'between':
      return `${field.label}: ${formatRange(field, filter.value, formatters)}`;
    case 'empty':
      return `${field.label} is empty`;
  }
}
