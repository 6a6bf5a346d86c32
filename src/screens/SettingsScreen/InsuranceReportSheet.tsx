import { useInsuranceReport, type ReportPrinter } from '@vitrine/client';
import { useServices } from '../../context/ServicesContext';
import { useBrowseQuery } from '../../store/browseStore';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';

/** Prints at about 240 dots per inch. */
const PHOTO_EDGE_PIXELS = 168;
/** Android's WebView loads at most 15 MiB of HTML, and an embedded photo takes about 5 kB. */
const MAX_PHOTO_COUNT = 1500;

const BANNER_TONES = { unavailable: 'info', photosMissing: 'warning', failed: 'danger' } as const;

function useReportPrinter(): ReportPrinter {
  const { photoEncoder, sharing } = useServices();
  return {
    maxPhotoCount: MAX_PHOTO_COUNT,
    loadPhoto: (uri) => photoEncoder.encodeDataUrl(uri, PHOTO_EDGE_PIXELS),
    printDocument: (title, html) => sharing.sharePdf(`${title}.pdf`, html),
  };
}

/** Shares a PDF of the dolls that Collection shows. It is open while mounted. */
export function InsuranceReportSheet({ onClose }: { onClose: () => void }) {
  const query = useBrowseQuery('owned');
  const { summary, state, printReport, printWithLoadedPhotos } = useInsuranceReport(
    query,
    useReportPrinter(),
    onClose,
  );
  const canRetry = state.kind === 'photosMissing' || state.kind === 'failed';
  return (
    <Sheet
      isOpen
      title="Insurance report"
      subtitle={summary?.scope}
      onClose={onClose}
      footer={
        <>
          <Button
            label={canRetry ? 'Try again' : 'Create PDF'}
            disabled={state.kind === 'unavailable'}
            isLoading={state.kind === 'working'}
            onPress={printReport}
          />
          {state.kind === 'photosMissing' && (
            <Button
              label="Continue without them"
              variant="secondary"
              onPress={printWithLoadedPhotos}
            />
          )}
        </>
      }
    >
      {summary && (
        <>
          <StatRow
            stats={[summary.figures.dolls, summary.figures.pieces, summary.figures.totalValue]}
          />
          <Text color="textSecondary">
            Lists each doll with its photo, condition, location, cost and value. {summary.valueNote}
          </Text>
        </>
      )}
      {state.kind === 'working' && (
        <>
          <ProgressBar label="Creating the report" progress={state.fraction} />
          <Text variant="footnote" color="textSecondary">
            {state.message}
          </Text>
        </>
      )}
      {state.kind !== 'idle' && state.kind !== 'working' && (
        <Banner
          tone={BANNER_TONES[state.kind]}
          icon="alert-circle-outline"
          message={state.message}
        />
      )}
    </Sheet>
  );
}
