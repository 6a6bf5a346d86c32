import type { ItemEdit } from '@vitrine/domain';
import type { RequestResult } from '../requests/requestResult';
import type { SendRequest } from '../requests/sendRequest';
import type { ItemCache } from './itemCache';
import type { EditOutcome, RemoteAccount } from './remoteAccount';

const MAX_BATCH_SIZE = 20;
/** A transaction reads each item in its own request, and Android runs five requests at a time. */
const CONCURRENT_READ_COUNT = 5;

export interface BatchDependencies {
  remote: RemoteAccount;
  sendRequest: SendRequest;
  cache: ItemCache;
}

/** Returns the longest prefix of `edits` that fits one transaction: at most one edit per doll. */
export function takeEditBatch<Edit extends ItemEdit>(edits: readonly Edit[]): Edit[] {
  const dollIds = new Set<string>();
  for (const { dollId } of edits) {
    if (dollIds.has(dollId) || dollIds.size === MAX_BATCH_SIZE) break;
    dollIds.add(dollId);
  }
  return edits.slice(0, dollIds.size);
}

/** Applies `batch` in one transaction, and stores the items that result in the cache. */
export async function sendEditBatch(
  { remote, sendRequest, cache }: BatchDependencies,
  batch: ItemEdit[],
): Promise<RequestResult<EditOutcome[]>> {
  // With a fixed timeout, a full batch would fail at every retry on a link that carries one edit.
  const timeoutFactor = Math.ceil(batch.length / CONCURRENT_READ_COUNT);
  const result = await sendRequest((signal) => remote.applyEdits(batch, signal), { timeoutFactor });
  if (result.kind === 'ok') cache.mergeWrittenItems(result.value.map((outcome) => outcome.item));
  return result;
}
