import { joinUrl, type ImageContentType } from '@vitrine/domain';
import { AwsClient } from 'aws4fetch';
import { z } from 'zod';

export interface StoredFile {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: ImageContentType;
}

export interface ObjectStore {
  putObject(path: string, file: StoredFile): Promise<void>;
  /** Succeeds when `path` does not exist. */
  deleteObject(path: string): Promise<void>;
}

export const s3SettingsSchema = z.object({
  /** The bucket's address, as in `https://s3.example.com/vitrine-photos`. */
  bucketUrl: z.url(),
  region: z.string().min(1),
  accessKeyId: z.string().min(1),
  secretAccessKey: z.string().min(1),
});
type S3Settings = z.infer<typeof s3SettingsSchema>;

const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_COUNT = 3;

export function createS3ObjectStore({ bucketUrl, ...credentials }: S3Settings): ObjectStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  async function sendRequest(path: string, request: RequestInit): Promise<void> {
    const response = await client.fetch(joinUrl(bucketUrl, path), {
      ...request,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (response.ok) return;
    throw new Error(`S3 ${request.method} returned status ${response.status}: ${responseText}`);
  }

  return {
    putObject: (path, { bytes, contentType }) =>
      sendRequest(path, {
        method: 'PUT',
        body: bytes,
        // "private" keeps a deleted personal photo out of shared caches.
        headers: {
          'Content-Type': contentType,
          'Cache-Control': 'private, max-age=31536000, immutable',
        },
      }),
    deleteObject: (path) => sendRequest(path, { method: 'DELETE' }),
  };
}
