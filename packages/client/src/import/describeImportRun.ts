import { describeUnchangedDolls, formatCount, formatImportTotals } from '@vitrine/domain';
import { getFailureMessage } from '../requests/requestResult';
import type { ImportRun, ImportRunState } from './importRun';

export interface ImportRunWording {
  title: string;
  message: string;
  /** From 0 to 1; null when no work is under way or left to do. */
  progress: number | null;
  errorMessage: string | null;
}

function describeSummary(run: ImportRun, { addedDolls }: ImportRunState) {
  const unchangedCount = run.plan.dolls.length - addedDolls.length;
  const sentences = [
    addedDolls.length > 0 && `Added ${formatImportTotals(addedDolls)}.`,
    unchangedCount > 0 && describeUnchangedDolls(unchangedCount),
  ];
  return {
    title: addedDolls.length > 0 ? 'Your dolls are in' : 'Nothing new to add',
    message: sentences.filter(Boolean).join(' '),
    progress: null,
  };
}

function describeStatus(run: ImportRun, state: ImportRunState) {
  const { status, sentCount, removedCount, addedDolls } = state;
  const sentText = `${sentCount.toLocaleString('en-US')} of ${formatCount(run.dollCount, 'doll')}`;
  const sentFraction = sentCount / run.dollCount;
  const removedText = `${formatCount(removedCount, 'doll')} removed so far.`;
  const removedFraction = Math.min(1, removedCount / Math.max(1, addedDolls.length));
  switch (status) {
    case 'importing':
      return { title: 'Importing your dolls', message: sentText, progress: sentFraction };
    case 'interrupted':
      return {
        title: 'Import paused',
        message: `${sentText} done. Continue when you’re ready: nothing is added twice.`,
        progress: sentFraction,
      };
    case 'imported':
      return describeSummary(run, state);
    case 'undoing':
      return { title: 'Undoing the import', message: removedText, progress: removedFraction };
    case 'undoInterrupted':
      return { title: 'Undo isn’t finished', message: removedText, progress: removedFraction };
    case 'undone':
      return {
        title: 'Import undone',
        message: 'The dolls it added are off your lists, except any that you have edited since.',
        progress: null,
      };
  }
}

export function describeImportRun(run: ImportRun, state: ImportRunState): ImportRunWording {
  return {
    ...describeStatus(run, state),
    errorMessage: state.failure && getFailureMessage(state.failure),
  };
}
