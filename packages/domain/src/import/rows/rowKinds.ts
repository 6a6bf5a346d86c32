import { sumBy } from 'es-toolkit';
import { parseMoney } from '../../values/money';
import { countFilledCells, isBlankCell, type SheetRow } from '../file/sheet';
import type { ImportTable } from '../mapping/importTable';
import type { ImportTarget } from '../mapping/importTargets';

const TOTALS_LABEL =
  /^(?:grand |sub-? ?)?(?:totals?|sum|summe|gesamt)(?: (?:of )?(?:dolls?|items?|pieces|paid|spent|cost|value|worth|collection))*(?![\p{L}\p{N}])[^\p{L}]*(?:dolls)?$/iu;
const CODE_FENCE = /^```\w*$/;

function hasLetter(cell = ''): boolean {
  return /\p{L}/u.test(cell);
}

function isRepeatedHeader({ cells }: SheetRow, headerRow: SheetRow | null): boolean {
  return (
    headerRow?.cells.every((header, index) => header.trim() === (cells[index] ?? '').trim()) ??
    false
  );
}

function isLabelledTotalsRow({ cells }: SheetRow, targets: ImportTarget[]): boolean {
  const isTotalsLabel = (cell: string) => TOTALS_LABEL.test(cell.trim());
  // A doll that is really named "Total" has a brand or an ID.
  const hasOtherText = (['title', 'brand', 'dollId'] as const)
    .map((target) => cells[targets.indexOf(target)] ?? '')
    .some((cell) => hasLetter(cell) && !isTotalsLabel(cell));
  return !hasOtherText && cells.some(isTotalsLabel);
}

/** True for a last row without a label, each of whose cells is the sum of those above it. */
function hasOnlySums({ cells }: SheetRow, { rows, sheet }: ImportTable): boolean {
  const parseAmount = (cell = '') => parseMoney(cell, sheet.defaultDecimalSeparator) ?? 0;
  return cells.every((cell, index) => {
    if (isBlankCell(cell)) return true;
    if (parseAmount(cell) === 0) return false;
    const sum = sumBy(rows.slice(0, -1), (row) => parseAmount(row.cells[index]));
    return sum === parseAmount(cell);
  });
}

function isCodeFence({ cells }: SheetRow): boolean {
  return CODE_FENCE.test(cells[0] ?? '') && countFilledCells(cells) === 1;
}

/** True for a row that belongs to the layout of the sheet: a repeated header or totals. */
export function isLayoutRow(row: SheetRow, table: ImportTable, targets: ImportTarget[]): boolean {
  const isLastRow = row === table.rows.at(-1);
  const hasNoTitle = isBlankCell(row.cells[targets.indexOf('title')]);
  return (
    isRepeatedHeader(row, table.headerRow) ||
    isLabelledTotalsRow(row, targets) ||
    (isLastRow && (isCodeFence(row) || (hasNoTitle && hasOnlySums(row, table))))
  );
}

/** True if an unquoted delimiter has pushed cells past the header, and so into other columns. */
export function hasShiftedCells({ cells }: SheetRow, { headerRow }: ImportTable): boolean {
  return headerRow !== null && !cells.slice(headerRow.cells.length).every(isBlankCell);
}
