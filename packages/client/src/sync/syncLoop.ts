import { createStore } from 'zustand/vanilla';
import { convertToFailure } from '../requests/convertToFailure';
import { getRetryDelayMs, waitForAbort } from '../requests/sendRequest';
import { COMMIT_MARGIN_MS, type createChangeReceiver } from './changeReceiver';

export interface SyncState {
  /** `refused`: the server answers, but rejects the account's reads. */
  status: 'connecting' | 'online' | 'offline' | 'refused';
  /** Whether the collection has been brought up to date since the session opened. */
  hasSynced: boolean;
  /** Whether changes arrive live. A network can allow requests and still block the listeners. */
  isListening: boolean;
}

interface Dependencies {
  receiver: ReturnType<typeof createChangeReceiver>;
  /** Called after each successful load. */
  onOnline: () => void;
}

/** Repeats "load the changes, then listen" until stopped, with backoff after a failure. */
export function createSyncLoop({ receiver, onOnline }: Dependencies) {
  const store = createStore<SyncState>(() => ({
    status: 'connecting',
    hasSynced: false,
    isListening: false,
  }));
  let controller = new AbortController();

  async function runLoop(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        await receiver.loadChanges(signal);
        if (signal.aborted) return;
        failureCount = 0;
        const listening = receiver
          .listenForChanges(signal, () => store.setState({ isListening: true }))
          .then(() => store.setState({ isListening: false }));
        store.setState({ status: 'online', hasSynced: true });
        onOnline();
        // A burst interrupts the listeners at once; the cursor passes it only after the margin.
        await Promise.all([listening, waitForAbort(signal, COMMIT_MARGIN_MS)]);
      } catch (error) {
        if (signal.aborted) return;
        const isOffline = convertToFailure(error).kind === 'offline';
        store.setState({ status: isOffline ? 'offline' : 'refused' });
        await waitForAbort(signal, getRetryDelayMs(++failureCount));
      }
    }
  }

  return {
    store,
    stopSync: () => controller.abort(),

    restartSync(): void {
      controller.abort();
      controller = new AbortController();
      void runLoop(controller.signal);
    },
  };
}
