import { escape, mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATION_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
/** The style indexes are 0 general, 1 a built-in date, 2 a custom date and 3 a custom number. */
const STYLES = `
  <numFmts>
    <numFmt numFmtId="164" formatCode="dd\\.mm\\.yyyy"/>
    <numFmt numFmtId="165" formatCode="0 &quot;days&quot;"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs>`;

/** `{ serialDate }` is a number with a date format. */
type Cell = string | number | { serialDate: number };

export interface WorkbookSheet {
  name: string;
  /** Cell values, at most 26 per row, or the XML content of `sheetData`. */
  rows: Cell[][] | string;
  isHidden?: boolean;
}

/** Appends a text cell's value to `sharedStrings`. */
function formatCell(cell: Cell, address: string, sharedStrings: string[]): string {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${address}" s="1"><v>${cell.serialDate}</v></c>`;
  return `<c r="${address}" t="s"><v>${sharedStrings.push(cell) - 1}</v></c>`;
}

function formatRow(cells: Cell[], rowNumber: number, sharedStrings: string[]): string {
  const cellsXml = cells.map((cell, index) =>
    formatCell(cell, String.fromCharCode(65 + index) + rowNumber, sharedStrings),
  );
  return `<row r="${rowNumber}">${cellsXml.join('')}</row>`;
}

/** Returns a minimal .xlsx file, for tests and benchmarks. */
export function createWorkbook(
  sheets: WorkbookSheet[],
  { hasDatesFrom1904 = false } = {},
): Uint8Array {
  const sheetTags = sheets.map(
    ({ name, isHidden }, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" state="${isHidden ? 'hidden' : 'visible'}" r:id="sheet${index}"/>`,
  );
  const relationTags = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="sheet${index}" Type="${RELATION_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATION_NAMESPACE}"><workbookPr date1904="${hasDatesFrom1904}"/><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationTags.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">${STYLES}</styleSheet>`,
  };
  const sharedStrings: string[] = [];
  sheets.forEach(({ rows }, index) => {
    const rowsXml =
      typeof rows === 'string'
        ? rows
        : rows.map((cells, rowIndex) => formatRow(cells, rowIndex + 1, sharedStrings)).join('');
    parts[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  const stringTags = sharedStrings.map((text) => `<si><t>${escape(text)}</t></si>`);
  parts['xl/sharedStrings.xml'] = `<sst xmlns="${MAIN_NAMESPACE}">${stringTags.join('')}</sst>`;
  return zipSync(
    mapValues(parts, (xml) => strToU8(xml)),
    { level: 1 },
  );
}
