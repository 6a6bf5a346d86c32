import {
  createDefaultProfile,
  type CatalogDoll,
  type Product,
  type Profile,
} from '@vitrine/domain';
import { union } from 'es-toolkit';
import type { ClientOptions } from '../clientOptions';
import {
  DEFAULT_REQUEST_TIMEOUT_MS,
  runWithTimeout,
  type SendRequest,
} from '../requests/sendRequest';
import type { AccountStorage } from '../storage/accountStorage';
import { openAccountSettings, type AccountSettingsState } from './accountSettings';
import { createChangeReceiver } from './changeReceiver';
import { createChangeSender } from './changeSender';
import { openEditQueue } from './editQueue';
import { openItemCache } from './itemCache';
import { createItemEditor } from './itemEditor';
import { createItemView } from './itemView';
import type { RemoteAccount } from './remoteAccount';
import { createSyncLoop } from './syncLoop';

export interface AccountSyncOptions extends Pick<
  ClientOptions,
  'supportsOfflineMode' | 'networkMonitor' | 'appStateMonitor' | 'locale' | 'requestTimeoutMs'
> {
  remote: RemoteAccount;
  storage: AccountStorage;
  createRandomId: () => string;
  /** Runs before each request, and rejects unless the account is the signed-in one. */
  verifyIdentity: () => Promise<unknown>;
}

export type AccountSync = Awaited<ReturnType<typeof openAccountSync>>;

/** Loads an account's local data and keeps it in sync with the server until `close`. */
export async function openAccountSync(options: AccountSyncOptions) {
  const { remote, storage, requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS } = options;
  const [settings, queue, cache] = await Promise.all([
    openAccountSettings(storage, createDefaultProfile(options.locale.currencyCode)),
    openEditQueue(storage),
    openItemCache(storage, options.createRandomId),
  ]);
  const view = createItemView(cache, queue);
  const lifetime = new AbortController();
  let hasNetwork = true;

  const sendSyncRequest: SendRequest = async (operation, requestOptions = {}) => {
    const { timeoutMs = requestTimeoutMs, timeoutFactor = 1 } = requestOptions;
    const parentSignal = requestOptions.signal ?? lifetime.signal;
    if (!hasNetwork) return { kind: 'offline' };
    const verifiedOperation = (signal: AbortSignal) =>
      options.verifyIdentity().then(() => operation(signal));
    return runWithTimeout(verifiedOperation, timeoutMs * timeoutFactor, parentSignal);
  };

  /** A request outside the sync loop. When it gets no response, the loop checks the connection. */
  const sendRequest: SendRequest = async (operation, requestOptions) => {
    const result = await sendSyncRequest(operation, requestOptions);
    if (result.kind === 'offline') checkConnection();
    return result;
  };

  const sendChanges = createChangeSender({
    remote,
    sendRequest: sendSyncRequest,
    cache,
    queue,
    settings,
    onFirstFailure: checkConnection,
    onProfileRefused: restartSync,
    signal: lifetime.signal,
  });
  const loop = createSyncLoop({
    receiver: createChangeReceiver({ remote, sendRequest: sendSyncRequest, cache, settings }),
    onOnline: sendChanges,
  });

  function restartSync(): void {
    if (!lifetime.signal.aborted) loop.restartSync();
  }

  /** Counts as offline until the sync loop gets a response. */
  function checkConnection(): void {
    if (loop.store.getState().status !== 'online') return;
    loop.store.setState({ status: 'offline' });
    restartSync();
  }

  function sendChangesIfOnline(): void {
    if (loop.store.getState().status === 'online') sendChanges();
  }

  function selectIsOfflineModeActive(state: AccountSettingsState): boolean {
    const hasPack = state.products.includes('offline');
    return options.supportsOfflineMode && hasPack && state.isOfflineToggleOn;
  }

  const editor = createItemEditor({
    remote,
    sendRequest,
    cache,
    queue,
    view,
    isOfflineModeActive: () => selectIsOfflineModeActive(settings.store.getState()),
    onEditsQueued: sendChangesIfOnline,
  });

  const unsubscribes = [
    options.networkMonitor.subscribe((isConnected) => {
      if (isConnected === hasNetwork) return;
      hasNetwork = isConnected;
      restartSync();
    }),
    options.appStateMonitor.subscribe((isActive) => {
      if (isActive) restartSync();
      else void cache.saveSnapshot();
    }),
  ];
  restartSync();

  return {
    ...editor,
    itemStore: view,
    settingsStore: settings.store,
    queueStore: queue.store,
    syncStore: loop.store,
    selectIsOfflineModeActive,
    hasCompleteSnapshot: cache.isComplete,
    request: sendRequest,
    /** Loads the server's changes now, without waiting for the listeners or for a backoff. */
    restartSync,
    /** Shows items that a Cloud Function wrote for this user before the sync delivers them. */
    showCreatedItems: cache.mergeWrittenItems,
    /** Forgets the queued conflict of a doll, once the user has decided about it. */
    removeConflict: queue.removeConflict,
    setOfflineToggle: settings.setOfflineToggle,
    /** Unlocks a pack that the server has granted before the sync delivers its entitlement. */
    showGrantedProduct: (product: Product) =>
      settings.setProducts(union(settings.store.getState().products, [product])),

    /** Shows a saved catalog edit on the user's item before the server has propagated it. */
    showSavedDoll({ id, ...catalogDoll }: CatalogDoll): void {
      const item = cache.itemsById.get(id);
      if (item && item.catalogDoll.version < catalogDoll.version) {
        cache.mergeWrittenItems([{ ...item, catalogDoll }]);
      }
    },

    /** Applies `changes` at once, and sends them as soon as there is a connection. */
    updateProfile(changes: Partial<Profile>): void {
      settings.changeProfile(changes);
      sendChangesIfOnline();
    },

    async close(): Promise<void> {
      for (const unsubscribe of unsubscribes) unsubscribe();
      loop.stopSync();
      lifetime.abort();
      await cache.saveSnapshot();
      await storage.close();
    },
  };
}
