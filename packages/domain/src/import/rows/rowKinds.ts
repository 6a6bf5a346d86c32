import { countFilledCells, isBlankCell, type SheetRow } from '../file/sheet';
import type { ImportTable } from '../mapping/importTable';
import type { ImportTarget } from '../mapping/importTargets';

const TOTALS_LABEL =
  /^(?:grand |sub-? ?)?(?:totals?|sum|summe|gesamt)(?: (?:of )?(?:dolls?|items?|pieces|paid|spent|cost|value|worth|collection))*(?![\p{L}\p{N}])[^\p{L}]*(?:dolls)?$/iu;
const CODE_FENCE = /^```\w*$/;
const SUMMED_TARGETS: ImportTarget[] = ['purchasePriceCents', 'currentValueCents', 'quantity'];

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
  // A doll that is really named "Total" has a brand.
  const hasOtherText = (['title', 'brand'] as const)
    .map((target) => cells[targets.indexOf(target)] ?? '')
    .some((cell) => hasLetter(cell) && !isTotalsLabel(cell));
  return !hasOtherText && cells.some(isTotalsLabel);
}

function hasOnlySums({ cells }: SheetRow, targets: ImportTarget[]): boolean {
  return cells.every(
    (cell, index) => isBlankCell(cell) || SUMMED_TARGETS.includes(targets[index] ?? 'skip'),
  );
}

function isCodeFence({ cells }: SheetRow): boolean {
  return CODE_FENCE.test(cells[0] ?? '') && countFilledCells(cells) === 1;
}

/** True for a row that belongs to the layout of the sheet: a repeated header or totals. */
export function isLayoutRow(row: SheetRow, table: ImportTable, targets: ImportTarget[]): boolean {
  return (
    isRepeatedHeader(row, table.headerRow) ||
    isLabelledTotalsRow(row, targets) ||
    (row === table.rows.at(-1) && (hasOnlySums(row, targets) || isCodeFence(row)))
  );
}

/** True if an unquoted delimiter has pushed cells past the header, and so into other columns. */
export function hasShiftedCells({ cells }: SheetRow, { headerRow }: ImportTable): boolean {
  return headerRow !== null && !cells.slice(headerRow.cells.length).every(isBlankCell);
}
