import { z } from 'zod';

/** 128 random bits as lowercase hexadecimal. Doll IDs and photo keys have this form. */
export const randomIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const RANDOM_ID_BYTE_COUNT = 16;

export function encodeRandomId(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
