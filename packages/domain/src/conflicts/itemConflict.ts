import { createDisplayValue, getFieldLabel, type DisplayValue } from '../details/displayValue';
import type { ValueFormatters } from '../fields';
import type { EditableFieldName, Item } from '../items/item';
import { applyItemPatch, findConflictingFields, type ItemPatch } from '../items/itemPatch';
import type { ConflictChoices, ConflictRow } from './conflictRow';

export interface ItemConflictDescription {
  /** Fields that were also changed elsewhere. */
  rows: ConflictRow[];
  /** The rest of the patch, which is saved along with the chosen values. */
  otherChanges: { label: string; value: DisplayValue }[];
  isRemovedElsewhere: boolean;
}

/** Describes why `patch` does not apply to the stored `item`, with every value of the patch. */
export function describeItemConflict(
  item: Item,
  patch: ItemPatch,
  formatters: ValueFormatters,
): ItemConflictDescription {
  const myItem = applyItemPatch(item, patch);
  const conflictingNames = findConflictingFields(item, patch);
  const otherNames = (Object.keys(patch) as EditableFieldName[]).filter(
    (name) => name !== 'addedAt' && !conflictingNames.includes(name),
  );
  return {
    rows: conflictingNames.map((name) => ({
      name,
      label: getFieldLabel(name),
      values: {
        theirs: createDisplayValue(name, item[name], formatters),
        mine: createDisplayValue(name, myItem[name], formatters),
      },
      defaultSide: 'mine',
    })),
    otherChanges: otherNames.map((name) => ({
      label: getFieldLabel(name),
      value: createDisplayValue(name, myItem[name], formatters),
    })),
    isRemovedElsewhere: item.removedAt !== null && myItem.removedAt === item.removedAt,
  };
}

/** Converts `choices` to the `storedFieldsToKeep` argument of `rebaseItemPatch`. */
export function listStoredFieldsToKeep(
  patch: ItemPatch,
  choices: ConflictChoices,
): EditableFieldName[] {
  return (Object.keys(patch) as EditableFieldName[]).filter((name) => choices[name] === 'theirs');
}
