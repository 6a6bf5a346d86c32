import { MAX_NOTES_LENGTH, MAX_QUANTITY } from '../../limits';
import { formatCount } from '../../values/text';
import type { ImportedDoll } from '../importedDoll';

/** A doll whose personal notes are still separate entries, so that merging can skip repeats. */
export interface DollDraft {
  doll: ImportedDoll;
  noteEntries: string[];
}

export function finishDraft({ doll, noteEntries }: DollDraft): ImportedDoll {
  return { ...doll, personalNotes: noteEntries.join('\n') || null };
}

/** Returns the reason to reject the row that produced `draft`, or null if it is within limits. */
export function findLimitProblem({ doll, noteEntries }: DollDraft): string | null {
  if (doll.quantity > MAX_QUANTITY) return `It takes the doll’s quantity past ${MAX_QUANTITY}.`;
  if (noteEntries.join('\n').length > MAX_NOTES_LENGTH) {
    return `Its personal notes would be longer than ${formatCount(MAX_NOTES_LENGTH, 'character')}.`;
  }
  return null;
}
