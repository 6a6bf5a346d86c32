import type { ImageContentType } from '@vitrine/domain';

const SIGNATURES: { contentType: ImageContentType; prefix: number[] }[] = [
  { contentType: 'image/jpeg', prefix: [0xff, 0xd8, 0xff] },
  { contentType: 'image/png', prefix: [0x89, 0x50, 0x4e, 0x47] },
];

/** Returns null for a format that has to be converted before an upload. */
export function detectImageContentType(bytes: Uint8Array): ImageContentType | null {
  const match = SIGNATURES.find(({ prefix }) =>
    prefix.every((byte, index) => bytes[index] === byte),
  );
  return match?.contentType ?? null;
}
