import {
  getPhotoPath,
  joinUrl,
  MAX_PHOTO_BYTES,
  PHOTO_TOO_LARGE_MESSAGE,
  type MediaResult,
  type MediaStore,
} from '@vitrine/domain';
import axios, { type AxiosRequestConfig } from 'axios';
import { debounce, withTimeout } from 'es-toolkit';
import { z } from 'zod';
import { parseErrorDetails } from '../requests/convertToFailure';

export interface HttpMediaStoreOptions {
  /** The address of the `media` function. */
  functionUrl: string;
  /** The public address of the photo bucket. */
  filesUrl: string;
  /** Resolves to the Firebase ID token, or to undefined for a guest. */
  getIdToken: () => Promise<string | undefined>;
  /** How long a request may go without progress. A slow upload has no overall timeout. */
  idleTimeoutMs?: number;
}

// Covers what follows the last progress event: the socket buffer, a cold start and the resizing.
const DEFAULT_IDLE_TIMEOUT_MS = 60_000;

const errorBodySchema = z.object({ error: z.object({ details: z.unknown() }) });

function parseResponse(status: number, body: unknown): MediaResult {
  // A captive portal also answers with status 200, but not with the function's body.
  if (status === 200 && z.object({}).safeParse(body).success) return { kind: 'ok' };
  const details = errorBodySchema.safeParse(body).data?.error.details;
  return parseErrorDetails(details) ?? { kind: 'offline' };
}

/** Creates the `MediaStore` that writes through the `media` function and reads from the bucket. */
export function createHttpMediaStore({
  functionUrl,
  filesUrl,
  getIdToken,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}: HttpMediaStoreOptions): MediaStore {
  async function sendRequest(
    key: string,
    config: AxiosRequestConfig,
    onProgress?: (fraction: number) => void,
  ): Promise<MediaResult> {
    const abortController = new AbortController();
    const restartIdleTimer = debounce(() => abortController.abort(), idleTimeoutMs);
    try {
      const idToken = await withTimeout(getIdToken, idleTimeoutMs);
      if (idToken === undefined) return { kind: 'rejected', message: 'Sign in to change photos.' };
      restartIdleTimer();
      const response = await axios.request({
        ...config,
        url: joinUrl(functionUrl, key),
        headers: { ...config.headers, Authorization: `Bearer ${idToken}` },
        signal: abortController.signal,
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => {
          restartIdleTimer();
          onProgress?.(progress);
        },
      });
      return parseResponse(response.status, response.data);
    } catch {
      return { kind: 'offline' };
    } finally {
      restartIdleTimer.cancel();
    }
  }

  return {
    async upload(key, bytes, contentType, { purpose, onProgress }) {
      if (bytes.length > MAX_PHOTO_BYTES) {
        return { kind: 'rejected', message: PHOTO_TOO_LARGE_MESSAGE };
      }
      const config = {
        method: 'PUT',
        params: { purpose },
        headers: { 'Content-Type': contentType },
        // Copied because axios sends a view's whole underlying buffer.
        data: new Uint8Array(bytes).buffer,
      };
      return sendRequest(key, config, onProgress);
    },
    urlFor: (key, variant) => joinUrl(filesUrl, getPhotoPath(key, variant)),
    remove: (key) => sendRequest(key, { method: 'DELETE' }),
  };
}
