import { FIELDS, type FieldName } from '../../fields';

/** What a column fills. Only `personalNotes` and `skip` can be chosen for several columns. */
export type ImportTarget = FieldName | 'status' | 'dollId' | 'skip';

export interface ImportTargetOption {
  value: ImportTarget;
  label: string;
  /** True if other collectors see the value when the doll is new to the catalog. */
  isShared: boolean;
}

export const IMPORT_TARGET_OPTIONS: readonly ImportTargetOption[] = [
  ...FIELDS.map(({ name, label, source }) => ({
    value: name,
    label,
    isShared: source === 'catalog',
  })),
  { value: 'status', label: 'Owned or wishlist', isShared: false },
  { value: 'dollId', label: 'Vitrine doll ID', isShared: false },
  { value: 'skip', label: 'Don’t import', isShared: false },
];

export const IMPORT_TARGET_LABELS = Object.fromEntries(
  IMPORT_TARGET_OPTIONS.map(({ value, label }) => [value, label]),
) as Record<ImportTarget, string>;

/** Sets the target of one column. A column that held the same field moves to personal notes. */
export function assignTarget(
  targets: readonly ImportTarget[],
  columnIndex: number,
  newTarget: ImportTarget,
): ImportTarget[] {
  return targets.map((target, index) => {
    if (index === columnIndex) return newTarget;
    return target === newTarget && target !== 'skip' ? 'personalNotes' : target;
  });
}
