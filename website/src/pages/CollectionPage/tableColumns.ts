import { FIELDS, FIELDS_BY_NAME, type FieldDefinition, type FieldName } from '@vitrine/domain';

export interface TableColumn {
  field: FieldDefinition;
  widthRem: number;
  isNumeric: boolean;
}

const MIN_TITLE_WIDTH_REM = 17.5;

/** The columns after the title, in the order in which they earn space. */
const COLUMN_PRIORITIES: readonly FieldName[] = [
  'brand',
  'year',
  'currentValueCents',
  'condition',
  'storageLocation',
  'purchasePriceCents',
  'quantity',
  'addedAt',
  'line',
  'stockNumber',
];

const WIDTHS_REM: Record<FieldDefinition['kind'], number> = {
  text: 9.5,
  longText: 12,
  year: 5,
  integer: 6.5,
  money: 8.75,
  date: 8.75,
  timestamp: 8,
  condition: 7.5,
};

/** Selects the columns that fit beside the title. The sorted field is the first to be kept. */
export function selectTableColumns(widthRem: number, sortFieldName: FieldName): TableColumn[] {
  const fieldNames = new Set([sortFieldName, ...COLUMN_PRIORITIES]);
  fieldNames.delete('title');

  const columns: TableColumn[] = [];
  let remainingWidthRem = widthRem - MIN_TITLE_WIDTH_REM;
  for (const fieldName of fieldNames) {
    const field = FIELDS_BY_NAME[fieldName];
    remainingWidthRem -= WIDTHS_REM[field.kind];
    if (remainingWidthRem < 0) break;
    const isNumeric = field.kind === 'money' || field.kind === 'integer';
    columns.push({ field, widthRem: WIDTHS_REM[field.kind], isNumeric });
  }
  return columns.sort(
    (first, second) => FIELDS.indexOf(first.field) - FIELDS.indexOf(second.field),
  );
}
