import type { CatalogFieldName } from './catalog/catalogDoll';
import { CONDITION_LABELS, type Condition, type Item, type PersonalFields } from './items/item';
import { convertToCalendarDate } from './values/calendarDate';

export type FieldName = Exclude<CatalogFieldName, 'imageKey'> | keyof PersonalFields | 'addedAt';

/** `money` is cents, `date` is `YYYY-MM-DD` and `timestamp` is epoch milliseconds. */
export type FieldKind =
  'text' | 'longText' | 'year' | 'integer' | 'money' | 'date' | 'timestamp' | 'condition';

export type FieldValue = string | number | null;

export interface FieldDefinition {
  name: FieldName;
  label: string;
  kind: FieldKind;
  source: 'catalog' | 'personal';
  getValue: (item: Item) => FieldValue;
}

function defineCatalogField(
  name: FieldName & CatalogFieldName,
  label: string,
  kind: FieldKind,
): FieldDefinition {
  return { name, label, kind, source: 'catalog', getValue: (item) => item.catalogDoll[name] };
}

function definePersonalField(
  name: FieldName & keyof Item,
  label: string,
  kind: FieldKind,
): FieldDefinition {
  return { name, label, kind, source: 'personal', getValue: (item) => item[name] };
}

/** The field table. Filter, sort, detail rows, export and import all read it, in this order. */
export const FIELDS: readonly FieldDefinition[] = [
  defineCatalogField('title', 'Title', 'text'),
  defineCatalogField('brand', 'Brand', 'text'),
  defineCatalogField('line', 'Line', 'text'),
  defineCatalogField('type', 'Type', 'text'),
  defineCatalogField('year', 'Year', 'year'),
  defineCatalogField('edition', 'Edition', 'text'),
  defineCatalogField('country', 'Country', 'text'),
  defineCatalogField('manufacturer', 'Manufacturer', 'text'),
  defineCatalogField('stockNumber', 'Stock number', 'text'),
  defineCatalogField('notes', 'Catalog notes', 'longText'),
  definePersonalField('purchasePriceCents', 'Purchase price', 'money'),
  definePersonalField('currentValueCents', 'Current value', 'money'),
  definePersonalField('purchaseDate', 'Purchase date', 'date'),
  definePersonalField('condition', 'Condition', 'condition'),
  definePersonalField('storageLocation', 'Storage location', 'text'),
  definePersonalField('quantity', 'Quantity', 'integer'),
  definePersonalField('personalNotes', 'Personal notes', 'longText'),
  definePersonalField('addedAt', 'Date added', 'timestamp'),
];

export const FIELDS_BY_NAME = Object.fromEntries(
  FIELDS.map((field) => [field.name, field]),
) as Record<FieldName, FieldDefinition>;

export interface ValueFormatters {
  formatMoney: (cents: number) => string;
  formatDate: (calendarDate: string) => string;
}

/** Formats a non-empty value of `field` for display. */
export function formatFieldValue(
  field: FieldDefinition,
  value: string | number,
  { formatMoney, formatDate }: ValueFormatters,
): string {
  switch (field.kind) {
    case 'money':
      return formatMoney(Number(value));
    case 'date':
      return formatDate(String(value));
    case 'timestamp':
      return formatDate(convertToCalendarDate(Number(value)));
    case 'condition':
      return CONDITION_LABELS[value as Condition];
    default:
      return String(value);
  }
}
