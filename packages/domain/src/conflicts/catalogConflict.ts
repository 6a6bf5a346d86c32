import {
  CATALOG_FIELD_NAMES,
  type CatalogFieldName,
  type CatalogFields,
} from '../catalog/catalogDoll';
import { createDisplayValue, getFieldLabel } from '../details/displayValue';
import type { ValueFormatters } from '../fields';
import type { ConflictChoices, ConflictRow, ConflictSide } from './conflictRow';

export interface CatalogConflict {
  /** The fields that the user's edit started from. */
  base: CatalogFields;
  mine: CatalogFields;
  /** The fields that are stored now. */
  theirs: CatalogFields;
}

function getDefaultSide({ base, mine }: CatalogConflict, name: CatalogFieldName): ConflictSide {
  return mine[name] === base[name] ? 'theirs' : 'mine';
}

/** Lists the fields that another edit changed to something other than the user's value. */
export function findContestedFields({ base, mine, theirs }: CatalogConflict): CatalogFieldName[] {
  return CATALOG_FIELD_NAMES.filter(
    (name) => theirs[name] !== base[name] && theirs[name] !== mine[name],
  );
}

export function listCatalogConflictRows(
  conflict: CatalogConflict,
  formatters: ValueFormatters,
): ConflictRow[] {
  return findContestedFields(conflict).map((name) => ({
    name,
    label: getFieldLabel(name),
    values: {
      theirs: createDisplayValue(name, conflict.theirs[name], formatters),
      mine: createDisplayValue(name, conflict.mine[name], formatters),
    },
    defaultSide: getDefaultSide(conflict, name),
  }));
}

/** Merges three ways: without a choice, a field is the user's only when they changed it. */
export function mergeCatalogFields(
  conflict: CatalogConflict,
  choices: ConflictChoices,
): CatalogFields {
  const entries = CATALOG_FIELD_NAMES.map((name) => {
    const side = choices[name] ?? getDefaultSide(conflict, name);
    return [name, conflict[side][name]];
  });
  return Object.fromEntries(entries);
}
