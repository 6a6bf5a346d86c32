import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { forEachInSlices } from '../../timeSlicing';
import { MAX_SHEET_ROW_COUNT } from './appendRow';
import { FILE_MESSAGES, RefusedFileError } from './fileErrors';

const MAX_UNPACKED_BYTES = 48 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 4_000_000;
const LAST_EXCEL_ROW_NUMBER = 1_048_576;

const REQUIRED_PART = /^xl\/(?:[^/]+\.xml|worksheets\/[^/]+\.xml|_rels\/workbook\.xml\.rels)$/;
const UNUSED_PART = 'xl/calcChain.xml';
// The start tag of a row or cell: its column letters, its row number and "/" if it is empty.
const ADDRESSED_TAG = / r=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;

function parseColumnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The workbook reader allocates every cell between A1 and the farthest value. */
async function countGridCells(sheetXml: string): Promise<number> {
  const filledRowNumbers = new Set<string>();
  const filledColumns = new Set<string>();
  let lastRowNumber = 0;
  await forEachInSlices(sheetXml.matchAll(ADDRESSED_TAG), ([, letters, digits = '', slash]) => {
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    if (!letters || slash) return;
    filledColumns.add(letters);
    filledRowNumbers.add(digits);
    if (filledRowNumbers.size > MAX_SHEET_ROW_COUNT) {
      throw new RefusedFileError(FILE_MESSAGES.tooManyRows);
    }
  });
  if (lastRowNumber > LAST_EXCEL_ROW_NUMBER) return Infinity;
  const rowCount = Math.max(0, ...Array.from(filledRowNumbers, Number));
  const columnCount = Math.max(1, ...Array.from(filledColumns, parseColumnNumber));
  return rowCount * columnCount + (lastRowNumber - rowCount);
}

/** Inflates the parts of an .xlsx file that hold cells. Throws before memory use gets too high. */
export async function unpackWorkbook(bytes: Uint8Array): Promise<Unzipped> {
  let unpackedByteCount = 0;
  // fflate inflates into a buffer of the declared size, so a false declaration cannot exceed it.
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!REQUIRED_PART.test(name) || name === UNUSED_PART) return false;
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTES) {
        throw new RefusedFileError(FILE_MESSAGES.oversizedWorkbook);
      }
      return true;
    },
  });

  let gridCellCount = 0;
  for (const [name, content] of Object.entries(parts)) {
    if (name.includes('sheet')) gridCellCount += await countGridCells(strFromU8(content));
  }
  if (gridCellCount > MAX_GRID_CELL_COUNT) {
    throw new RefusedFileError(FILE_MESSAGES.oversizedWorkbook);
  }
  return parts;
}
