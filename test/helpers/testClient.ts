import {
  createClient,
  createFirebaseConnection,
  type Client,
  type ClientOptions,
} from '@vitrine/client';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { randomBytes, randomUUID } from 'node:crypto';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../dev/connectEmulators';
import { createDevMediaStore } from '../../dev/media/createDevMediaStore';
import type { StackAddress } from '../../dev/ports';
import { readStackAddress } from '../../dev/stack/readStackAddress';
import type { TestAccount } from './accounts';
import { createEmitter } from './fakes/createEmitter';
import { createMemoryStores } from './memoryStores';
import { waitUntil } from './waitUntil';

/** Long enough for a function's cold start on a busy machine. */
const REQUEST_TIMEOUT_MS = 60_000;

const cleanups: (() => Promise<unknown>)[] = [];

/** Stops every test client and closes its connections. Pass it to `afterEach`. */
export async function disposeTestClients(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

function createFakeNetwork() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    /** Changes what the device reports. Requests that are sent anyway still reach the emulators. */
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      emitter.emit(isConnected);
    },
  };
}

export interface TestDeviceOptions extends Partial<ClientOptions> {
  /** The stack to connect to, such as a proxy in front of the emulators. */
  address?: StackAddress;
}

/** Creates what outlives a client on one device: its storage, its network and its Auth user. */
export function createTestDevice({ address, ...overrides }: TestDeviceOptions = {}) {
  const stackAddress = address ?? readStackAddress();
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectEmulators(app, auth, stackAddress);
  const firebase = createFirebaseConnection(app, auth);
  cleanups.push(() => terminate(firebase.listenerFirestore).then(() => deleteApp(app)));

  const stores = createMemoryStores();
  const network = createFakeNetwork();
  const appState = createEmitter<boolean>();
  const clientOptions: ClientOptions = {
    firebase,
    mediaStore: createDevMediaStore(stackAddress, async () => auth.currentUser?.getIdToken()),
    keyValueStore: stores.keyValueStore,
    userFileStore: stores.userFileStore,
    photoFileStore: stores.photoFileStore,
    supportsOfflineMode: true,
    networkMonitor: network,
    appStateMonitor: appState,
    locale: { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
    getRandomBytes: randomBytes,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    ...overrides,
  };

  /** Starts a client, as opening the app does. A restart is `client.dispose()` and another call. */
  function startClient(): Client {
    const client = createClient(clientOptions);
    cleanups.push(() => client.dispose());
    return client;
  }

  return { clientOptions, stores, network, appState, startClient };
}

/** The emulator never reports a write that commits while a listener is being registered. */
export async function waitUntilListening(client: Client): Promise<void> {
  await waitUntil(() => client.getSession()?.syncStore.getState().isListening === true);
}

/** Signs `account` in on a new device, and resolves once its first sync is complete. */
export async function createTestClient(account: TestAccount, options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  const client = device.startClient();
  await client.signInWithGoogleIdToken(account.googleIdToken);
  const session = client.getSession();
  if (session === null) throw new Error(`Signing in ${account.email} opened no session.`);
  await waitUntilListening(client);
  return { client, session, device };
}
