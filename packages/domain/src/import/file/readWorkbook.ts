import { strFromU8, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { forEachInSlices, yieldToEventLoop } from '../../timeSlicing';
import { appendRow } from './appendRow';
import type { Sheet, SheetRow } from './sheet';
import { unpackWorkbook } from './unpackWorkbook';

/** Excel's precision. It hides binary rounding, as in 19.989999999999998. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const SHEET_TAG = /<(?:\w+:)?sheet\s[^>]*>/g;
const HIDDEN_STATE = /\sstate=["'](?:hidden|veryHidden)["']/;

function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  // The reader returns a date cell's wall-clock time as UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return String(value ?? '');
}

/** The reader does not report which sheets are hidden. */
function listHiddenFlags(parts: Unzipped): boolean[] {
  const workbookXml = strFromU8(parts['xl/workbook.xml'] ?? new Uint8Array());
  return (workbookXml.match(SHEET_TAG) ?? []).map((tag) => HIDDEN_STATE.test(tag));
}

/** Returns the visible sheets of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = await unpackWorkbook(bytes);
  // The reader inflates large parts in a Worker, which Hermes lacks. Stored parts need none.
  const storedArchive = zipSync(parts, { level: 0 });
  await yieldToEventLoop();
  const workbookSheets = await readXlsxFile(storedArchive);
  const hiddenFlags = listHiddenFlags(parts);

  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of workbookSheets.filter(
    (_sheet, index) => !hiddenFlags[index],
  )) {
    const rows: SheetRow[] = [];
    await forEachInSlices(data.entries(), ([index, values]) => {
      appendRow(rows, index + 1, values.map(formatCell));
    });
    sheets.push({ name, rows, defaultDecimalSeparator: '.' });
  }
  return sheets;
}
