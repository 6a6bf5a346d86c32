import type { DecimalSeparator } from '../../values/money';

export interface SheetRow {
  /** The number that a spreadsheet shows beside the row, starting at 1. */
  rowNumber: number;
  cells: string[];
}

/** A delimited text file or one sheet of a workbook. Rows without a value are omitted. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** Applies to amounts such as "1.250" when no other amount shows the file's notation. */
  defaultDecimalSeparator: DecimalSeparator;
}

export function isBlankCell(cell: string | undefined): boolean {
  return cell === undefined || cell.trim() === '';
}

export function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => !isBlankCell(cell)).length;
}
