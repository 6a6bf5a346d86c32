import { z } from 'zod';
import { formatCount } from './text';

/** Creates the schema of non-empty text of at most `maxLength` UTF-16 code units. */
export function createTextSchema(maxLength: number, requiredMessage?: string) {
  return z
    .string(requiredMessage)
    .min(1, requiredMessage)
    .max(maxLength, `Use at most ${formatCount(maxLength, 'character')}.`);
}
