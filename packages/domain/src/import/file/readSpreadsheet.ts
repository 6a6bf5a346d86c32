import { range } from 'es-toolkit';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../limits';
import { forEachInSlices } from '../../timeSlicing';
import { createImportTable, hasTitleColumn, type ImportTable } from '../mapping/importTable';
import { FILE_MESSAGES, RefusedFileError } from './fileErrors';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './workbook/readWorkbook';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const DECODING_CHUNK_BYTES = 64 * 1024;

export interface ImportFile {
  name: string;
  /** A file over the limit is refused without being read. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export type ReadSpreadsheetResult =
  | {
      kind: 'read';
      /** One table per sheet that has rows. Those with a known title column come first. */
      tables: [ImportTable, ...ImportTable[]];
    }
  | { kind: 'refused'; message: string };

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Decodes in time slices, because a phone's `TextDecoder` is written in JavaScript. */
async function decodeUtf8(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  await forEachInSlices(range(0, bytes.length, DECODING_CHUNK_BYTES), (startIndex) => {
    const chunk = bytes.subarray(startIndex, startIndex + DECODING_CHUNK_BYTES);
    text += decoder.decode(chunk, { stream: true });
  });
  return text + decoder.decode();
}

/** Runs `read`, and refuses the file with `message` if it fails for any other reason. */
async function refuseOnError<Value>(message: string, read: () => Promise<Value> | Value) {
  try {
    return await read();
  } catch (error) {
    throw error instanceof RefusedFileError ? error : new RefusedFileError(message);
  }
}

async function readSheets(file: ImportFile): Promise<Sheet[]> {
  if (file.byteCount > MAX_IMPORT_BYTES) throw new RefusedFileError(FILE_MESSAGES.tooLarge);
  const bytes = await refuseOnError(FILE_MESSAGES.unreadable, () => file.readBytes());

  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return refuseOnError(FILE_MESSAGES.damagedWorkbook, () => readWorkbook(bytes));
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new RefusedFileError(FILE_MESSAGES.legacyWorkbook);
  }
  const text = await refuseOnError(FILE_MESSAGES.notUtf8, () => decodeUtf8(bytes));
  // UTF-16 without a byte order mark is valid UTF-8 in which every other character is NUL.
  if (text.slice(0, 2).includes('\0')) throw new RefusedFileError(FILE_MESSAGES.notUtf8);
  return [await readDelimitedText(file.name, text)];
}

/** Reads a CSV, TSV or .xlsx file. The content decides the format, not the file name. */
export async function readSpreadsheet(file: ImportFile): Promise<ReadSpreadsheetResult> {
  let sheets: Sheet[];
  try {
    sheets = await readSheets(file);
  } catch (error) {
    if (error instanceof RefusedFileError) return { kind: 'refused', message: error.message };
    throw error;
  }

  const [firstTable, ...otherTables] = sheets
    .map((sheet) => createImportTable(sheet))
    .filter((table) => table.rows.length > 0)
    .sort((first, second) => Number(hasTitleColumn(second)) - Number(hasTitleColumn(first)));
  if (!firstTable) return { kind: 'refused', message: FILE_MESSAGES.empty };
  if ([firstTable, ...otherTables].some((table) => table.rows.length > MAX_IMPORT_ROW_COUNT)) {
    return { kind: 'refused', message: FILE_MESSAGES.tooManyRows };
  }
  return { kind: 'read', tables: [firstTable, ...otherTables] };
}
