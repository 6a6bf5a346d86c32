import type { Item, ItemEdit, ItemStatus } from '@vitrine/domain';
import { useStore } from 'zustand';
import { useOfflineMode } from './accountHooks';
import { useSession } from './ClientProvider';

/** Returns the items of one list, unordered. Show them only while the collection is `ready`. */
export function useItems(status: ItemStatus): readonly Item[] {
  return useStore(useSession().itemStore, (state) => state[status]);
}

/** Returns the user's item of a doll. A removed item is returned too, with its `removedAt` set. */
export function useItem(dollId: string): Item | undefined {
  return useStore(useSession().itemStore, (state) => state.itemsById.get(dollId));
}

/** `offline` and `error` mean that there is nothing to show yet. */
export type CollectionStatus = 'loading' | 'offline' | 'error' | 'ready';

export function useCollectionStatus(): CollectionStatus {
  const session = useSession();
  const offlineMode = useOfflineMode();
  return useStore(session.syncStore, ({ status, hasSynced }) => {
    if (hasSynced || (offlineMode.isActive && session.hasCompleteSnapshot())) return 'ready';
    if (status === 'offline') return 'offline';
    return status === 'refused' ? 'error' : 'loading';
  });
}

export interface Connection {
  isOffline: boolean;
  /** The server answers but refuses to sync. */
  isRefused: boolean;
  /** Personal edits, moves and removals; in offline mode they need no connection. */
  canEditItems: boolean;
  /** Adding dolls, catalog edits, photo uploads and imports. */
  canEditCatalog: boolean;
  /** When the changes were last loaded. While online, the listeners keep the data current. */
  lastSyncedAt: number | null;
  retry: () => void;
}

export function useConnection(): Connection {
  const session = useSession();
  const offlineMode = useOfflineMode();
  const status = useStore(session.syncStore, (state) => state.status);
  const lastSyncedAt = useStore(session.settingsStore, (state) => state.lastSyncedAt);
  const isReachable = status === 'online' || status === 'connecting';
  return {
    isOffline: status === 'offline',
    isRefused: status === 'refused',
    canEditItems: isReachable || offlineMode.isActive,
    canEditCatalog: isReachable,
    lastSyncedAt,
    retry: session.restartSync,
  };
}

export function usePendingEditCount(): number {
  return useStore(useSession().queueStore, (state) => state.pendingEdits.length);
}

/** Returns the queued edits that the server could not apply, at most one per doll. */
export function useItemConflicts(): readonly ItemEdit[] {
  return useStore(useSession().queueStore, (state) => state.conflicts);
}
