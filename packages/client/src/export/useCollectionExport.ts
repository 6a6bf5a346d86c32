import { createExportCsv, createExportFileName, sortForExport } from '@vitrine/domain';
import { useSession } from '../hooks/ClientProvider';
import { useCollectionStatus } from '../hooks/syncHooks';

export interface ExportFile {
  fileName: string;
  mimeType: 'text/csv';
  text: string;
}

export interface CollectionExport {
  /** False until the collection has loaded; an export would miss dolls before that. */
  isReady: boolean;
  createExportFile: () => Promise<ExportFile>;
}

/** The caller checks the Export pack, and shares or downloads the file. */
export function useCollectionExport(): CollectionExport {
  const session = useSession();
  const isReady = useCollectionStatus() === 'ready';

  async function createExportFile(): Promise<ExportFile> {
    const { owned, wishlist } = session.itemStore.getState();
    const items = [...sortForExport(owned), ...sortForExport(wishlist)];
    return {
      fileName: createExportFileName(Date.now()),
      mimeType: 'text/csv',
      text: await createExportCsv(items, session.locale.decimalSeparator),
    };
  }

  return { isReady, createExportFile };
}
