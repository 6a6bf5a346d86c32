import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import {
  createHistoryEntry,
  diffCatalogFields,
  getFieldsAtVersion,
  listFieldChangeRows,
  type CatalogDoll,
  type CatalogFields,
  type FieldChangeRow,
  type HistoryEntry,
} from '@vitrine/domain';
import { useMemo, useState } from 'react';
import type { Confirmation } from '../forms/confirmation';
import { getErrorMessage } from '../forms/errorMessage';
import { useFormatters } from '../hooks/accountHooks';
import { useSession } from '../hooks/ClientProvider';
import { useConnection } from '../hooks/syncHooks';
import type { Session } from '../session/session';
import { CATALOG_QUERY_KEY, readDoll, readRevisions, updateCatalogDoll } from './catalogRequests';
import { createPagedList } from './pagedList';

const EDITED_MEANWHILE_MESSAGE = 'This doll was just edited. Check its history and try again.';

/** Null for the first page. Every page belongs to the `doll` version that the first page read. */
type HistoryCursor = { doll: CatalogDoll; maxVersion: number } | null;

interface Restoration {
  doll: CatalogDoll;
  fields: CatalogFields;
}

export interface RestoreConfirmation extends Confirmation {
  changes: FieldChangeRow[];
}

async function readHistoryPage(session: Session, dollId: string, cursor: HistoryCursor) {
  const doll = cursor?.doll ?? (await readDoll(session, dollId));
  const revisions = await readRevisions(session, dollId, cursor?.maxVersion ?? doll.version);
  const maxVersion = (revisions.at(-1)?.version ?? 1) - 1;
  return { doll, revisions, nextCursor: maxVersion > 0 ? { doll, maxVersion } : null };
}

/** The revisions of a catalog doll, newest first, and the restoring of one as an ordinary edit. */
export function useCatalogHistory(dollId: string) {
  const session = useSession();
  const formatters = useFormatters();
  const { canEditCatalog } = useConnection();
  const [restoration, setRestoration] = useState<Restoration | null>(null);

  const history = useInfiniteQuery({
    queryKey: [CATALOG_QUERY_KEY, 'history', dollId],
    queryFn: ({ pageParam }) => readHistoryPage(session, dollId, pageParam),
    initialPageParam: null as HistoryCursor,
    getNextPageParam: (page) => page.nextCursor,
  });
  const doll = history.data?.pages[0]?.doll;
  const revisions = useMemo(
    () => history.data?.pages.flatMap((page) => page.revisions) ?? [],
    [history.data],
  );
  const entries = useMemo(
    () => revisions.map((revision) => createHistoryEntry(revision, session.userId, formatters)),
    [revisions, session.userId, formatters],
  );

  const mutation = useMutation({
    mutationFn: async ({ doll: currentDoll, fields }: Restoration) => {
      const { kind } = await updateCatalogDoll(session, currentDoll, fields);
      setRestoration(null);
      if (kind === 'saved') session.showNotice({ message: 'Version restored for everyone.' });
      else session.showNotice({ message: EDITED_MEANWHILE_MESSAGE, tone: 'error' });
    },
  });

  function requestRestore({ version }: HistoryEntry): void {
    if (doll === undefined) return;
    const fields = getFieldsAtVersion(doll, revisions, version);
    if (Object.keys(diffCatalogFields(doll, fields)).length === 0) {
      return session.showNotice({ message: 'The doll already has the details of this version.' });
    }
    mutation.reset();
    setRestoration({ doll, fields });
  }

  const restoreConfirmation: RestoreConfirmation | null = restoration && {
    title: 'Restore this version?',
    message: 'These changes apply for everyone and are saved in the history.',
    changes: listFieldChangeRows(
      diffCatalogFields(restoration.doll, restoration.fields),
      formatters,
    ),
    confirmLabel: 'Restore for everyone',
    isPending: mutation.isPending,
    errorMessage: getErrorMessage(mutation.error),
    confirm: () => mutation.mutate(restoration),
    dismiss: () => setRestoration(null),
  };

  return {
    ...createPagedList(history),
    entries,
    canRestore: (entry: HistoryEntry) => canEditCatalog && entry.version !== doll?.version,
    requestRestore,
    restoreConfirmation,
  };
}
