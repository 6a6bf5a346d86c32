import {
  finishDraft,
  IMPORT_BATCH_SIZE,
  importDollsResponseSchema,
  listDollsToImport,
  undoImportResponseSchema,
  type ImportDollsRequest,
  type ImportedDoll,
  type ImportPlan,
  type UndoImportRequest,
} from '@vitrine/domain';
import { createStore } from 'zustand/vanilla';
import type { RequestFailure } from '../requests/requestResult';
import type { Session } from '../session/session';

/** A batch is a large upload and a large transaction, so it gets longer than other calls. */
const BATCH_TIMEOUT_MS = 60_000;

export type ImportRunStatus =
  'importing' | 'interrupted' | 'imported' | 'undoing' | 'undoInterrupted' | 'undone';

export interface ImportRunState {
  status: ImportRunStatus;
  /** The dolls of the batches that the server has acknowledged. */
  sentCount: number;
  addedDolls: ImportedDoll[];
  removedCount: number;
  isPauseRequested: boolean;
  /** Why the run is interrupted; null if the user paused it. */
  failure: RequestFailure | null;
}

export type ImportRun = ReturnType<typeof createImportRun>;

/** Creates the run that sends `plan` in batches. Every step is safe to repeat after a failure. */
export function createImportRun(session: Session, plan: ImportPlan) {
  const importedAt = Date.now();
  const dolls = listDollsToImport(plan);
  const store = createStore<ImportRunState>(() => ({
    status: 'interrupted',
    sentCount: 0,
    addedDolls: [],
    removedCount: 0,
    isPauseRequested: false,
    failure: null,
  }));

  async function sendNextBatch(): Promise<RequestFailure | null> {
    const { sentCount, addedDolls } = store.getState();
    const batch = dolls.slice(sentCount, sentCount + IMPORT_BATCH_SIZE);
    const request: ImportDollsRequest = {
      importedAt,
      dolls: batch.map(({ draft }) => finishDraft(draft)),
    };
    const result = await session.callFunction('importDolls', request, importDollsResponseSchema, {
      timeoutMs: BATCH_TIMEOUT_MS,
    });
    if (result.kind !== 'ok') return result;

    const newlyAdded = request.dolls.filter((_doll, index) => result.value.addedFlags[index]);
    store.setState({
      sentCount: sentCount + batch.length,
      addedDolls: addedDolls.concat(newlyAdded),
    });
    return null;
  }

  async function removeAddedItems(): Promise<RequestFailure | null> {
    const request: UndoImportRequest = { importedAt };
    while (true) {
      const result = await session.callFunction('undoImport', request, undoImportResponseSchema, {
        timeoutMs: BATCH_TIMEOUT_MS,
      });
      if (result.kind !== 'ok') return result;
      store.setState({ removedCount: store.getState().removedCount + result.value.removedCount });
      if (!result.value.hasMore) return null;
    }
  }

  const hasUnsentDolls = () => store.getState().sentCount < dolls.length;

  return {
    store,
    plan,
    dollCount: dolls.length,

    /** Starts the import, or continues it with the first batch that was not acknowledged. */
    async sendDolls(): Promise<void> {
      store.setState({ isPauseRequested: false });
      if (store.getState().status !== 'interrupted') return;
      store.setState({ status: 'importing', failure: null });
      let failure: RequestFailure | null = null;
      while (hasUnsentDolls() && !failure && !store.getState().isPauseRequested) {
        failure = await sendNextBatch();
      }
      session.restartSync();
      store.setState({ status: hasUnsentDolls() ? 'interrupted' : 'imported', failure });
    },

    /** Takes effect after the batch in flight. */
    requestPause(): void {
      store.setState({ isPauseRequested: true });
    },

    async undoImport(): Promise<void> {
      if (['importing', 'undoing'].includes(store.getState().status)) return;
      store.setState({ status: 'undoing', failure: null });
      const failure = await removeAddedItems();
      session.restartSync();
      store.setState({ status: failure ? 'undoInterrupted' : 'undone', failure });
    },
  };
}
