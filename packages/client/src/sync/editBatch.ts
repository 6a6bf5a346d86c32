import type { ItemEdit } from '@vitrine/domain';

/**
 * A transaction reads each item in its own request, and Android runs five requests at a time. On a
 * connection with a 2 s round trip, a batch of this size still finishes within one timeout.
 */
const MAX_BATCH_SIZE = 20;

/** Returns the longest prefix of `edits` that fits one transaction: at most one edit per doll. */
export function takeEditBatch<Edit extends ItemEdit>(edits: readonly Edit[]): Edit[] {
  const dollIds = new Set<string>();
  for (const { dollId } of edits) {
    if (dollIds.has(dollId) || dollIds.size === MAX_BATCH_SIZE) break;
    dollIds.add(dollId);
  }
  return edits.slice(0, dollIds.size);
}
