import { forEachInSlices } from '../../../timeSlicing';
import { appendRow } from '../appendRow';
import { FILE_MESSAGES, RefusedFileError } from '../fileErrors';
import type { SheetRow } from '../sheet';
import type { CellFormatter } from './cellFormatter';
import { parsePart, type Attributes } from './parsePart';
import type { Part } from './unpackWorkbook';

/** Returns 1 for "A7" and 27 for "AA7". */
function parseColumnNumber(cellAddress: string): number {
  return Array.from(cellAddress.replace(/\d+$/, '')).reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

function padCells(cells: string[], cellCount: number): void {
  while (cells.length < cellCount) cells.push('');
}

/**
 * Returns the rows, all as wide as the widest, and the size of the grid from A1 to the farthest
 * value. Throws as soon as that exceeds `maxCellCount`.
 */
export async function readWorksheet(part: Part, formatCell: CellFormatter, maxCellCount: number) {
  const rows: SheetRow[] = [];
  let columnCount = 0;
  let cellCount = 0;
  let row: SheetRow = { rowNumber: 0, cells: [] };
  let cell = { columnNumber: 0, attributes: {} as Attributes, value: '' };

  // A row or cell without an address (`r`) follows the previous one.
  function startRow({ r: rowNumber }: Attributes) {
    row = { rowNumber: Number(rowNumber ?? row.rowNumber + 1), cells: [] };
    cell.columnNumber = 0;
  }

  function startCell(attributes: Attributes) {
    const columnNumber = attributes.r ? parseColumnNumber(attributes.r) : cell.columnNumber + 1;
    cell = { columnNumber, attributes, value: '' };
  }

  function endCell() {
    const text = formatCell(cell.attributes, cell.value);
    if (text === '') return;
    columnCount = Math.max(columnCount, cell.columnNumber);
    cellCount = Math.max(row.rowNumber, rows.length + 1) * columnCount;
    if (cellCount > maxCellCount) throw new RefusedFileError(FILE_MESSAGES.oversizedWorkbook);
    padCells(row.cells, cell.columnNumber);
    row.cells[cell.columnNumber - 1] = text;
  }

  await parsePart(part, {
    onOpenTag(tagName, getAttributes) {
      if (tagName === 'row') startRow(getAttributes());
      if (tagName === 'c') startCell(getAttributes());
    },
    onValueText: (text) => (cell.value += text),
    onCloseTag(tagName) {
      if (tagName === 'c') endCell();
      if (tagName === 'row') appendRow(rows, row.rowNumber, row.cells);
    },
  });
  await forEachInSlices(rows, ({ cells }) => padCells(cells, columnCount));
  return { rows, cellCount };
}
