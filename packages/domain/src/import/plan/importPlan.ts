import { sortBy } from 'es-toolkit';
import type { CatalogDoll } from '../../catalog/catalogDoll';
import { FIELDS_BY_NAME } from '../../fields';
import { forEachInSlices } from '../../timeSlicing';
import { describeDifferences } from '../rows/describeDifferences';
import { findLimitProblem, type DollDraft } from '../rows/dollDraft';
import { mergeDrafts } from '../rows/mergeDrafts';
import type { ParsedDoll, ParsedTable } from '../rows/parseDolls';

/** The catalog fields that play no part in matching, so a matched row can disagree on them. */
const DESCRIPTIVE_FIELDS = (['type', 'country', 'manufacturer', 'notes'] as const).map(
  (name) => FIELDS_BY_NAME[name],
);

export type DollMatch =
  { kind: 'new' } | { kind: 'inCatalog' | 'inAccount'; catalogDoll: CatalogDoll };

export interface PlannedDoll {
  rowNumber: number;
  draft: DollDraft;
  match: DollMatch;
}

export interface ImportPlan extends Omit<ParsedTable, 'dolls'> {
  dolls: PlannedDoll[];
  /** The number of dolls with details that differ from their catalog entry. */
  differingDollCount: number;
}

/** Sets the doll's ID. A catalog entry never changes, so values that differ go to personal notes. */
function applyMatch(draft: DollDraft, match: DollMatch): DollDraft {
  if (match.kind === 'inAccount') return draft;
  if (match.kind === 'new') return { ...draft, doll: { ...draft.doll, dollId: null } };
  const differences = describeDifferences(DESCRIPTIVE_FIELDS, match.catalogDoll, draft.doll);
  return {
    doll: { ...draft.doll, dollId: match.catalogDoll.id },
    noteEntries: [...draft.noteEntries, ...differences],
  };
}

/** Combines parsed dolls with their catalog matches. Rows that match one doll become one item. */
export async function createImportPlan(
  parsedTable: ParsedTable,
  getMatch: (doll: ParsedDoll) => DollMatch,
): Promise<ImportPlan> {
  const dollsByIdOrMatchKey = new Map<string, PlannedDoll>();
  const rejectedRows = [...parsedTable.rejectedRows];
  let { repeatedRowCount } = parsedTable;
  let differingDollCount = 0;

  await forEachInSlices(parsedTable.dolls, (parsedDoll) => {
    const { rowNumber, matchKey } = parsedDoll;
    const match = getMatch(parsedDoll);
    const key = match.kind === 'new' ? matchKey : match.catalogDoll.id;
    const earlierDoll = dollsByIdOrMatchKey.get(key);
    const ownDraft = applyMatch(parsedDoll.draft, match);
    const draft = earlierDoll ? mergeDrafts(earlierDoll.draft, ownDraft) : ownDraft;
    const reason = findLimitProblem(draft);
    if (reason !== null) {
      rejectedRows.push({ rowNumber, reason });
      return;
    }
    dollsByIdOrMatchKey.set(key, { rowNumber: earlierDoll?.rowNumber ?? rowNumber, draft, match });
    if (earlierDoll) repeatedRowCount += 1;
    if (ownDraft.noteEntries.length > parsedDoll.draft.noteEntries.length) differingDollCount += 1;
  });

  return {
    ...parsedTable,
    dolls: [...dollsByIdOrMatchKey.values()],
    rejectedRows: sortBy(rejectedRows, ['rowNumber']),
    repeatedRowCount,
    differingDollCount,
  };
}

/** Dolls that are already in the account are left as they are. */
export function listDollsToImport(plan: ImportPlan): PlannedDoll[] {
  return plan.dolls.filter(({ match }) => match.kind !== 'inAccount');
}
