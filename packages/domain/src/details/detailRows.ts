import type { CatalogFields } from '../catalog/catalogDoll';
import {
  FIELDS,
  formatFieldValue,
  type FieldDefinition,
  type FieldName,
  type ValueFormatters,
} from '../fields';
import type { Item, ItemStatus } from '../items/item';
import { formatCount } from '../values/text';

const MAX_COLUMN_TEXT_LENGTH = 40;

export const STATUS_BADGE_LABELS: Record<ItemStatus, string> = {
  owned: 'In your collection',
  wishlist: 'On your wishlist',
};

export interface DetailRow {
  name: FieldName;
  label: string;
  text: string;
  /** Long text takes a full line instead of one column. */
  isLongText: boolean;
}

/** Lists the non-empty fields of one section of Doll Detail. The title is the page's heading. */
export function listDetailRows(
  item: Item,
  source: FieldDefinition['source'],
  formatters: ValueFormatters,
): DetailRow[] {
  const fields = FIELDS.filter((field) => field.source === source && field.name !== 'title');
  return fields.flatMap((field) => {
    const value = field.getValue(item);
    if (value === null) return [];
    const text = formatFieldValue(field, value, formatters);
    const isLongText = field.kind === 'longText' || text.length > MAX_COLUMN_TEXT_LENGTH;
    return { name: field.name, label: field.label, text, isLongText };
  });
}

export interface ValueFigure {
  label: string;
  text: string;
  trend: 'gain' | 'loss' | 'none';
}

function createChangeFigure(priceCents: number, valueCents: number): ValueFigure {
  const percent = Math.round(((valueCents - priceCents) / priceCents) * 100);
  const magnitude = `${Math.abs(percent).toLocaleString('en-US')}%`;
  if (percent > 0) return { label: 'Change', text: `+${magnitude}`, trend: 'gain' };
  if (percent < 0) return { label: 'Change', text: `−${magnitude}`, trend: 'loss' };
  return { label: 'Change', text: magnitude, trend: 'none' };
}

/** Lists whichever of price, value and the change between them `item` has. */
export function listValueFigures(item: Item, { formatMoney }: ValueFormatters): ValueFigure[] {
  const { purchasePriceCents: priceCents, currentValueCents: valueCents } = item;
  const figures: ValueFigure[] = [];
  if (priceCents !== null) {
    const label = item.status === 'owned' ? 'Paid' : 'Price';
    figures.push({ label, text: formatMoney(priceCents), trend: 'none' });
  }
  if (valueCents !== null) {
    figures.push({ label: 'Current value', text: formatMoney(valueCents), trend: 'none' });
  }
  // The change from a price of 0 has no percentage.
  if (priceCents && valueCents !== null) figures.push(createChangeFigure(priceCents, valueCents));
  return figures;
}

/** Returns the text that tells variants of one doll apart: line, edition and stock number. */
export function formatVariant({ line, edition, stockNumber }: CatalogFields): string {
  // The stock number is first, where the text neither wraps at its hyphen nor is truncated.
  const stockLabel = stockNumber && `No. ${stockNumber}`;
  return [stockLabel, line, edition].filter((value) => value !== null).join(' · ');
}

export function formatEditCount(version: number): string {
  return version === 1 ? 'No catalog edits yet' : formatCount(version - 1, 'catalog edit');
}
