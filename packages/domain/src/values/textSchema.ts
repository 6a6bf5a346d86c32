import { z } from 'zod';
import { formatCount } from './text';

/** Creates the schema of non-empty text of at most `maxLength` UTF-16 code units. */
export function createTextSchema(maxLength: number, requiredMessage?: string) {
  const lengthMessage = `Use at most ${formatCount(maxLength, 'character')}.`;
  // Zod's `max` counts code points, so it accepts emoji text that the security rules refuse.
  const isWithinLimit = (text: string) => text.length <= maxLength;
  return z.string(requiredMessage).min(1, requiredMessage).refine(isWithinLimit, lengthMessage);
}
