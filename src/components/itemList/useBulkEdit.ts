import type { EditItemsOptions, EditItemsResult } from '@vitrine/client';
import { useEffect, useRef, useState } from 'react';
import { endSelection, selectDolls } from '../../store/selectionStore';

export interface BulkProgress {
  finishedCount: number;
  totalCount: number;
}

type BulkEdit = (options: EditItemsOptions) => Promise<EditItemsResult>;

/** Runs an edit of `totalCount` dolls. Afterwards only the dolls that failed stay selected. */
export function useBulkEdit(totalCount: number) {
  const [progress, setProgress] = useState<BulkProgress | null>(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function runBulkEdit(bulkEdit: BulkEdit) {
    setProgress({ finishedCount: 0, totalCount });
    const { failedEdits, conflicts } = await bulkEdit({
      onProgress: (finishedCount) => setProgress({ finishedCount, totalCount }),
    });
    // The user has left this selection, and may have started another.
    if (!isMountedRef.current) return;

    setProgress(null);
    const unsavedEdits = [...failedEdits, ...conflicts.map(({ edit }) => edit)];
    if (unsavedEdits.length === 0) endSelection();
    else selectDolls(unsavedEdits.map((edit) => edit.dollId));
  }

  return { progress, runBulkEdit };
}
