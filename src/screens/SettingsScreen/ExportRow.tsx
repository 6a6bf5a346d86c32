import { useMutation } from '@tanstack/react-query';
import { useCollectionExport, useHasPack, useSession } from '@vitrine/client';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { usePackGate } from '../../hooks/usePackGate';
import { RowSpinner } from './RowSpinner';

const FAILURE_MESSAGE = "The export couldn't be saved. Check that this device has free space.";

export function ExportRow() {
  const { showNotice } = useSession();
  const { sharing } = useServices();
  const hasPack = useHasPack('export');
  const runWithPack = usePackGate();
  const { isReady, createExportFile } = useCollectionExport();
  const { mutate: shareExport, isPending } = useMutation({
    async mutationFn() {
      const { fileName, text } = await createExportFile();
      await sharing.shareCsv(fileName, text);
    },
    onError: () => showNotice({ tone: 'error', message: FAILURE_MESSAGE }),
  });

  return (
    <ListRow
      icon="download-outline"
      title="Export"
      subtitle="Save everything as a CSV"
      isLocked={!hasPack}
      trailing={isPending ? <RowSpinner /> : undefined}
      disabled={isPending || !isReady}
      onPress={() => runWithPack('export', shareExport)}
    />
  );
}
