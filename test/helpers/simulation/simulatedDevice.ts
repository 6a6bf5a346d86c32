import { createItemEdit, type EditableFields } from '@vitrine/domain';
import { createAccountStorage } from '../../../packages/client/src/storage/accountStorage';
import { openAccountSync } from '../../../packages/client/src/sync/accountSync';
import { createTestId } from '../builders';
import { createEmitter } from '../fakes/createEmitter';
import { createMemoryStores } from '../memoryStores';
import { createMemoryLink } from './memoryLink';
import type { MemoryServer } from './memoryServer';

export const USER_ID = 'collector';

/** Longer than a request timeout followed by the longest backoff. */
const SETTLE_DURATION_MS = 100_000;

export function advanceUntilSettled(): Promise<void> {
  return jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
}

/** A phone with the real sync engine on in-memory storage. It needs Jest's fake timers. */
export function createSimulatedDevice(server: MemoryServer) {
  const link = createMemoryLink(server);
  const stores = createMemoryStores();
  const appState = createEmitter<boolean>();
  let storage = createAccountStorage(stores, USER_ID);

  const device = {
    ...stores,
    link,
    appState,
    sync: undefined as Awaited<ReturnType<typeof openAccountSync>>,
    isOwnerSignedIn: true,
    /** Counts the edit requests that were sent while another account was signed in. */
    foreignRequestCount: 0,

    /** Starts the app. A running instance is killed first, with no chance to save anything. */
    async startApp(): Promise<void> {
      await storage.close();
      await device.sync?.close();
      storage = createAccountStorage(stores, USER_ID);
      device.sync = await openAccountSync({
        storage,
        remote: {
          ...link.remote,
          applyEdits(edits, signal) {
            if (!device.isOwnerSignedIn) device.foreignRequestCount += 1;
            return link.remote.applyEdits(edits, signal);
          },
        },
        async verifyIdentity() {
          if (!device.isOwnerSignedIn) throw new Error('Another account is signed in');
        },
        createRandomId: createTestId,
        supportsOfflineMode: true,
        networkMonitor: createEmitter<boolean>(),
        appStateMonitor: appState,
        locale: { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
      });
    },

    getItem: (dollId: string) => device.sync.itemStore.getState().itemsById.get(dollId),
    getQueue: () => device.sync.queueStore.getState(),
    editItem: (dollId: string, values: Partial<EditableFields>) =>
      device.sync.editItems([createItemEdit(device.getItem(dollId), values)]),
  };
  return device;
}

export async function startSyncedDevice(server: MemoryServer) {
  const device = createSimulatedDevice(server);
  await device.startApp();
  await advanceUntilSettled();
  return device;
}
