import { difference, isEqual, mapValues, union } from 'es-toolkit';
import { z } from 'zod';
import { MAX_PERSONAL_PHOTO_COUNT } from '../limits';
import {
  editableFieldsSchema,
  type EditableFieldName,
  type EditableFields,
  type Item,
  type ItemStatus,
} from './item';

/** A compare-and-set change: each field is written only while it still holds `old`. */
export type ItemPatch = {
  [Name in EditableFieldName]?: { old: EditableFields[Name]; new: EditableFields[Name] };
};

export interface ItemEdit {
  dollId: string;
  patch: ItemPatch;
}

export const itemPatchSchema = z.object(
  mapValues(editableFieldsSchema.shape, (valueSchema) =>
    z.object({ old: valueSchema, new: valueSchema }).optional(),
  ),
) as z.ZodType<ItemPatch>;

export const itemEditSchema = z.object({ dollId: z.string(), patch: itemPatchSchema });

type FieldChange = { old: unknown; new: unknown };

function listChanges(patch: ItemPatch): [EditableFieldName, FieldChange][] {
  return Object.entries(patch) as [EditableFieldName, FieldChange][];
}

function areValuesEqual(name: EditableFieldName, first: unknown, second: unknown): boolean {
  // Two removals agree, whatever their times.
  if (name === 'removedAt') return (first === null) === (second === null);
  return isEqual(first, second);
}

/** Creates the edit that sets `values` on `item`. Fields that do not change are omitted. */
export function createItemEdit(item: Item, values: Partial<EditableFields>): ItemEdit {
  const changes = (Object.keys(values) as EditableFieldName[])
    .filter((name) => !areValuesEqual(name, item[name], values[name]))
    .map((name) => [name, { old: item[name], new: values[name] }]);
  return { dollId: item.dollId, patch: Object.fromEntries(changes) };
}

export function createMoveEdit(item: Item, status: ItemStatus, now: number): ItemEdit {
  return createItemEdit(item, item.status === status ? {} : { status, addedAt: now });
}

export function createRemoveEdit(item: Item, now: number): ItemEdit {
  return createItemEdit(item, { removedAt: now });
}

/** Creates the edit that puts a removed `item` back, with its personal fields, as newly added. */
export function createRestoreEdit(item: Item, status: ItemStatus, now: number): ItemEdit {
  return createItemEdit(item, { removedAt: null, status, addedAt: now });
}

/** Returns the edit that undoes `edit`. */
export function invertItemEdit({ dollId, patch }: ItemEdit): ItemEdit {
  const changes = listChanges(patch).map(([name, change]) => [
    name,
    { old: change.new, new: change.old },
  ]);
  return { dollId, patch: Object.fromEntries(changes) };
}

function getPatchValues(patch: ItemPatch): Partial<EditableFields> {
  return Object.fromEntries(listChanges(patch).map(([name, change]) => [name, change.new]));
}

/**
 * Rewrites the `photoKeys` change of `patch` so that it adds and removes the same keys in
 * `storedKeys`. Choosing between two whole lists would lose one device's photo, so they conflict
 * only when the merged list exceeds the limit.
 */
function rebasePhotoKeys(storedKeys: string[], patch: ItemPatch): ItemPatch {
  const change = patch.photoKeys;
  if (change === undefined || isEqual(storedKeys, change.old)) return patch;
  const removedKeys = difference(change.old, change.new);
  const addedKeys = difference(change.new, change.old);
  const mergedKeys = union(difference(storedKeys, removedKeys), addedKeys);
  if (mergedKeys.length > MAX_PERSONAL_PHOTO_COUNT) return patch;
  return { ...patch, photoKeys: { old: storedKeys, new: mergedKeys } };
}

/** Returns `item` with the values of `patch`, whether or not they conflict. */
export function applyItemPatch(item: Item, patch: ItemPatch): Item {
  return { ...item, ...getPatchValues(rebasePhotoKeys(item.photoKeys, patch)) };
}

/** Combines two consecutive patches of one item. */
export function mergeItemPatches(earlier: ItemPatch, later: ItemPatch): ItemPatch {
  const rebasedLater = earlier.photoKeys ? rebasePhotoKeys(earlier.photoKeys.new, later) : later;
  const laterChanges = listChanges(rebasedLater).map(([name, change]) => [
    name,
    { old: (earlier[name] ?? change).old, new: change.new },
  ]);
  return { ...earlier, ...Object.fromEntries(laterChanges) };
}

/** Lists the fields of `patch` whose stored value is neither `old` nor `new`. */
export function findConflictingFields(item: Item, patch: ItemPatch): EditableFieldName[] {
  return listChanges(rebasePhotoKeys(item.photoKeys, patch))
    .filter(([name]) => name !== 'addedAt') // Accompanies a move; the user never chooses it.
    .filter(([name, change]) => !areValuesEqual(name, item[name], change.old))
    .filter(([name, change]) => !areValuesEqual(name, item[name], change.new))
    .map(([name]) => name);
}

export type PatchEvaluation =
  | { kind: 'write'; values: Partial<EditableFields> }
  | { kind: 'alreadyApplied' }
  | { kind: 'conflict' };

/** Decides what `patch` does to the stored `item`. A patch applies whole or not at all. */
export function evaluateItemPatch(item: Item, patch: ItemPatch): PatchEvaluation {
  if (findConflictingFields(item, patch).length > 0) return { kind: 'conflict' };

  const pendingChanges = listChanges(rebasePhotoKeys(item.photoKeys, patch)).filter(
    ([name, change]) => !areValuesEqual(name, item[name], change.new),
  );
  if (pendingChanges.every(([name]) => name === 'addedAt')) return { kind: 'alreadyApplied' };
  if (item.removedAt !== null && patch.removedAt === undefined) return { kind: 'conflict' };
  return { kind: 'write', values: getPatchValues(Object.fromEntries(pendingChanges)) };
}

/**
 * Rewrites a conflicting `patch` against the stored `item`. The fields in `storedFieldsToKeep` keep
 * their stored value. A removed item is restored, unless the patch itself removes it.
 */
export function rebaseItemPatch(
  item: Item,
  patch: ItemPatch,
  storedFieldsToKeep: readonly EditableFieldName[],
): ItemEdit {
  const keptChanges = listChanges(rebasePhotoKeys(item.photoKeys, patch)).filter(
    ([name]) => !storedFieldsToKeep.includes(name),
  );
  const values = getPatchValues(Object.fromEntries(keptChanges));
  return createItemEdit(item, { removedAt: null, ...values });
}
