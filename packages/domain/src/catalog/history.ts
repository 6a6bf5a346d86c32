import { mapValues } from 'es-toolkit';
import { createDisplayValue, getFieldLabel, type DisplayValue } from '../details/displayValue';
import type { ValueFormatters } from '../fields';
import { convertToCalendarDate } from '../values/calendarDate';
import { CATALOG_FIELD_NAMES, catalogFieldsSchema, type CatalogFields } from './catalogDoll';
import type { CatalogRevision, ChangedFields } from './revision';

export interface FieldChangeRow {
  label: string;
  oldValue: DisplayValue;
  newValue: DisplayValue;
}

export interface HistoryEntry {
  version: number;
  isCreation: boolean;
  /** As in "You edited this doll". */
  heading: string;
  dateText: string;
  changes: FieldChangeRow[];
}

export function listFieldChangeRows(
  changedFields: ChangedFields,
  formatters: ValueFormatters,
): FieldChangeRow[] {
  return CATALOG_FIELD_NAMES.flatMap((name) => {
    const change = changedFields[name];
    if (change === undefined) return [];
    return {
      label: getFieldLabel(name),
      oldValue: createDisplayValue(name, change.old, formatters),
      newValue: createDisplayValue(name, change.new, formatters),
    };
  });
}

export function createHistoryEntry(
  revision: CatalogRevision,
  currentUserId: string,
  formatters: ValueFormatters,
): HistoryEntry {
  const isCreation = revision.version === 1;
  const author = revision.userId === currentUserId ? 'You' : 'Another collector';
  return {
    version: revision.version,
    isCreation,
    heading: `${author} ${isCreation ? 'created' : 'edited'} this doll`,
    dateText: formatters.formatDate(convertToCalendarDate(revision.createdAt)),
    changes: listFieldChangeRows(revision.changedFields, formatters),
  };
}

/**
 * Returns the fields as they were at `version`, by undoing later revisions on `currentFields`.
 * `revisions` is ordered newest first and holds every revision after `version`.
 */
export function getFieldsAtVersion(
  currentFields: CatalogFields,
  revisions: readonly CatalogRevision[],
  version: number,
): CatalogFields {
  const oldValues = revisions
    .filter((revision) => revision.version > version)
    .map(({ changedFields }) => mapValues(changedFields, (change) => change?.old));
  return catalogFieldsSchema.parse(Object.assign({}, currentFields, ...oldValues));
}
