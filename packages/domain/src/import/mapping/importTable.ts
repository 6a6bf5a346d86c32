import { maxBy, range } from 'es-toolkit';
import { countFilledCells, isBlankCell, type Sheet, type SheetRow } from '../file/sheet';
import { countKnownHeaders, matchHeader, suggestTargets } from './headerNames';
import type { ImportTarget } from './importTargets';

const HEADER_SEARCH_ROW_COUNT = 30;

export interface ImportColumn {
  index: number;
  /** The header cell, or "Column C" where there is none. */
  label: string;
  /** The first value in the column; null if it has none. */
  sampleValue: string | null;
}

export interface ImportTable {
  sheet: Sheet;
  headerRow: SheetRow | null;
  /** The rows under the header. */
  rows: SheetRow[];
  /** The columns that have a header or a value. */
  columns: ImportColumn[];
  /** The automatic mapping, by column index. */
  suggestedTargets: ImportTarget[];
}

function hasNumericCell({ cells }: SheetRow): boolean {
  return cells.some((cell) => /\d/.test(cell) && !/\p{L}/u.test(cell));
}

/** Returns the first row that is about as wide as the table, which skips a title above it. */
function findFirstWideRow(rows: SheetRow[]): SheetRow | undefined {
  const tableWidth = Math.max(...rows.map((row) => countFilledCells(row.cells)));
  return rows.find((row) => countFilledCells(row.cells) > tableWidth / 2);
}

function findNamedHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const bestRow = maxBy(rows, (row) => countKnownHeaders(row.cells));
  if (!bestRow) return undefined;
  const knownCount = countKnownHeaders(bestRow.cells);
  // A doll's row can hold a known name by chance, such as the type "Doll" or the location "Shelf".
  if (hasNumericCell(bestRow) && knownCount <= countFilledCells(bestRow.cells) / 2)
    return undefined;
  if (knownCount >= 2) return bestRow;
  return knownCount === 1 && (bestRow === rows[0] || bestRow === findFirstWideRow(rows))
    ? bestRow
    : undefined;
}

function findHeaderRow(sheet: Sheet, hasHeader: boolean | undefined): SheetRow | undefined {
  if (hasHeader === false) return undefined;
  const topRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const namedRow = findNamedHeaderRow(topRows);
  return hasHeader ? (namedRow ?? findFirstWideRow(topRows)) : namedRow;
}

function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** Splits `sheet` into header and rows. Without `hasHeader`, known column names decide. */
export function createImportTable(sheet: Sheet, hasHeader?: boolean): ImportTable {
  const headerRow = findHeaderRow(sheet, hasHeader) ?? null;
  const rows = sheet.rows.filter((row) => row.rowNumber > (headerRow?.rowNumber ?? 0));
  const width = headerRow?.cells.length ?? maxBy(rows, (row) => row.cells.length)?.cells.length;
  const headers = range(width ?? 0).map((index) =>
    (headerRow?.cells[index] ?? '').replace(/\s+/g, ' ').trim(),
  );

  const columns = headers.flatMap((header, index) => {
    const sampleRow = rows.find((row) => !isBlankCell(row.cells[index]));
    if (header === '' && !sampleRow) return [];
    const label = header || `Column ${formatColumnLetters(index)}`;
    return { index, label, sampleValue: sampleRow?.cells[index]?.trim() ?? null };
  });
  return { sheet, headerRow, rows, columns, suggestedTargets: suggestTargets(headers) };
}

export function hasTitleColumn(table: ImportTable): boolean {
  return table.suggestedTargets.includes('title');
}

/** True for a column such as Notes or Description, whose text needs no label in personal notes. */
export function isNotesColumn(column: ImportColumn): boolean {
  return matchHeader(column.label)?.target === 'personalNotes';
}

export function listColumnValues(table: ImportTable, columnIndex: number): string[] {
  if (columnIndex < 0) return [];
  return table.rows.map((row) => row.cells[columnIndex]?.trim() ?? '').filter(Boolean);
}
