import { buildItem } from '../../../../test/helpers/builders';
import { MAX_PERSONAL_PHOTO_COUNT } from '../limits';
import {
  createItemEdit,
  createMoveEdit,
  createRemoveEdit,
  evaluateItemPatch,
  invertItemEdit,
  mergeItemPatches,
  rebaseItemPatch,
} from './itemPatch';

const QUANTITY_PATCH = { quantity: { old: 1, new: 2 } };

test('createItemEdit omits the fields that do not change', () => {
  const edit = createItemEdit(buildItem(), { quantity: 2, condition: null });

  expect(edit.patch).toEqual(QUANTITY_PATCH);
});

test('invertItemEdit swaps the old and the new value', () => {
  const edit = invertItemEdit({ dollId: 'a', patch: QUANTITY_PATCH });

  expect(edit.patch).toEqual({ quantity: { old: 2, new: 1 } });
});

test('mergeItemPatches spans from the first old value to the last new value', () => {
  const patch = mergeItemPatches(QUANTITY_PATCH, { quantity: { old: 2, new: 5 } });

  expect(patch).toEqual({ quantity: { old: 1, new: 5 } });
});

describe('evaluateItemPatch', () => {
  test('writes when the stored value is the old value', () => {
    const evaluation = evaluateItemPatch(buildItem({ quantity: 1 }), QUANTITY_PATCH);

    expect(evaluation).toEqual({ kind: 'write', values: { quantity: 2 } });
  });

  test('writes nothing when the stored value is the new value', () => {
    expect(evaluateItemPatch(buildItem({ quantity: 2 }), QUANTITY_PATCH).kind).toBe(
      'alreadyApplied',
    );
  });

  test('reports a conflict when the stored value is a third value', () => {
    expect(evaluateItemPatch(buildItem({ quantity: 3 }), QUANTITY_PATCH).kind).toBe('conflict');
  });

  test('reports a conflict when the item was removed', () => {
    expect(evaluateItemPatch(buildItem({ removedAt: 1 }), QUANTITY_PATCH).kind).toBe('conflict');
  });

  test('treats a removal on two devices as one removal', () => {
    const item = buildItem();
    const { patch } = createRemoveEdit(item, 100);

    expect(evaluateItemPatch({ ...item, removedAt: 200 }, patch).kind).toBe('alreadyApplied');
  });

  test('treats the same move on two devices as one move', () => {
    const item = buildItem({ status: 'wishlist' });
    const { patch } = createMoveEdit(item, 'owned', 100);

    const movedItem = { ...item, status: 'owned', addedAt: 200 } as const;
    expect(evaluateItemPatch(movedItem, patch).kind).toBe('alreadyApplied');
  });
});

describe('rebaseItemPatch', () => {
  test('replaces the stored value with the value of the patch', () => {
    const { patch } = rebaseItemPatch(buildItem({ quantity: 3 }), QUANTITY_PATCH, []);

    expect(patch).toEqual({ quantity: { old: 3, new: 2 } });
  });

  test('leaves out a field whose stored value is kept', () => {
    const { patch } = rebaseItemPatch(buildItem({ quantity: 3 }), QUANTITY_PATCH, ['quantity']);

    expect(patch).toEqual({});
  });

  test('restores a removed item', () => {
    const { patch } = rebaseItemPatch(buildItem({ removedAt: 5 }), QUANTITY_PATCH, []);

    expect(patch.removedAt).toEqual({ old: 5, new: null });
  });
});

describe('a change of photoKeys', () => {
  const ADDITION = { photoKeys: { old: [], new: ['mine'] } };

  test('removes only its own key from a list that changed', () => {
    const item = buildItem({ photoKeys: ['old', 'theirs'] });

    expect(evaluateItemPatch(item, { photoKeys: { old: ['old'], new: [] } })).toEqual({
      kind: 'write',
      values: { photoKeys: ['theirs'] },
    });
  });

  test('is already applied when the list has its key among others', () => {
    const item = buildItem({ photoKeys: ['mine', 'theirs'] });

    expect(evaluateItemPatch(item, ADDITION).kind).toBe('alreadyApplied');
  });

  test('conflicts when the merged list would exceed the limit', () => {
    const photoKeys = Array.from({ length: MAX_PERSONAL_PHOTO_COUNT }, (_, index) => `${index}`);

    expect(evaluateItemPatch(buildItem({ photoKeys }), ADDITION).kind).toBe('conflict');
  });

  test('keeps the stored keys when it is rebased', () => {
    const { patch } = rebaseItemPatch(buildItem({ photoKeys: ['theirs'] }), ADDITION, []);

    expect(patch.photoKeys.new).toEqual(['theirs', 'mine']);
  });

  test('keeps its key when it is merged with a later change of another list', () => {
    const patch = mergeItemPatches(ADDITION, {
      photoKeys: { old: ['theirs'], new: ['theirs', 'later'] },
    });

    expect(patch.photoKeys).toEqual({ old: [], new: ['mine', 'later'] });
  });
});
