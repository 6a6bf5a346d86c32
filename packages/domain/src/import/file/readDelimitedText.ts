import { countBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { yieldToEventLoop } from '../../timeSlicing';
import { countKnownHeaders } from '../mapping/headerNames';
import { appendRow } from './appendRow';
import { describeOverlongRow, describeUnclosedQuote, RefusedFileError } from './fileErrors';
import type { Sheet, SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i;
const CHUNK_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 30;
/** Papa Parse parses an unfinished row again with each chunk, so its length must be bounded. */
const MAX_ROW_LENGTH = 8 * CHUNK_LENGTH;

type Format = Required<Pick<Papa.ParseConfig, 'delimiter' | 'newline'>>;

/** Papa Parse's own guess fails on a title above the header and on decimal commas. */
function detectDelimiter(sample: string, newline: Format['newline']): string {
  function scoreDelimiter(delimiter: string): number {
    const rows = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      preview: SAMPLE_ROW_COUNT,
    }).data.filter((cells) => cells.length > 1);
    const knownHeaderCount = Math.max(0, ...rows.map(countKnownHeaders));
    const equalWidthCount = Math.max(0, ...Object.values(countBy(rows, (cells) => cells.length)));
    // A tab or semicolon on every row is rarely part of the text, so it wins a tie with a comma.
    const tieBreaker = delimiter !== ',' && equalWidthCount > 0 ? 0.5 : 0;
    return knownHeaderCount * SAMPLE_ROW_COUNT + equalWidthCount + tieBreaker;
  }
  return maxBy(DELIMITERS, scoreDelimiter) ?? ',';
}

/** Splitting on LF also handles CRLF and a mix of both; the CR is removed from the last cell. */
function detectNewline(sample: string): Format['newline'] {
  return Papa.parse(sample, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
}

function removeCarriageReturn(cells: string[]): string[] {
  const lastCell = cells.at(-1);
  return lastCell?.endsWith('\r') ? [...cells.slice(0, -1), lastCell.slice(0, -1)] : cells;
}

function parseRows(text: string, format: Format): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let parsedRowCount = 0;
  let unfinishedRowLength = 0;

  async function appendChunk({ data, errors }: Papa.ParseResult<string[]>): Promise<void> {
    // An error in the row that the chunk boundary cuts does not count: that row is parsed again.
    const errorIndex = errors.map(({ row = 0 }) => row).find((index) => index < data.length);
    if (errorIndex !== undefined) {
      throw new RefusedFileError(describeUnclosedQuote(parsedRowCount + errorIndex + 1));
    }
    unfinishedRowLength = data.length === 0 ? unfinishedRowLength + CHUNK_LENGTH : 0;
    if (unfinishedRowLength > MAX_ROW_LENGTH) {
      throw new RefusedFileError(describeOverlongRow(parsedRowCount + 1));
    }
    for (const cells of data) appendRow(rows, ++parsedRowCount, removeCarriageReturn(cells));
    await yieldToEventLoop();
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      ...format,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        appendChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Parses CSV or TSV text. Cells are returned exactly as they are in the file. */
export async function readDelimitedText(name: string, fileText: string): Promise<Sheet> {
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(fileText) ?? [];
  const text = fileText.slice(separatorLine.length);
  const sample = text.slice(0, CHUNK_LENGTH);
  const newline = detectNewline(sample);
  const delimiter = declaredDelimiter ?? detectDelimiter(sample, newline);
  return {
    name,
    rows: await parseRows(text, { delimiter, newline }),
    defaultDecimalSeparator: delimiter === ';' ? ',' : '.',
  };
}
