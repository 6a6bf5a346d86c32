import { useMutation } from '@tanstack/react-query';
import { useCollectionExport, useHasPack } from '@vitrine/client';
import { DEFAULT_ITEM_QUERY } from '@vitrine/domain';
import { documentTextOutline, downloadOutline } from 'ionicons/icons';
import { Button } from '../../components/Button';
import { InsuranceReportButton } from '../../components/InsuranceReportButton';
import { LockedPackBadge } from '../../components/LockedPackBadge';
import { SettingRow } from '../../components/SettingRow';
import { downloadFile } from '../../services/downloadFile';

/** The features of the Export pack. */
export function ExportRows() {
  const hasExportPack = useHasPack('export');
  const { isReady, createExportFile } = useCollectionExport();
  const download = useMutation({
    mutationFn: createExportFile,
    onSuccess: ({ fileName, mimeType, text }) =>
      downloadFile(fileName, new Blob([text], { type: mimeType })),
    throwOnError: true,
  });

  return (
    <>
      <SettingRow icon={downloadOutline} title="Export" description="Save everything as a CSV file">
        {hasExportPack ? (
          <Button
            variant="secondary"
            disabled={!isReady}
            isLoading={download.isPending}
            onClick={() => download.mutate()}
          >
            Download CSV
          </Button>
        ) : (
          <LockedPackBadge product="export" />
        )}
      </SettingRow>
      <SettingRow
        icon={documentTextOutline}
        title="Insurance report"
        description="A PDF with photos and values"
      >
        {hasExportPack ? (
          <InsuranceReportButton query={DEFAULT_ITEM_QUERY}>Create report</InsuranceReportButton>
        ) : (
          <LockedPackBadge product="export" />
        )}
      </SettingRow>
    </>
  );
}
