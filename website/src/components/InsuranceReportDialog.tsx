import { useInsuranceReport } from '@vitrine/client';
import type { ItemQuery } from '@vitrine/domain';
import { reportPrinter } from '../services/reportPrinter';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';
import { StatRow } from './StatRow';

const BANNER_TONES = {
  unavailable: 'neutral',
  photosMissing: 'warning',
  failed: 'danger',
} as const;

/** Prints the owned dolls that match `query`. Mount it only for a user with the Export pack. */
export function InsuranceReportDialog({
  query,
  onClose,
}: {
  query: ItemQuery;
  onClose: () => void;
}) {
  const { summary, state, printReport, printWithLoadedPhotos } = useInsuranceReport(
    query,
    reportPrinter,
    onClose,
  );
  const canRetry = state.kind === 'photosMissing' || state.kind === 'failed';
  return (
    <Dialog
      title="Insurance report"
      description={summary?.scope}
      onClose={onClose}
      footer={
        <>
          {state.kind === 'photosMissing' && (
            <Button variant="secondary" size="large" onClick={printWithLoadedPhotos}>
              Continue without them
            </Button>
          )}
          <Button
            size="large"
            disabled={state.kind === 'unavailable'}
            isLoading={state.kind === 'working'}
            onClick={printReport}
          >
            {canRetry ? 'Try again' : 'Print or save as PDF'}
          </Button>
        </>
      }
    >
      {summary && (
        <>
          <StatRow stats={Object.values(summary.figures)} />
          <p>
            Lists each doll with its photo, condition, location, cost and value. {summary.valueNote}
          </p>
        </>
      )}
      {state.kind === 'working' && (
        <>
          <ProgressBar label="Creating the report" fraction={state.fraction} />
          <p>{state.message}</p>
        </>
      )}
      {state.kind !== 'idle' && state.kind !== 'working' && (
        <Banner tone={BANNER_TONES[state.kind]}>{state.message}</Banner>
      )}
    </Dialog>
  );
}
