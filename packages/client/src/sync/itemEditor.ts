import {
  createRestoreEdit,
  evaluateItemPatch,
  type Item,
  type ItemEdit,
  type ItemStatus,
} from '@vitrine/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { RequestFailure, RequestResult } from '../requests/requestResult';
import { sendEditBatch, takeEditBatch, type BatchDependencies } from './editBatch';
import type { EditQueue } from './editQueue';
import type { ItemViewState } from './itemView';
import type { AddItemOutcome } from './remoteAccount';

export interface EditItemsOptions {
  onProgress?: (finishedCount: number) => void;
}

export interface EditItemsResult {
  /** Applied on the server or, in offline mode, stored in the queue. */
  savedEdits: ItemEdit[];
  /** Not applied, because `item` holds other values or was removed. */
  conflicts: { edit: ItemEdit; item: Item }[];
  /** Not confirmed, because of `failure`. Sending them again is safe. */
  failedEdits: ItemEdit[];
  failure: RequestFailure | null;
}

const STORAGE_FAILURE: RequestFailure = {
  kind: 'rejected',
  message: "This change couldn't be saved on your device. Free up some space and try again.",
};

interface Dependencies extends BatchDependencies {
  queue: EditQueue;
  view: StoreApi<ItemViewState>;
  isOfflineModeActive: () => boolean;
  onEditsQueued: () => void;
}

export function createItemEditor(dependencies: Dependencies) {
  const { remote, sendRequest, cache, queue, view, isOfflineModeActive } = dependencies;

  async function queueEdits(edits: ItemEdit[]): Promise<EditItemsResult> {
    try {
      await queue.addEdits(edits);
    } catch {
      return { savedEdits: [], conflicts: [], failedEdits: edits, failure: STORAGE_FAILURE };
    }
    dependencies.onEditsQueued();
    return { savedEdits: edits, conflicts: [], failedEdits: [], failure: null };
  }

  async function sendEdits(edits: ItemEdit[], options: EditItemsOptions): Promise<EditItemsResult> {
    const savedEdits: ItemEdit[] = [];
    const conflicts: EditItemsResult['conflicts'] = [];
    let unsentEdits = edits;
    while (unsentEdits.length > 0) {
      const batch = takeEditBatch(unsentEdits);
      const result = await sendEditBatch(dependencies, batch);
      if (result.kind !== 'ok') {
        return { savedEdits, conflicts, failedEdits: unsentEdits, failure: result };
      }

      for (const { kind, edit, item } of result.value) {
        if (kind === 'saved') savedEdits.push(edit);
        else conflicts.push({ edit, item });
      }
      unsentEdits = unsentEdits.slice(batch.length);
      options.onProgress?.(edits.length - unsentEdits.length);
    }
    return { savedEdits, conflicts, failedEdits: [], failure: null };
  }

  /** Applies `edits`, each to a different doll. An edit with an empty patch is ignored. */
  async function editItems(
    edits: readonly ItemEdit[],
    options: EditItemsOptions = {},
  ): Promise<EditItemsResult> {
    const { itemsById } = view.getState();
    const knownConflicts: EditItemsResult['conflicts'] = [];
    const applicableEdits: ItemEdit[] = [];
    for (const edit of edits) {
      const item = itemsById.get(edit.dollId);
      if (item && evaluateItemPatch(item, edit.patch).kind === 'conflict') {
        knownConflicts.push({ edit, item });
      } else if (Object.keys(edit.patch).length > 0) {
        applicableEdits.push(edit);
      }
    }

    // Edits that remain queued after offline mode was turned off must still be applied first.
    const isQueueInUse = isOfflineModeActive() || queue.store.getState().pendingEdits.length > 0;
    const result = isQueueInUse
      ? await queueEdits(applicableEdits)
      : await sendEdits(applicableEdits, options);
    return { ...result, conflicts: knownConflicts.concat(result.conflicts) };
  }

  /** Adds a catalog doll. A doll that was removed comes back with its personal details. */
  async function addItem(
    dollId: string,
    status: ItemStatus,
  ): Promise<RequestResult<AddItemOutcome>> {
    const knownItem = view.getState().itemsById.get(dollId);
    if (knownItem === undefined) {
      const result = await sendRequest((signal) => remote.addItem(dollId, status, signal));
      if (result.kind === 'ok') cache.mergeWrittenItems([result.value.item]);
      return result;
    }
    if (knownItem.removedAt === null) {
      return { kind: 'ok', value: { kind: 'duplicate', item: knownItem } };
    }

    const { failure } = await editItems([createRestoreEdit(knownItem, status, Date.now())]);
    const item = view.getState().itemsById.get(dollId) ?? knownItem;
    return failure ?? { kind: 'ok', value: { kind: 'added', item } };
  }

  return { editItems, addItem };
}
