import {
  describeImportPlan,
  formatCount,
  listDollsToImport,
  readSpreadsheet,
  type ImportFile,
  type ImportPlan,
  type ImportReview,
  type MappingErrors,
} from '@vitrine/domain';
import { noop } from 'es-toolkit';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useSession } from '../hooks/ClientProvider';
import { getFailureMessage } from '../requests/requestResult';
import { createImportRun, type ImportRun } from './importRun';
import { planImport } from './planImport';
import { useColumnMapping, type ColumnMapping } from './useColumnMapping';

const UNOPENED_FILE_MESSAGE = 'That file couldn’t be opened. Try choosing it again.';
const UNSTARTED_MESSAGE = 'Nothing has been added yet. Your column choices will be lost.';
const UNFINISHED_MESSAGE =
  'The dolls added so far stay. Import the same file again to add the rest.';

export interface ReviewedPlan extends ImportReview {
  plan: ImportPlan;
  canImport: boolean;
  importLabel: string;
  rejectedRowsTitle: string;
}

export type ImportStep =
  | { name: 'file'; index: 0 }
  | { name: 'columns'; index: 1; mapping: ColumnMapping; errors: MappingErrors }
  | { name: 'matching'; index: 2; progress: number }
  | { name: 'review'; index: 2; review: ReviewedPlan }
  | { name: 'result'; index: 2; run: ImportRun };

function createReviewedPlan(plan: ImportPlan): ReviewedPlan {
  const dollCount = listDollsToImport(plan).length;
  return {
    ...describeImportPlan(plan),
    plan,
    canImport: dollCount > 0,
    importLabel: dollCount > 0 ? `Import ${formatCount(dollCount, 'doll')}` : 'Nothing to import',
    rejectedRowsTitle: `${formatCount(plan.rejectedRows.length, 'row')} will be skipped`,
  };
}

const subscribeToNothing = () => noop;

export type ImportFlow = ReturnType<typeof useImportFlow>;

/** The state of the import screens: choose a file, match columns, review, import. */
export function useImportFlow() {
  const session = useSession();
  const { mapping, showSpreadsheet } = useColumnMapping();
  const [isReading, setIsReading] = useState(false);
  const [matchProgress, setMatchProgress] = useState<number | null>(null);
  const [hasRequestedReview, setHasRequestedReview] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [review, setReview] = useState<ReviewedPlan | null>(null);
  const [run, setRun] = useState<ImportRun | null>(null);
  const matching = useRef<AbortController>(null);
  const isRunUnfinished = useSyncExternalStore(run?.store.subscribe ?? subscribeToNothing, () =>
    ['importing', 'interrupted'].includes(run?.store.getState().status ?? ''),
  );

  useEffect(() => () => matching.current?.abort(), []);
  useEffect(() => {
    void run?.sendDolls();
    return run?.requestPause;
  }, [run]);

  /** `pickFile` resolves to null when the user cancels. */
  async function chooseFile(pickFile: () => Promise<ImportFile | null>): Promise<void> {
    const file = await pickFile().catch(() => setErrorMessage(UNOPENED_FILE_MESSAGE));
    if (!file) return;
    setErrorMessage(null);
    setIsReading(true);
    const result = await readSpreadsheet(file);
    setIsReading(false);
    if (result.kind === 'refused') return setErrorMessage(result.message);
    setHasRequestedReview(false);
    showSpreadsheet({ fileName: file.name, tables: result.tables });
  }

  async function showReview(): Promise<void> {
    setHasRequestedReview(true);
    if (!mapping || Object.keys(mapping.errors).length > 0) return;
    matching.current?.abort();
    matching.current = new AbortController();
    const { signal } = matching.current;
    setErrorMessage(null);
    setMatchProgress(0);
    const result = await planImport(session, { ...mapping, signal, onProgress: setMatchProgress });
    if (signal.aborted) return;
    setMatchProgress(null);
    if (result.kind === 'ok') setReview(createReviewedPlan(result.value));
    else setErrorMessage(getFailureMessage(result));
  }

  function getStep(): ImportStep {
    if (run) return { name: 'result', index: 2, run };
    if (review) return { name: 'review', index: 2, review };
    if (matchProgress !== null) return { name: 'matching', index: 2, progress: matchProgress };
    if (!mapping) return { name: 'file', index: 0 };
    return { name: 'columns', index: 1, mapping, errors: hasRequestedReview ? mapping.errors : {} };
  }

  function getLeaveWarning(): string | null {
    if (run) return isRunUnfinished ? UNFINISHED_MESSAGE : null;
    return mapping ? UNSTARTED_MESSAGE : null;
  }

  return {
    step: getStep(),
    isReading,
    /** Why the last file or lookup failed. */
    errorMessage,
    /** What leaving now would cost; null if nothing. */
    leaveWarning: getLeaveWarning(),
    chooseFile,
    showReview,
    /** Goes back to the column mapping, from a later step. */
    showColumns(): void {
      matching.current?.abort();
      setMatchProgress(null);
      setRun(null);
      setReview(null);
    },
    startImport(): void {
      if (review) setRun((startedRun) => startedRun ?? createImportRun(session, review.plan));
    },
  };
}
