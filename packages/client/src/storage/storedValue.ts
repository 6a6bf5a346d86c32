import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Written into every local value and file. A change of format needs a migration on read. */
export const LOCAL_FORMAT_VERSION = 1;

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: LOCAL_FORMAT_VERSION, value });
}

/** Returns null when `text` is null, damaged or in another format version. */
export function parseStoredValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  const [, envelope] = attempt(() => JSON.parse(text ?? 'null'));
  if (envelope?.formatVersion !== LOCAL_FORMAT_VERSION) return null;
  return schema.safeParse(envelope.value).data ?? null;
}
