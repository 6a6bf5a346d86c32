import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../clientOptions';
import type { SyncState } from '../sync/syncLoop';
import type { OpenPurchase } from './openPurchases';

const FIRST_DELAY_MS = 1000;
/** A pending payment can take days, and each attempt costs the server a request to the store. */
const MAX_DELAY_MS = 5 * 60_000;

/** Calls `resubmit` with exponential backoff while the app is online and a purchase is open. */
export function startResubmission(
  syncStore: StoreApi<SyncState>,
  purchaseStore: StoreApi<{ purchases: OpenPurchase[] }>,
  resubmit: () => Promise<void>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let delayMs = FIRST_DELAY_MS;
  let isStopped = false;

  function scheduleAttempt(): void {
    const hasOpenPurchase = purchaseStore.getState().purchases.length > 0;
    if (!hasOpenPurchase) delayMs = FIRST_DELAY_MS;
    const isOnline = syncStore.getState().status === 'online';
    if (isStopped || timer !== null || !hasOpenPurchase || !isOnline) return;
    timer = setTimeout(runAttempt, delayMs);
  }

  async function runAttempt(): Promise<void> {
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    await resubmit();
    timer = null;
    scheduleAttempt();
  }

  const unsubscribes = [
    syncStore.subscribe(scheduleAttempt),
    purchaseStore.subscribe(scheduleAttempt),
  ];
  scheduleAttempt();

  return () => {
    isStopped = true;
    if (timer !== null) clearTimeout(timer);
    for (const unsubscribe of unsubscribes) unsubscribe();
  };
}
