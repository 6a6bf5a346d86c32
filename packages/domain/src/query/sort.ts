import { z } from 'zod';
import { FIELDS_BY_NAME, type FieldKind, type FieldName } from '../fields';
import { fieldNameSchema } from './filter';

export const sortSchema = z.object({
  field: fieldNameSchema,
  direction: z.enum(['ascending', 'descending']),
});
export type Sort = z.infer<typeof sortSchema>;
export type SortDirection = Sort['direction'];

export const DEFAULT_SORT: Sort = { field: 'addedAt', direction: 'descending' };

const ALPHABETICAL_LABELS = { ascending: 'A–Z', descending: 'Z–A' };
const CHRONOLOGICAL_LABELS = { ascending: 'Oldest', descending: 'Newest' };

const DIRECTION_LABELS_BY_KIND: Record<FieldKind, Record<SortDirection, string>> = {
  text: ALPHABETICAL_LABELS,
  longText: ALPHABETICAL_LABELS,
  year: CHRONOLOGICAL_LABELS,
  date: CHRONOLOGICAL_LABELS,
  timestamp: CHRONOLOGICAL_LABELS,
  integer: { ascending: 'Fewest', descending: 'Most' },
  money: { ascending: 'Lowest', descending: 'Highest' },
  condition: { ascending: 'Best', descending: 'Worst' },
};

const KINDS_DESCENDING_BY_DEFAULT: readonly FieldKind[] = ['money', 'integer', 'date', 'timestamp'];

/** Returns the sort that applies when the user picks `field`. */
export function createDefaultSort(field: FieldName): Sort {
  const isDescending = KINDS_DESCENDING_BY_DEFAULT.includes(FIELDS_BY_NAME[field].kind);
  return { field, direction: isDescending ? 'descending' : 'ascending' };
}

/** Returns a short name of what comes first, as in "A–Z" or "Newest". */
export function getSortDirectionLabel({ field, direction }: Sort): string {
  return DIRECTION_LABELS_BY_KIND[FIELDS_BY_NAME[field].kind][direction];
}

/** Returns the field and the direction, as in "Date added, newest first". */
export function formatSortLabel(sort: Sort): string {
  const { kind, label } = FIELDS_BY_NAME[sort.field];
  const directionLabel = getSortDirectionLabel(sort);
  const isAlphabetical = DIRECTION_LABELS_BY_KIND[kind] === ALPHABETICAL_LABELS;
  return `${label}, ${isAlphabetical ? directionLabel : `${directionLabel.toLowerCase()} first`}`;
}
