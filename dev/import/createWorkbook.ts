import { escape, mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATION_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DATE_STYLES = '<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs>';

/** `{ serialDate }` is a number with a date format. */
type Cell = string | number | { serialDate: number };

export interface WorkbookSheet {
  name: string;
  /** Cell values, at most 26 per row, or the XML content of `sheetData`. */
  rows: Cell[][] | string;
  isHidden?: boolean;
}

function formatCell(cell: Cell, address: string): string {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${address}" s="1"><v>${cell.serialDate}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
}

function formatRow(cells: Cell[], rowIndex: number): string {
  const rowNumber = rowIndex + 1;
  const cellsXml = cells.map((cell, index) =>
    formatCell(cell, String.fromCharCode(65 + index) + rowNumber),
  );
  return `<row r="${rowNumber}">${cellsXml.join('')}</row>`;
}

/** Returns a minimal .xlsx file, for tests and benchmarks. */
export function createWorkbook(sheets: WorkbookSheet[]): Uint8Array {
  const sheetTags = sheets.map(
    ({ name, isHidden }, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" state="${isHidden ? 'hidden' : 'visible'}" r:id="sheet${index}"/>`,
  );
  const relationTags = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="sheet${index}" Type="${RELATION_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATION_NAMESPACE}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationTags.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">${DATE_STYLES}</styleSheet>`,
  };
  sheets.forEach(({ rows }, index) => {
    const rowsXml = typeof rows === 'string' ? rows : rows.map(formatRow).join('');
    parts[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  return zipSync(
    mapValues(parts, (xml) => strToU8(xml)),
    { level: 1 },
  );
}
