export type ImageContentType = 'image/jpeg' | 'image/png';
export type ImageVariant = 'original' | 'thumbnail';
export type PhotoPurpose = 'catalog' | 'personal';

export interface UploadOptions {
  purpose: PhotoPurpose;
  /** Receives the fraction of bytes sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** `rejected` is final for these bytes; `offline` can be retried with the same key. */
export type MediaResult =
  | { kind: 'ok' }
  | { kind: 'offline' }
  | { kind: 'rateLimited'; message: string }
  | { kind: 'rejected'; message: string };

/** Stores an original and its thumbnail under a random, immutable key. */
export interface MediaStore {
  upload(
    key: string,
    bytes: Uint8Array,
    contentType: ImageContentType,
    options: UploadOptions,
  ): Promise<MediaResult>;
  urlFor(key: string, variant: ImageVariant): string;
  remove(key: string): Promise<MediaResult>;
}
