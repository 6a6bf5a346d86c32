import { formatCount, type ItemStatus, type RejectedRow } from '@vitrine/domain';
import { useStore } from 'zustand';
import { describeImportRun, type ImportRunWording } from './describeImportRun';
import type { ImportRun, ImportRunStatus } from './importRun';

export const UNDO_IMPORT_WORDING = {
  title: 'Undo this import?',
  message:
    'The dolls it added are removed from your lists, except any that you have edited since. New entries stay in the shared catalog.',
  confirmLabel: 'Remove the dolls',
} as const;

export interface ImportResult extends ImportRunWording {
  status: ImportRunStatus;
  /** `perform` is null where the button leads away: to the dolls, or back to the columns. */
  mainAction: { label: string; perform: (() => void) | null };
  isMainActionPending: boolean;
  canUndo: boolean;
  /** The list to open afterwards: the wishlist if every added doll is on it. */
  mainStatus: ItemStatus;
  /** Listed once the import is complete. */
  rejectedRows: readonly RejectedRow[];
  rejectedRowsTitle: string;
}

function getMainAction(run: ImportRun, status: ImportRunStatus): ImportResult['mainAction'] {
  switch (status) {
    case 'importing':
      return { label: 'Pause', perform: run.requestPause };
    case 'interrupted':
      return { label: 'Continue import', perform: run.sendDolls };
    case 'imported':
      return { label: 'See my dolls', perform: null };
    case 'undoing':
      return { label: 'Undoing…', perform: run.undoImport };
    case 'undoInterrupted':
      return { label: 'Finish undo', perform: run.undoImport };
    case 'undone':
      return { label: 'Match columns again', perform: null };
  }
}

/** Follows a running or finished import. */
export function useImportResult(run: ImportRun): ImportResult {
  const state = useStore(run.store);
  const { status, addedDolls } = state;
  const rejectedRows = status === 'imported' ? run.plan.rejectedRows : [];
  return {
    ...describeImportRun(run, state),
    status,
    mainAction: getMainAction(run, status),
    isMainActionPending: status === 'undoing' || (status === 'importing' && state.isPauseRequested),
    mainStatus:
      addedDolls.length > 0 && addedDolls.every((doll) => doll.status === 'wishlist')
        ? 'wishlist'
        : 'owned',
    // After a lost response the server can hold dolls that `addedDolls` does not list.
    canUndo: status === 'interrupted' || (status === 'imported' && addedDolls.length > 0),
    rejectedRows,
    rejectedRowsTitle: `${formatCount(rejectedRows.length, 'row was', 'rows were')} skipped`,
  };
}
