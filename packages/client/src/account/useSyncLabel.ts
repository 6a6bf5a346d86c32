import { formatLastSynced } from '@vitrine/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../hooks/ClientProvider';
import { useConnection, usePendingEditCount } from '../hooks/syncHooks';

const REFRESH_INTERVAL_MS = 30_000;

export function useIsSynced(): boolean {
  const isListening = useStore(useSession().syncStore, (state) => state.isListening);
  return usePendingEditCount() === 0 && isListening;
}

/** Returns text such as "Synced just now" or "Last synced 2 hours ago". */
export function useSyncLabel(): string {
  const { lastSyncedAt } = useConnection();
  const isSynced = useIsSynced();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // The listeners keep the data current, however old the last load is.
  return isSynced ? 'Synced just now' : formatLastSynced(lastSyncedAt, now);
}
