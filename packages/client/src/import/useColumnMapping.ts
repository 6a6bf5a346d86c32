import {
  assignTarget,
  createImportSettings,
  createImportTable,
  findMappingErrors,
  findMappingGaps,
  formatCount,
  type ImportSettings,
  type ImportTable,
  type ImportTarget,
  type MappingGaps,
} from '@vitrine/domain';
import { useMemo, useState } from 'react';

export interface Spreadsheet {
  fileName: string;
  tables: [ImportTable, ...ImportTable[]];
}

interface MappingState {
  spreadsheet: Spreadsheet;
  table: ImportTable;
  settings: ImportSettings;
}

/** Returns the wording of the brand input, or null if every row has a brand. */
function describeBrandField({ brandSource, rowWithoutBrandCount }: MappingGaps) {
  switch (brandSource) {
    case 'none':
      return {
        label: 'Brand for all dolls',
        hint: 'Type one, or choose Brand for one of your columns below.',
        isRequired: true,
      };
    case 'manufacturer':
      return {
        label: 'Brand for all dolls',
        hint: 'Leave this empty to use each doll’s manufacturer as its brand.',
        isRequired: false,
      };
    case 'column':
      if (rowWithoutBrandCount === 0) return null;
      return {
        label: 'Brand for rows without one',
        hint: `Leave this empty to skip ${formatCount(rowWithoutBrandCount, 'row')}.`,
        isRequired: false,
      };
  }
}

/** Holds the chosen file and the user's answers about it. `mapping` is null without a file. */
export function useColumnMapping() {
  const [state, setState] = useState<MappingState | null>(null);
  const table = state?.table;
  const targets = state?.settings.targets;
  const gaps = useMemo(() => table && targets && findMappingGaps(table, targets), [table, targets]);

  function showTable(spreadsheet: Spreadsheet, newTable = spreadsheet.tables[0]): void {
    setState({ spreadsheet, table: newTable, settings: createImportSettings(newTable) });
  }

  function createMapping(currentState: MappingState, currentGaps: MappingGaps) {
    const { spreadsheet, table, settings } = currentState;
    const changeSettings = (changes: Partial<ImportSettings>) =>
      setState({ ...currentState, settings: { ...settings, ...changes } });
    const rowCountText = formatCount(table.rows.length, 'row');
    return {
      fileName: spreadsheet.fileName,
      sizeText: `${rowCountText} · ${formatCount(table.columns.length, 'column')}`,
      previewLabel: `Preview ${rowCountText}`,
      sheetOptions: spreadsheet.tables.map(({ sheet }) => ({
        value: sheet.name,
        label: sheet.name,
      })),
      table,
      settings,
      errors: findMappingErrors(currentGaps, settings),
      brandField: describeBrandField(currentGaps),
      dateOrderHint:
        currentGaps.ambiguousDate && `${currentGaps.ambiguousDate} can be read both ways.`,
      hasStatusColumn: settings.targets.includes('status'),
      changeSettings,
      setTarget: (columnIndex: number, target: ImportTarget) =>
        changeSettings({ targets: assignTarget(settings.targets, columnIndex, target) }),
      setHasHeader: (hasHeader: boolean) =>
        showTable(spreadsheet, createImportTable(table.sheet, hasHeader)),
      selectSheet: (sheetName: string) =>
        showTable(
          spreadsheet,
          spreadsheet.tables.find(({ sheet }) => sheet.name === sheetName),
        ),
    };
  }

  return { mapping: state && gaps ? createMapping(state, gaps) : null, showSpreadsheet: showTable };
}

export type ColumnMapping = NonNullable<ReturnType<typeof useColumnMapping>['mapping']>;
