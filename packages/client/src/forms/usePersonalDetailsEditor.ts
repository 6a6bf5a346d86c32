import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  applyItemPatch,
  createItemEdit,
  createPersonalFormSchema,
  createPersonalFormValues,
  evaluateItemPatch,
  getCurrencySymbol,
  pickEditedFields,
  type Item,
  type ItemEdit,
  type ItemPatch,
  type PersonalFields,
} from '@vitrine/domain';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormatters } from '../hooks/accountHooks';
import { useSession } from '../hooks/ClientProvider';
import { useConnection } from '../hooks/syncHooks';
import { RequestError } from '../requests/requestResult';
import { getErrorMessage } from './errorMessage';
import { useFormExit } from './useFormExit';
import { useItemConflictPrompt } from './useItemConflictPrompt';

export interface PersonalDetailsEditorOptions {
  item: Item;
  onSaved: () => void;
  onDiscarded: () => void;
}

export type PersonalDetailsEditor = ReturnType<typeof usePersonalDetailsEditor>;

interface SaveAttempt {
  baseItem: Item;
  patch: ItemPatch;
}

/** A save that timed out may have been applied. The next patch then starts from its values. */
function getNextBaseItem({ baseItem, patch }: SaveAttempt, currentItem: Item): Item {
  const isApplied = evaluateItemPatch(currentItem, patch).kind === 'alreadyApplied';
  return isApplied ? applyItemPatch(baseItem, patch) : baseItem;
}

export function usePersonalDetailsEditor(options: PersonalDetailsEditorOptions) {
  const session = useSession();
  const { decimalSeparator } = session.locale;
  const { formatMoney } = useFormatters();
  const { canEditItems } = useConnection();
  const { isExiting, exitForm } = useFormExit();
  // The patch is based on the item as opened, so that a change synced meanwhile is a conflict.
  const [openedItem] = useState(options.item);
  const lastAttempt = useRef<SaveAttempt>({ baseItem: openedItem, patch: {} });
  const [conflictingEdit, setConflictingEdit] = useState<ItemEdit | null>(null);

  const defaultValues = createPersonalFormValues(openedItem, decimalSeparator);
  const schema = useMemo(() => createPersonalFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useForm({ defaultValues, resolver: zodResolver(schema), mode: 'onTouched' });

  const mutation = useMutation({
    mutationFn: async (fields: PersonalFields) => {
      const baseItem = getNextBaseItem(lastAttempt.current, options.item);
      const baseValues = createPersonalFormValues(baseItem, decimalSeparator);
      const edit = createItemEdit(baseItem, pickEditedFields(fields, baseValues, form.getValues()));
      lastAttempt.current = { baseItem, patch: edit.patch };
      const { conflicts, failure } = await session.editItems([edit]);
      if (failure) throw new RequestError(failure);
      if (conflicts.length > 0) setConflictingEdit(edit);
      else exitForm(options.onSaved);
    },
  });
  const conflict = useItemConflictPrompt(conflictingEdit, {
    onSaved: () => exitForm(options.onSaved),
    onDiscard: () => exitForm(options.onDiscarded),
  });

  const { isDirty } = form.formState;
  return {
    form,
    save: () => void form.handleSubmit((fields) => mutation.mutate(fields))(),
    isSaving: mutation.isPending || isExiting,
    canSave: canEditItems,
    errorMessage: getErrorMessage(mutation.error),
    hasUnsavedChanges: isDirty && !isExiting,
    conflict: isExiting ? null : conflict,
    dismissConflict: () => setConflictingEdit(null),
    currencySymbol: getCurrencySymbol(formatMoney),
  };
}
