import { itemEditSchema, mergeItemPatches, type ItemEdit } from '@vitrine/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountStorage } from '../storage/accountStorage';

const QUEUE_PREFIX = 'queue/';
const CONFLICT_PREFIX = 'conflicts/';

const queuedEditSchema = itemEditSchema.extend({ sequence: z.int() });
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

export interface EditQueueState {
  /** Edits that the server has not acknowledged, oldest first. */
  pendingEdits: readonly QueuedEdit[];
  /** Edits that the server could not apply, at most one per doll. They wait for the user. */
  conflicts: readonly ItemEdit[];
}

export type EditQueue = Awaited<ReturnType<typeof openEditQueue>>;

/** The durable queue of personal edits. Each change reaches the disk before `store` shows it. */
export async function openEditQueue(storage: AccountStorage) {
  const storedEdits = await storage.readValues(QUEUE_PREFIX, queuedEditSchema);
  storedEdits.sort((first, second) => first.sequence - second.sequence);
  const store = createStore<EditQueueState>(() => ({ pendingEdits: storedEdits, conflicts: [] }));
  store.setState({ conflicts: await storage.readValues(CONFLICT_PREFIX, itemEditSchema) });
  let lastSequence = storedEdits.at(-1)?.sequence ?? 0;

  function listOtherConflicts(dollId: string): ItemEdit[] {
    return store.getState().conflicts.filter((conflict) => conflict.dollId !== dollId);
  }

  return {
    store,

    async addEdits(edits: ItemEdit[]): Promise<void> {
      const queuedEdits = edits.map((edit) => ({ ...edit, sequence: ++lastSequence }));
      // One value per edit, because AsyncStorage on Android cannot read a value over about 2 MB.
      await storage.writeValues(queuedEdits.map((edit) => [QUEUE_PREFIX + edit.sequence, edit]));
      store.setState(({ pendingEdits }) => ({ pendingEdits: pendingEdits.concat(queuedEdits) }));
    },

    /** Removes `edits`, which must be the oldest pending edits. */
    async removeOldestEdits(edits: QueuedEdit[]): Promise<void> {
      await storage.removeValues(edits.map((edit) => QUEUE_PREFIX + edit.sequence));
      store.setState(({ pendingEdits }) => ({ pendingEdits: pendingEdits.slice(edits.length) }));
    },

    async addConflict({ dollId, patch }: ItemEdit): Promise<void> {
      const earlier = store.getState().conflicts.find((conflict) => conflict.dollId === dollId);
      const conflict = { dollId, patch: mergeItemPatches(earlier?.patch ?? {}, patch) };
      await storage.writeValue(CONFLICT_PREFIX + dollId, conflict);
      store.setState({ conflicts: [...listOtherConflicts(dollId), conflict] });
    },

    async removeConflict(dollId: string): Promise<void> {
      await storage.removeValues([CONFLICT_PREFIX + dollId]);
      store.setState({ conflicts: listOtherConflicts(dollId) });
    },
  };
}
