import { z } from 'zod';
import { FIELDS, FIELDS_BY_NAME, type FieldKind, type FieldName } from '../fields';
import { CONDITIONS } from '../items/item';
import { MAX_MONEY_CENTS, MAX_SHORT_TEXT_LENGTH } from '../limits';
import { calendarDateSchema } from '../values/calendarDate';
import { createTextSchema } from '../values/textSchema';

export const fieldNameSchema = z.enum(FIELDS.map((field) => field.name));

export type FilterOperator = 'eq' | 'contains' | 'between' | 'empty';

/** Money is cents. A date is `YYYY-MM-DD`, also for a `timestamp` field. */
export type FilterValue = string | number;

/** Inclusive bounds; null is an open end. */
export type FilterRange = [FilterValue | null, FilterValue | null];

const OPERATORS_BY_KIND: Record<FieldKind, [FilterOperator, ...FilterOperator[]]> = {
  text: ['contains', 'eq'],
  longText: ['contains'],
  year: ['between', 'eq'],
  integer: ['between', 'eq'],
  money: ['between', 'eq'],
  date: ['between', 'eq'],
  timestamp: ['between', 'eq'],
  condition: ['eq'],
};

const REQUIRED_FIELD_NAMES: readonly FieldName[] = ['title', 'brand', 'quantity', 'addedAt'];

export const FILTER_VALUE_SCHEMAS: Record<FieldKind, z.ZodType<FilterValue>> = {
  text: createTextSchema(MAX_SHORT_TEXT_LENGTH),
  longText: createTextSchema(MAX_SHORT_TEXT_LENGTH),
  year: z.int('Enter a year like 1998.').min(1000).max(9999),
  integer: z.int('Enter a whole number.').min(0),
  money: z.int().min(0).max(MAX_MONEY_CENTS),
  date: calendarDateSchema,
  timestamp: calendarDateSchema,
  condition: z.enum(CONDITIONS, 'Choose a condition.'),
};

/** Lists the operators that suit a field, the default first. */
export function listFilterOperators(fieldName: FieldName): [FilterOperator, ...FilterOperator[]] {
  const operators = OPERATORS_BY_KIND[FIELDS_BY_NAME[fieldName].kind];
  return REQUIRED_FIELD_NAMES.includes(fieldName) ? operators : [...operators, 'empty'];
}

export function isRangeReversed([start, end]: FilterRange): boolean {
  return start !== null && end !== null && start > end;
}

const valueSchema = z.union([z.string(), z.number()]);
const rangeSchema = z.tuple([valueSchema.nullable(), valueSchema.nullable()]);
const filterShapeSchema = z.discriminatedUnion('op', [
  z.object({ field: fieldNameSchema, op: z.literal('eq'), value: valueSchema }),
  z.object({ field: fieldNameSchema, op: z.literal('contains'), value: z.string() }),
  z.object({ field: fieldNameSchema, op: z.literal('between'), value: rangeSchema }),
  z.object({ field: fieldNameSchema, op: z.literal('empty') }),
]);

/** Plain JSON, so that a URL can hold it. */
export type Filter = z.infer<typeof filterShapeSchema>;

function isFilterValid(filter: Filter): boolean {
  if (!listFilterOperators(filter.field).includes(filter.op)) return false;
  if (filter.op === 'empty') return true;
  if (filter.op === 'between' && isRangeReversed(filter.value)) return false;

  const schema = FILTER_VALUE_SCHEMAS[FIELDS_BY_NAME[filter.field].kind];
  const values = [filter.value].flat().filter((value) => value !== null);
  return values.length > 0 && values.every((value) => schema.safeParse(value).success);
}

export const filterSchema = filterShapeSchema.refine(
  isFilterValid,
  'op and value must suit the kind of field, and a range must be in ascending order',
);
