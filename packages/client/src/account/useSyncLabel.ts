import { formatCount, formatLastSynced } from '@vitrine/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../hooks/ClientProvider';
import { useConnection, usePendingEditCount } from '../hooks/syncHooks';

const REFRESH_INTERVAL_MS = 30_000;

export function useIsSynced(): boolean {
  const isOnline = useStore(useSession().syncStore, (state) => state.status === 'online');
  return usePendingEditCount() === 0 && isOnline;
}

/** Returns text such as "Synced just now" or "2 changes waiting to sync". */
export function useSyncLabel(): string {
  const { lastSyncedAt } = useConnection();
  const pendingEditCount = usePendingEditCount();
  const isSynced = useIsSynced();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (pendingEditCount > 0) return `${formatCount(pendingEditCount, 'change')} waiting to sync`;
  // While online the listeners keep the data current, however old the last load is.
  return formatLastSynced(isSynced ? now : lastSyncedAt, now);
}
