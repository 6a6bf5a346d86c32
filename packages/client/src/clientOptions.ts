import type { DecimalSeparator, MediaStore } from '@vitrine/domain';
import type { FirebaseConnection } from './firebase/firebaseConnection';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the client uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Large text files of one account. */
export interface UserFileStore {
  /** Resolves to null when the file does not exist. */
  readText(userId: string, fileName: string): Promise<string | null>;
  /** An interrupted write must leave the previous content or the new content, never a part. */
  writeText(userId: string, fileName: string, text: string): Promise<void>;
  /** Deletes every file of `userId`, including downloaded and cached photos. */
  removeUserFiles(userId: string): Promise<void>;
}

export type PhotoDownloadResult =
  { kind: 'saved'; byteCount: number } | { kind: 'diskFull' } | { kind: 'failed' };

/** The photos that the Offline pack downloads. */
export interface PhotoFileStore {
  listFiles(userId: string): Promise<{ fileName: string; byteCount: number }[]>;
  /** Only a complete download may appear under `fileName`. */
  downloadFile(
    userId: string,
    fileName: string,
    url: string,
    signal: AbortSignal,
  ): Promise<PhotoDownloadResult>;
  removeFile(userId: string, fileName: string): Promise<void>;
  getFileUri(userId: string, fileName: string): string;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. An unknown state counts as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Reports each move to the foreground (true) or the background (false). */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  languageTag: string;
  currencyCode: string;
  decimalSeparator: DecimalSeparator;
}

export interface ClientOptions {
  firebase: FirebaseConnection;
  mediaStore: MediaStore;
  keyValueStore: KeyValueStore;
  userFileStore: UserFileStore;
  /** Null on a platform without offline mode. */
  photoFileStore: PhotoFileStore | null;
  /** False on the website, which stays read-only offline even with the Offline pack. */
  supportsOfflineMode: boolean;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  locale: DeviceLocale;
  /** Returns cryptographically secure random bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Defaults to `DEFAULT_REQUEST_TIMEOUT_MS`. */
  requestTimeoutMs?: number;
}
