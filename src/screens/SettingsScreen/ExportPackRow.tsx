import { useMutation } from '@tanstack/react-query';
import { useCollectionStatus, useHasPack, useSession } from '@vitrine/client';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { usePackGate } from '../../hooks/usePackGate';
import { RowSpinner } from './RowSpinner';
import { UnlockBadge } from './UnlockBadge';

interface ExportPackRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Creates the file and opens the share sheet. */
  shareFile: () => Promise<void>;
  failureMessage: string;
}

/** A feature of the Export pack. It waits for the whole collection, so that no file is partial. */
export function ExportPackRow({ shareFile, failureMessage, ...row }: ExportPackRowProps) {
  const { showNotice } = useSession();
  const hasPack = useHasPack('export');
  const isCollectionReady = useCollectionStatus() === 'ready';
  const runWithPack = usePackGate();
  const { mutate, isPending } = useMutation({
    mutationFn: shareFile,
    onError: () => showNotice({ tone: 'error', message: failureMessage }),
  });

  return (
    <ListRow
      {...row}
      trailing={hasPack ? isPending ? <RowSpinner /> : undefined : <UnlockBadge />}
      disabled={isPending || !isCollectionReady}
      onPress={() => runWithPack('export', mutate)}
    />
  );
}
