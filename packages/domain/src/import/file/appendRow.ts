import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '../../limits';
import { FILE_MESSAGES, RefusedFileError } from './fileErrors';
import { isBlankCell, type SheetRow } from './sheet';

/** Leaves room for the title, header and totals rows, which do not count as dolls. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 50;

/** Appends a row unless it is blank. Throws as soon as `rows` exceeds a limit. */
export function appendRow(rows: SheetRow[], rowNumber: number, cells: string[]): void {
  const filledLength = cells.findLastIndex((cell) => !isBlankCell(cell)) + 1;
  if (filledLength === 0) return;
  if (filledLength > MAX_IMPORT_COLUMN_COUNT) {
    throw new RefusedFileError(FILE_MESSAGES.tooManyColumns);
  }
  if (rows.length === MAX_SHEET_ROW_COUNT) throw new RefusedFileError(FILE_MESSAGES.tooManyRows);
  rows.push({ rowNumber, cells: cells.slice(0, MAX_IMPORT_COLUMN_COUNT) });
}
