import { omit } from 'es-toolkit';
import { EMPTY_CATALOG_FIELDS } from '../../catalog/catalogDoll';
import { unescapeCellText } from '../../export/cellEscaping';
import { EMPTY_PERSONAL_FIELDS, type ItemStatus } from '../../items/item';
import { MAX_SHORT_TEXT_LENGTH } from '../../limits';
import { randomIdSchema } from '../../values/randomId';
import type { SheetRow } from '../file/sheet';
import type { ImportedDoll } from '../importedDoll';
import type { ImportColumn } from '../mapping/importTable';
import type { ImportTarget } from '../mapping/importTargets';
import { cleanCellText, isNoValueMark } from './cellText';
import type { DollDraft } from './dollDraft';
import { readCell, type CellFormats } from './readCell';

export interface MappedColumn extends ImportColumn {
  target: Exclude<ImportTarget, 'skip'>;
  /** True if the column's text goes into personal notes without the column's name. */
  isPlainNotes: boolean;
}

export interface RowContext {
  columns: MappedColumn[];
  formats: CellFormats;
  defaultBrand: string;
  usesManufacturerAsBrand: boolean;
  defaultStatus: ItemStatus;
}

/** A cell that went into personal notes because its column or value matches no field. */
export interface KeptCell {
  column: MappedColumn;
  rowNumber: number;
  text: string;
}

export type RowReading =
  { kind: 'doll'; draft: DollDraft; keptCells: KeptCell[] } | { kind: 'rejected'; reason: string };

const EMPTY_DOLL: ImportedDoll = {
  ...omit(EMPTY_CATALOG_FIELDS, ['imageKey']),
  status: 'owned',
  ...EMPTY_PERSONAL_FIELDS,
  addedAt: null,
  dollId: null,
};

function findRequiredFieldProblem(
  name: 'title' | 'brand',
  doll: ImportedDoll,
  keptCells: KeptCell[],
): string | null {
  const keptText = keptCells.find(({ column }) => column.target === name)?.text ?? '';
  if (keptText.length > MAX_SHORT_TEXT_LENGTH) {
    return `The ${name} is longer than ${MAX_SHORT_TEXT_LENGTH} characters.`;
  }
  return doll[name] === '' ? `No ${name}.` : null;
}

export function readRow({ rowNumber, cells }: SheetRow, context: RowContext): RowReading {
  const doll = { ...EMPTY_DOLL, brand: context.defaultBrand, status: context.defaultStatus };
  const plainNotes: string[] = [];
  const keptCells: KeptCell[] = [];
  // A row of Vitrine's own export holds stored values, which must come back unchanged.
  const isExported = context.columns.some(
    ({ target, index }) => target === 'dollId' && randomIdSchema.safeParse(cells[index]).success,
  );

  for (const column of context.columns) {
    const { target, index, label } = column;
    const cell = cells[index];
    if (!cell) continue;
    const isMultiline = target === 'personalNotes' || target === 'notes';
    const text = isExported ? unescapeCellText(cell) : cleanCellText(cell, isMultiline);
    if (text === '') continue;

    if (column.isPlainNotes) {
      plainNotes.push(text);
    } else if (target === 'personalNotes' || (!isExported && isNoValueMark(text))) {
      keptCells.push({ column, rowNumber, text });
    } else {
      const { value, isComplete } = readCell(text, target, label, context.formats);
      if (value !== null) Object.assign(doll, { [target]: value });
      if (!isComplete) keptCells.push({ column, rowNumber, text });
    }
  }
  if (context.usesManufacturerAsBrand) doll.brand ||= doll.manufacturer ?? '';

  const reason =
    findRequiredFieldProblem('title', doll, keptCells) ??
    findRequiredFieldProblem('brand', doll, keptCells);
  if (reason !== null) return { kind: 'rejected', reason };

  const labelledNotes = keptCells.map(({ column, text }) => `${column.label}: ${text}`);
  const noteEntries = [...plainNotes, ...labelledNotes];
  return { kind: 'doll', draft: { doll, noteEntries }, keptCells };
}
