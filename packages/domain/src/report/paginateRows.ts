import { sum } from 'es-toolkit';
import type { ReportRow } from './insuranceReport';

// WebKit neither repeats table headers nor numbers pages, so pages are laid out here. All lengths
// are CSS pixels, for the smallest printable area: US Letter on iOS, 665 by 890.
export const LINE_HEIGHT = 14;
export const ROW_PADDING = 5;
export const MIN_ROW_HEIGHT = 90;
const ROWS_HEIGHT_PER_PAGE = 9 * MIN_ROW_HEIGHT;
const SUMMARY_HEIGHT = 3 * MIN_ROW_HEIGHT;

/** Underestimates, so that a page has room to spare in any font. */
const CHARACTERS_PER_LINE = { title: 26, identity: 38, location: 13 };
const FULL_WIDTH_CHARACTER = /[\u1100-\u11FF\u2E80-\uD7FF\uFF00-\uFF60]/g;

function estimateLineCount(text: string, charactersPerLine: number): number {
  const width = text.length + (text.match(FULL_WIDTH_CHARACTER)?.length ?? 0);
  return Math.ceil(width / charactersPerLine);
}

function estimateRowHeight({ title, identityLines, storageLocation }: ReportRow): number {
  const identityLineCount =
    estimateLineCount(title, CHARACTERS_PER_LINE.title) +
    sum(identityLines.map((line) => estimateLineCount(line, CHARACTERS_PER_LINE.identity)));
  const locationLineCount = estimateLineCount(storageLocation ?? '', CHARACTERS_PER_LINE.location);
  const textHeight = Math.max(identityLineCount, locationLineCount) * LINE_HEIGHT;
  return Math.max(MIN_ROW_HEIGHT, textHeight + 2 * ROW_PADDING);
}

/** Splits `rows` into pages. The first page also holds the summary. */
export function paginateRows(rows: readonly ReportRow[]): ReportRow[][] {
  let pageRows: ReportRow[] = [];
  const pages = [pageRows];
  let usedHeight = SUMMARY_HEIGHT;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row);
    if (usedHeight + rowHeight > ROWS_HEIGHT_PER_PAGE) {
      pageRows = [];
      pages.push(pageRows);
      usedHeight = 0;
    }
    pageRows.push(row);
    usedHeight += rowHeight;
  }
  return pages;
}
