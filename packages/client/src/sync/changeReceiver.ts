import type { Item } from '@vitrine/domain';
import { unwrapResult } from '../requests/requestResult';
import type { Operation, RequestOptions, SendRequest } from '../requests/sendRequest';
import type { AccountSettings } from './accountSettings';
import type { ItemCache } from './itemCache';
import type { ItemPage, RemoteAccount } from './remoteAccount';

/** A write is assumed to be readable at most this long after its server timestamp. */
export const COMMIT_MARGIN_MS = 5000;
/** A full page is several hundred kilobytes. */
const PAGE_TIMEOUT_FACTOR = 6;

interface Dependencies {
  remote: RemoteAccount;
  sendRequest: SendRequest;
  cache: ItemCache;
  settings: AccountSettings;
}

/** Creates the steps that bring the server's changes to this device. Each throws on a failure. */
export function createChangeReceiver({ remote, sendRequest, cache, settings }: Dependencies) {
  async function load<Value>(operation: Operation<Value>, options: RequestOptions): Promise<Value> {
    return unwrapResult(await sendRequest(operation, options));
  }

  async function loadChangedItems(serverTime: number, signal: AbortSignal): Promise<void> {
    // Later writes may still be committing, so the cursor stays behind them and they are read again.
    const settledTime = serverTime - COMMIT_MARGIN_MS;
    const items: Item[] = [];
    let loadPage: ItemPage['loadNextPage'] = () => remote.loadItemPage(cache.getCursor());
    try {
      while (loadPage) {
        const page: ItemPage = await load(loadPage, { signal, timeoutFactor: PAGE_TIMEOUT_FACTOR });
        items.push(...page.items);
        loadPage = page.loadNextPage;
      }
    } finally {
      // An interrupted pass resumes at its last timestamp, which further items may share.
      const readUntil = loadPage ? (items.at(-1)?.syncedAt ?? 0) - 1 : Infinity;
      cache.mergeReadItems(items);
      cache.advanceCursor(Math.min(settledTime, readUntil));
    }
    cache.markComplete();
  }

  async function loadSettings(signal: AbortSignal): Promise<void> {
    const [profile, products] = await Promise.all([
      load(() => remote.loadProfile(settings.defaultProfile), { signal }),
      load(() => remote.loadProducts(), { signal }),
    ]);
    settings.setProducts(products);
    settings.setServerProfile(profile);
  }

  return {
    /** Loads the settings, and in pages the items that changed since the cursor. */
    async loadChanges(signal: AbortSignal): Promise<void> {
      const serverTime = await load(() => remote.getServerTime(), { signal });
      await Promise.all([loadSettings(signal), loadChangedItems(serverTime, signal)]);
      settings.setLastSyncedAt(Date.now());
    },

    /** Applies live changes. Resolves when the listeners are interrupted or `signal` aborts. */
    listenForChanges(signal: AbortSignal, onConnect: () => void): Promise<void> {
      return new Promise((resolve) => {
        const unsubscribe = remote.listenForChanges(cache.getCursor(), {
          onProfile: settings.setServerProfile,
          onProducts: settings.setProducts,
          onItems: cache.mergeReadItems,
          onConnect,
          onInterrupt: stopListening,
        });
        signal.addEventListener('abort', stopListening);

        function stopListening(): void {
          signal.removeEventListener('abort', stopListening);
          unsubscribe();
          resolve();
        }
      });
    },
  };
}
