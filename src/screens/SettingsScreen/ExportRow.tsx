import { useCollectionExport } from '@vitrine/client';
import { useServices } from '../../context/ServicesContext';
import { ExportPackRow } from './ExportPackRow';

export function ExportRow() {
  const { sharing } = useServices();
  const { createExportFile } = useCollectionExport();

  async function shareExport(): Promise<void> {
    const { fileName, text } = await createExportFile();
    await sharing.shareCsv(fileName, text);
  }

  return (
    <ExportPackRow
      icon="download-outline"
      title="Export"
      subtitle="Save everything as a CSV"
      shareFile={shareExport}
      failureMessage="The export couldn't be saved. Check that this device has free space."
    />
  );
}
