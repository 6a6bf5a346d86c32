import { chunk } from 'es-toolkit';
import Papa from 'papaparse';
import { FIELDS, type FieldDefinition } from '../fields';
import { CONDITION_LABELS, type Condition, type Item, type ItemStatus } from '../items/item';
import { forEachInSlices } from '../timeSlicing';
import { convertToCalendarDate } from '../values/calendarDate';
import { formatMoneyInput, type DecimalSeparator } from '../values/money';
import { escapeCellText } from './cellEscaping';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const ROWS_PER_CHUNK = 50;

const HEADER_CELLS = [...FIELDS.map((field) => field.label), 'Status', 'Doll ID'];
const STATUS_CELLS: Record<ItemStatus, string> = { owned: 'Owned', wishlist: 'Wishlist' };

function formatCell(field: FieldDefinition, item: Item, separator: DecimalSeparator): string {
  const value = field.getValue(item);
  if (value === null) return '';
  switch (field.kind) {
    case 'text':
    case 'longText':
      return escapeCellText(String(value));
    case 'money':
      return formatMoneyInput(Number(value), separator);
    case 'timestamp':
      return new Date(value).toISOString();
    case 'condition':
      return CONDITION_LABELS[value as Condition];
    default:
      return String(value);
  }
}

/** Returns the CSV text of `items`: a byte order mark, a header row and one row per item. */
export async function createExportCsv(
  items: readonly Item[],
  decimalSeparator: DecimalSeparator,
): Promise<string> {
  // Excel splits on semicolons in regions that have a decimal comma.
  const config = { delimiter: decimalSeparator === ',' ? ';' : ',', newline: LINE_ENDING };
  // `join` flattens Papa Parse's concatenated string, which frees its many parts early.
  const formatRows = (rows: string[][]) => [Papa.unparse(rows, config), ''].join(LINE_ENDING);
  const parts = [BYTE_ORDER_MARK, formatRows([HEADER_CELLS])];
  await forEachInSlices(chunk(items, ROWS_PER_CHUNK), (chunkItems) => {
    const rows = chunkItems.map((item) => [
      ...FIELDS.map((field) => formatCell(field, item, decimalSeparator)),
      STATUS_CELLS[item.status],
      item.dollId,
    ]);
    parts.push(formatRows(rows));
  });
  return parts.join('');
}

export function createExportFileName(now: number): string {
  return `vitrine-collection-${convertToCalendarDate(now)}.csv`;
}
