import type { ItemEdit } from '@vitrine/domain';
import { isEmptyObject } from 'es-toolkit';
import { unwrapResult } from '../requests/requestResult';
import { getRetryDelayMs } from '../requests/sendRequest';
import { MAX_DELTA_ITEM_COUNT } from '../storage/snapshotFiles';
import type { AccountSettings } from './accountSettings';
import { sendEditBatch, takeEditBatch, type BatchDependencies } from './editBatch';
import type { EditQueue } from './editQueue';

interface Dependencies extends BatchDependencies {
  queue: EditQueue;
  settings: AccountSettings;
  /** Called at the first of consecutive failures, so that the connection can be checked once. */
  onFirstFailure: () => void;
  /** Called when the server refuses profile changes, so that the profile can be reloaded. */
  onProfileRefused: () => void;
  /** Aborts when the session closes. */
  signal: AbortSignal;
}

/** Returns a function that starts sending the queued edits, in order, and the profile changes. */
export function createChangeSender(dependencies: Dependencies): () => void {
  const { remote, sendRequest, cache, queue, settings, signal } = dependencies;
  const getPendingEdits = () => queue.store.getState().pendingEdits;
  const getProfileChanges = () => settings.store.getState().unsentProfileChanges;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  /** Returns the edits of `batch` that the server did not apply. Throws on a transient failure. */
  async function applyBatch(batch: ItemEdit[]): Promise<ItemEdit[]> {
    const result = await sendEditBatch(dependencies, batch);
    if (result.kind !== 'rejected') {
      return unwrapResult(result).flatMap(({ kind, edit }) => (kind === 'conflict' ? [edit] : []));
    }
    if (batch.length === 1) return batch;

    // One refused edit fails its whole transaction, so each edit gets its own.
    const unappliedEdits: ItemEdit[] = [];
    for (const edit of batch) unappliedEdits.push(...(await applyBatch([edit])));
    return unappliedEdits;
  }

  async function sendOldestEdits(): Promise<void> {
    const batch = takeEditBatch(getPendingEdits());
    for (const edit of await applyBatch(batch)) await queue.addConflict(edit);
    // Without this save, an offline start after a crash would show the old values. A long replay
    // saves near its end only, because each of its saves would rewrite the whole snapshot.
    if (getPendingEdits().length <= MAX_DELTA_ITEM_COUNT) await cache.saveSnapshot();
    await queue.removeOldestEdits(batch);
  }

  async function sendProfileChanges(): Promise<void> {
    const changes = getProfileChanges();
    const result = await sendRequest(() => remote.saveProfile(changes));
    if (result.kind !== 'rejected') unwrapResult(result);
    settings.settleProfileChanges(changes);
    if (result.kind === 'rejected') dependencies.onProfileRefused();
  }

  async function sendChanges(): Promise<void> {
    if (isSending || signal.aborted) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (getPendingEdits().length > 0 || !isEmptyObject(getProfileChanges())) {
        if (getPendingEdits().length > 0) await sendOldestEdits();
        else await sendProfileChanges();
        failureCount = 0;
      }
    } catch {
      if (signal.aborted) return;
      retryTimer = setTimeout(sendChanges, getRetryDelayMs(++failureCount));
      if (failureCount === 1) dependencies.onFirstFailure();
    } finally {
      isSending = false;
    }
  }

  return () => void sendChanges();
}
