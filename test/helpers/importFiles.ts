import { previewImport, type ImportAnswers, type ImportFile } from '@vitrine/domain';

export const CURRENT_YEAR = 2025;

export function buildImportFile(content: string | Uint8Array, name = 'dolls.csv'): ImportFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function previewContent(content: string | Uint8Array, answers: ImportAnswers = {}) {
  return previewImport(buildImportFile(content), answers, CURRENT_YEAR);
}

/** Returns the dolls and rejected rows of a file that must not be refused. */
export async function parseContent(content: string | Uint8Array, answers?: ImportAnswers) {
  const preview = await previewContent(content, answers);
  if (preview.kind === 'refused') throw new Error(`The file was refused: ${preview.message}`);
  return preview;
}

/** Returns a file of `count` distinct dolls of `brand`. */
export function buildDollsCsv(brand: string, count: number): string {
  const rows = Array.from({ length: count }, (_row, index) => `Doll ${index + 1},${brand}`);
  return ['Name,Brand', ...rows].join('\n');
}
