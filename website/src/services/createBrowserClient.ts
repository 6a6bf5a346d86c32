import { createClient, createFirebaseConnection, type Client } from '@vitrine/client';
import type { MediaStore } from '@vitrine/domain';
import type { Auth } from 'firebase/auth';
import { createLocale } from './browserLocale';
import { appStateMonitor, networkMonitor } from './browserMonitors';
import { keyValueStore, userFileStore } from './indexedDbStores';

export function createBrowserClient(auth: Auth, mediaStore: MediaStore): Client {
  return createClient({
    firebase: createFirebaseConnection(auth.app, auth),
    mediaStore,
    keyValueStore,
    userFileStore,
    photoFileStore: null,
    supportsOfflineMode: false,
    networkMonitor,
    appStateMonitor,
    locale: createLocale(new Intl.NumberFormat().resolvedOptions().locale),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  });
}
