import { createMatchKey } from '../../catalog/catalogKeys';
import { forEachInSlices } from '../../timeSlicing';
import type { SheetRow } from '../file/sheet';
import type { RejectedRow } from '../importedDoll';
import type { ImportSettings } from '../mapping/importSettings';
import type { ImportTable } from '../mapping/importTable';
import { createRowContext } from './createRowContext';
import { findLimitProblem, type DollDraft } from './dollDraft';
import { mergeDrafts } from './mergeDrafts';
import { readRow, type KeptCell, type MappedColumn } from './readRow';
import { hasShiftedCells, isLayoutRow } from './rowKinds';

export interface ParsedDoll {
  draft: DollDraft;
  matchKey: string;
  /** The first row that names the doll. */
  rowNumber: number;
}

/** The cells of one column that went into personal notes. */
export interface KeptColumn {
  firstCell: KeptCell;
  cellCount: number;
}

export interface ParsedTable {
  /** In file order. */
  dolls: ParsedDoll[];
  rejectedRows: RejectedRow[];
  /** Titles above the header, repeated headers and totals. */
  layoutRowNumbers: number[];
  repeatedRowCount: number;
  keptColumns: KeptColumn[];
}

/** Turns the rows of `table` into dolls. `findMappingErrors` must have found nothing. */
export async function parseDolls(
  table: ImportTable,
  settings: ImportSettings,
  currentYear: number,
): Promise<ParsedTable> {
  const context = createRowContext(table, settings, currentYear);
  const dolls: ParsedDoll[] = [];
  const dollsByIdOrMatchKey = new Map<string, ParsedDoll>();
  const keptColumns = new Map<MappedColumn, KeptColumn>();
  let repeatedRowCount = 0;

  /** Returns the reason if the row is rejected. */
  function addRow(row: SheetRow): string | null {
    if (hasShiftedCells(row, table)) {
      return 'More cells than the header. Put quotation marks around a value that has a comma.';
    }
    const reading = readRow(row, context);
    if (reading.kind === 'rejected') return reading.reason;

    const { dollId } = reading.draft.doll;
    const matchKey = createMatchKey(reading.draft.doll);
    const earlierDoll = dollsByIdOrMatchKey.get(dollId ?? matchKey);
    const draft = earlierDoll ? mergeDrafts(earlierDoll.draft, reading.draft) : reading.draft;
    const limitProblem = findLimitProblem(draft);
    if (limitProblem !== null) return limitProblem;

    if (earlierDoll) {
      earlierDoll.draft = draft;
      repeatedRowCount += 1;
    } else {
      const doll = { draft, matchKey, rowNumber: row.rowNumber };
      dolls.push(doll);
      dollsByIdOrMatchKey.set(matchKey, doll).set(dollId ?? matchKey, doll);
    }
    for (const cell of reading.keptCells) {
      const { firstCell = cell, cellCount = 0 } = keptColumns.get(cell.column) ?? {};
      keptColumns.set(cell.column, { firstCell, cellCount: cellCount + 1 });
    }
    return null;
  }

  const rejectedRows: RejectedRow[] = [];
  const layoutRowNumbers = table.sheet.rows
    .map((row) => row.rowNumber)
    .filter((rowNumber) => rowNumber < (table.headerRow?.rowNumber ?? 0));
  await forEachInSlices(table.rows, (row) => {
    if (isLayoutRow(row, table, settings.targets)) {
      layoutRowNumbers.push(row.rowNumber);
      return;
    }
    const reason = addRow(row);
    if (reason !== null) rejectedRows.push({ rowNumber: row.rowNumber, reason });
  });

  return {
    dolls,
    rejectedRows,
    layoutRowNumbers,
    repeatedRowCount,
    keptColumns: [...keptColumns.values()],
  };
}
