import type {
  ConflictChoices,
  ConflictRow,
  ConflictSide,
  ItemConflictDescription,
} from '@vitrine/domain';
import { useState } from 'react';

/** Asks the user which of two values to keep, field by field. */
export interface ConflictPrompt {
  title: string;
  message: string;
  rows: ConflictRow[];
  otherChanges: ItemConflictDescription['otherChanges'];
  sideLabels: Record<ConflictSide, string>;
  getSide: (row: ConflictRow) => ConflictSide;
  chooseSide: (row: ConflictRow, side: ConflictSide) => void;
  applyLabel: string;
  apply: () => void;
  discard: () => void;
  isSaving: boolean;
  errorMessage: string | null;
}

export function useConflictChoices() {
  const [choices, setChoices] = useState<ConflictChoices>({});
  return {
    choices,
    resetChoices: () => setChoices({}),
    getSide: (row: ConflictRow) => choices[row.name] ?? row.defaultSide,
    chooseSide: (row: ConflictRow, side: ConflictSide) =>
      setChoices((current) => ({ ...current, [row.name]: side })),
  };
}
