import { useMutation } from '@tanstack/react-query';
import {
  describeItemConflict,
  listStoredFieldsToKeep,
  rebaseItemPatch,
  type Item,
  type ItemConflictDescription,
  type ItemEdit,
  type ItemPatch,
} from '@vitrine/domain';
import { useFormatters } from '../hooks/accountHooks';
import { useSession } from '../hooks/ClientProvider';
import { useItem } from '../hooks/syncHooks';
import { RequestError } from '../requests/requestResult';
import { useConflictChoices, type ConflictPrompt } from './conflictPrompt';
import { getErrorMessage } from './errorMessage';

const CHANGED_WORDING = {
  title: 'Changed on another device',
  message: 'These details were also changed on another device. Choose which values to keep.',
  applyLabel: 'Save these values',
};
const REMOVED_WORDING = {
  title: 'Removed on another device',
  message: 'This doll was removed on another device. You can bring it back with your changes.',
  applyLabel: 'Restore and save',
};
/** The server refused the edit, or the other device's change has been reverted since. */
const UNSAVED_WORDING = {
  title: 'Not saved yet',
  message: "These changes haven't been saved. You can try again or discard them.",
  applyLabel: 'Save these values',
};
const CHANGED_AGAIN_MESSAGE = 'This doll was just changed again. Check the values and save again.';

function getWording({ isRemovedElsewhere, rows }: ItemConflictDescription) {
  if (isRemovedElsewhere) return REMOVED_WORDING;
  return rows.length > 0 ? CHANGED_WORDING : UNSAVED_WORDING;
}

interface ItemConflictHandlers {
  onSaved: () => void | Promise<void>;
  onDiscard: () => void;
}

/** Returns the prompt for an `edit` that did not apply, against the item as it is now. */
export function useItemConflictPrompt(
  edit: ItemEdit | null,
  { onSaved, onDiscard }: ItemConflictHandlers,
): ConflictPrompt | null {
  const session = useSession();
  const formatters = useFormatters();
  const storedItem = useItem(edit?.dollId ?? '');
  const { choices, getSide, chooseSide } = useConflictChoices();

  const mutation = useMutation({
    mutationFn: async ({ item, patch }: { item: Item; patch: ItemPatch }) => {
      const rebasedEdit = rebaseItemPatch(item, patch, listStoredFieldsToKeep(patch, choices));
      const { conflicts, failure } = await session.editItems([rebasedEdit]);
      if (failure) throw new RequestError(failure);
      if (conflicts.length > 0) {
        throw new RequestError({ kind: 'rejected', message: CHANGED_AGAIN_MESSAGE });
      }
      await onSaved();
    },
  });
  if (edit === null || storedItem === undefined) return null;

  // The saved values reach the store before the prompt closes, which would empty its rows.
  const isApplying =
    mutation.isPending || (mutation.isSuccess && mutation.variables.patch === edit.patch);
  const item = isApplying ? mutation.variables.item : storedItem;
  const description = describeItemConflict(item, edit.patch, formatters);
  return {
    ...getWording(description),
    rows: description.rows,
    otherChanges: description.otherChanges,
    sideLabels: { theirs: 'Other device', mine: 'This device' },
    getSide,
    chooseSide,
    apply: () => mutation.mutate({ item, patch: edit.patch }),
    discard: onDiscard,
    isSaving: isApplying,
    errorMessage: getErrorMessage(mutation.error),
  };
}

/** Returns the prompt for one of `useItemConflicts`. The edit is kept until the user decides. */
export function useQueuedConflictPrompt(edit: ItemEdit): ConflictPrompt | null {
  const { removeConflict } = useSession();
  return useItemConflictPrompt(edit, {
    onSaved: () => removeConflict(edit.dollId),
    onDiscard: () => void removeConflict(edit.dollId),
  });
}
