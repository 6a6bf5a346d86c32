import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '../../limits';
import { formatCount } from '../../values/text';

/** Ends the reading of a file. `message` is shown to the user as it is. */
export class RefusedFileError extends Error {}

const SPLIT_ADVICE = 'Split it into smaller files and import them one at a time.';

export const FILE_MESSAGES = {
  empty: 'This file has no dolls in it. Choose a file with one row for each doll.',
  tooLarge: `This file is larger than ${MAX_IMPORT_BYTES / 1024 / 1024} MB. ${SPLIT_ADVICE}`,
  tooManyRows: `This file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}. ${SPLIT_ADVICE}`,
  tooManyColumns: `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Delete the ones you don’t need and try again.`,
  notUtf8:
    'This file isn’t UTF-8 text, so its accents and symbols can’t be read. In your spreadsheet app, save it as “CSV UTF-8” or as an Excel workbook (.xlsx) and try again.',
  legacyWorkbook:
    'This is an older or password-protected Excel file. Save it as an Excel workbook (.xlsx) without a password and try again.',
  damagedWorkbook:
    'This file is damaged or isn’t an Excel workbook. In your spreadsheet app, save or export it as .xlsx or “CSV UTF-8” and try again.',
  oversizedWorkbook:
    'This workbook is too large once it is unpacked. Copy just your dolls to a new workbook, or save their sheet as “CSV UTF-8”, and try again.',
  unreadable: 'This file couldn’t be opened. Choose it again, or save a copy and choose that.',
} as const;

export function describeUnclosedQuote(rowNumber: number): string {
  return `Row ${rowNumber} has a cell that starts with a quotation mark (") but doesn’t end with one. Fix that cell, or save the file as an Excel workbook (.xlsx), and try again.`;
}

export function describeOverlongRow(rowNumber: number): string {
  return `Row ${rowNumber} is too long to read. It may have a quotation mark (") that is never closed.`;
}
