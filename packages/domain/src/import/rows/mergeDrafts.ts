import { union } from 'es-toolkit';
import { FIELDS } from '../../fields';
import { describeDifferences } from './describeDifferences';
import type { DollDraft } from './dollDraft';

const DETAIL_FIELDS = FIELDS.filter(({ name }) => name !== 'quantity' && name !== 'personalNotes');

function mergeCopies(first: DollDraft, second: DollDraft): DollDraft {
  const doll = { ...first.doll, quantity: first.doll.quantity + second.doll.quantity };
  for (const { name } of DETAIL_FIELDS) {
    Object.assign(doll, { [name]: first.doll[name] ?? second.doll[name] });
  }
  const differences = describeDifferences(DETAIL_FIELDS, doll, second.doll);
  const differenceEntries =
    differences.length > 0 ? [`Another copy – ${differences.join('; ')}`] : [];
  return {
    doll,
    noteEntries: union(first.noteEntries, [...differenceEntries, ...second.noteEntries]),
  };
}

/** A wished-for copy is not a piece in the collection, so it only leaves a note. */
function mergeWish(owned: DollDraft, wish: DollDraft): DollDraft {
  const differences = describeDifferences(DETAIL_FIELDS, owned.doll, wish.doll);
  const entry = ['Also on the wishlist', differences.join('; ')].filter(Boolean).join(' – ');
  return { doll: owned.doll, noteEntries: union(owned.noteEntries, [entry, ...wish.noteEntries]) };
}

/** Combines two rows of one doll. Details that differ are kept in personal notes. */
export function mergeDrafts(first: DollDraft, second: DollDraft): DollDraft {
  if (first.doll.status === second.doll.status) return mergeCopies(first, second);
  return first.doll.status === 'owned' ? mergeWish(first, second) : mergeWish(second, first);
}
