import type { ImportedDoll } from '../importedDoll';
import type { DollMatch, PlannedDoll } from './importPlan';

const MATCH_LABELS: Record<DollMatch['kind'], string> = {
  inCatalog: 'Matched in the catalog',
  new: 'New, shared with everyone',
  inAccount: 'Already yours, left unchanged',
};

function formatAmount({ status, quantity }: ImportedDoll): string | null {
  if (status === 'wishlist') return 'Wishlist';
  return quantity > 1 ? `×${quantity}` : null;
}

/** Returns one row of the review list. A matched doll shows the catalog's title and photo. */
export function describePlannedDoll({ draft, match }: PlannedDoll) {
  return {
    doll: match.kind === 'new' ? draft.doll : match.catalogDoll,
    imageKey: match.kind === 'new' ? null : match.catalogDoll.imageKey,
    matchLabel: MATCH_LABELS[match.kind],
    amountLabel: match.kind === 'inAccount' ? null : formatAmount(draft.doll),
  };
}
