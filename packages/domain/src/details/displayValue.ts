import { capitalize } from 'es-toolkit';
import type { CatalogFieldName } from '../catalog/catalogDoll';
import { FIELDS_BY_NAME, formatFieldValue, type FieldValue, type ValueFormatters } from '../fields';
import type { EditableFieldName, EditableFields, ItemStatus } from '../items/item';
import { formatCount } from '../values/text';

/** A stored value, ready to show in a conflict prompt or in History. */
export type DisplayValue =
  | { kind: 'empty'; text: string }
  | { kind: 'text'; text: string }
  | { kind: 'photos'; text: string; imageKeys: string[] };

export type DisplayFieldName = CatalogFieldName | EditableFieldName;
type StoredValue = FieldValue | EditableFields[EditableFieldName];

export const LIST_NAMES: Record<ItemStatus, string> = { owned: 'collection', wishlist: 'wishlist' };

export function getFieldLabel(name: DisplayFieldName): string {
  switch (name) {
    case 'imageKey':
      return 'Photo';
    case 'photoKeys':
      return 'My photos';
    case 'coverPhotoKey':
      return 'Cover photo';
    case 'status':
      return 'List';
    case 'removedAt':
      return 'Removal';
    default:
      return FIELDS_BY_NAME[name].label;
  }
}

function createPhotosValue(value: StoredValue): DisplayValue {
  const imageKeys = value === null ? [] : [value].flat().map(String);
  if (imageKeys.length === 0) return { kind: 'empty', text: 'No photo' };
  return { kind: 'photos', text: formatCount(imageKeys.length, 'photo'), imageKeys };
}

export function createDisplayValue(
  name: DisplayFieldName,
  value: StoredValue,
  formatters: ValueFormatters,
): DisplayValue {
  if (name === 'imageKey' || name === 'coverPhotoKey' || name === 'photoKeys') {
    return createPhotosValue(value);
  }
  if (name === 'removedAt') return { kind: 'text', text: value === null ? 'Kept' : 'Removed' };
  if (name === 'status') return { kind: 'text', text: capitalize(LIST_NAMES[value as ItemStatus]) };
  if (value === null) return { kind: 'empty', text: 'Empty' };
  const text = formatFieldValue(FIELDS_BY_NAME[name], value as string | number, formatters);
  return { kind: 'text', text };
}
