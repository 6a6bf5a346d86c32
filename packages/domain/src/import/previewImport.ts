import { readSpreadsheet, type ImportFile } from './file/readSpreadsheet';
import type { ImportedDoll, RejectedRow } from './importedDoll';
import {
  createImportSettings,
  findMappingErrors,
  findMappingGaps,
  type ImportSettings,
} from './mapping/importSettings';
import { hasTitleColumn } from './mapping/importTable';
import { finishDraft } from './rows/dollDraft';
import { parseDolls } from './rows/parseDolls';

export interface ImportAnswers extends Partial<Omit<ImportSettings, 'targets'>> {
  sheetName?: string;
}

export type ImportPreview =
  | { kind: 'parsed'; dolls: ImportedDoll[]; rejectedRows: RejectedRow[] }
  | { kind: 'refused'; message: string };

/** Runs the parser with the automatic mapping. A question that `answers` leaves open refuses. */
export async function previewImport(
  file: ImportFile,
  { sheetName, ...answers }: ImportAnswers,
  currentYear: number,
): Promise<ImportPreview> {
  const result = await readSpreadsheet(file);
  if (result.kind === 'refused') return result;

  const { tables } = result;
  const table = sheetName ? tables.find(({ sheet }) => sheet.name === sheetName) : tables[0];
  if (!table || (!sheetName && tables.filter(hasTitleColumn).length > 1)) {
    const names = tables.map(({ sheet }) => `“${sheet.name}”`).join(', ');
    return { kind: 'refused', message: `Choose one of this workbook’s sheets: ${names}.` };
  }

  const settings = { ...createImportSettings(table), ...answers };
  const errors = findMappingErrors(findMappingGaps(table, settings.targets), settings);
  const [message] = Object.values(errors);
  if (message !== undefined) return { kind: 'refused', message };

  const { dolls, rejectedRows } = await parseDolls(table, settings, currentYear);
  return { kind: 'parsed', dolls: dolls.map(({ draft }) => finishDraft(draft)), rejectedRows };
}
