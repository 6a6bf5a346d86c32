import type { DisplayFieldName, DisplayValue } from '../details/displayValue';

export type ConflictSide = 'theirs' | 'mine';

/** One field of a conflict prompt. */
export interface ConflictRow {
  name: DisplayFieldName;
  label: string;
  values: Record<ConflictSide, DisplayValue>;
  defaultSide: ConflictSide;
}

export type ConflictChoices = Partial<Record<DisplayFieldName, ConflictSide>>;
