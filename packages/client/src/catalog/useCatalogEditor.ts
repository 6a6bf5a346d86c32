import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  CATALOG_FIELD_NAMES,
  createCatalogFormSchema,
  createCatalogFormValues,
  LIST_NAMES,
  pickEditedFields,
  type CatalogDoll,
  type CatalogFormFields,
} from '@vitrine/domain';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../forms/errorMessage';
import { useFormExit } from '../forms/useFormExit';
import { useSession } from '../hooks/ClientProvider';
import { useConnection } from '../hooks/syncHooks';
import { useCatalogPhoto } from '../photos/useCatalogPhoto';
import {
  getBaseFields,
  useCatalogSave,
  type CatalogSubmission,
  type CatalogTarget,
} from './useCatalogSave';

export interface CatalogEditorOptions {
  target: CatalogTarget;
  onSaved: (doll: CatalogDoll) => void;
  onDiscarded: () => void;
}

export type CatalogEditor = ReturnType<typeof useCatalogEditor>;

function getWording(target: CatalogTarget) {
  if ('doll' in target) {
    return {
      title: 'Edit catalog details',
      bannerTitle: 'Changes apply for everyone',
      bannerMessage: 'This doll is in the shared catalog. Your edit is saved in its history.',
      saveLabel: 'Save for everyone',
      savedMessage: 'Saved for everyone.',
    };
  }
  return {
    title: 'New doll',
    bannerTitle: 'Shared with every collector',
    bannerMessage: 'These details join the shared catalog. Add your private details afterwards.',
    saveLabel: `Create and add to ${LIST_NAMES[target.status]}`,
    savedMessage: `Created and added to your ${LIST_NAMES[target.status]}.`,
  };
}

/** The state of Catalog Edit, for a new doll or for a correction. */
export function useCatalogEditor(options: CatalogEditorOptions) {
  const { showNotice } = useSession();
  const { canEditCatalog } = useConnection();
  const { isExiting, exitForm } = useFormExit();
  // Fixed when the form opens, so that a version synced meanwhile is a conflict.
  const [target, setTarget] = useState(options.target);
  const [isSavedWithoutPhoto, setIsSavedWithoutPhoto] = useState(false);
  const [schema] = useState(() => createCatalogFormSchema(new Date().getFullYear()));

  const baseFields = pick(getBaseFields(target), CATALOG_FIELD_NAMES);
  const baseValues = createCatalogFormValues(baseFields);
  const form = useForm({
    defaultValues: 'doll' in target ? baseValues : { ...baseValues, title: target.title ?? '' },
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const photo = useCatalogPhoto(baseFields.imageKey);
  const discard = () => exitForm(options.onDiscarded);

  const request = useCatalogSave({
    onDiscard: discard,
    onSaved(doll, { isPhotoPending }) {
      if (!isPhotoPending) {
        showNotice({ message: getWording(options.target).savedMessage });
        return exitForm(() => options.onSaved(doll));
      }
      // The form stays open on the saved doll, so that saving again retries only the photo.
      setTarget({ doll });
      form.reset(createCatalogFormValues(doll));
      setIsSavedWithoutPhoto(true);
    },
  });

  async function prepareSubmission(formFields: CatalogFormFields): Promise<CatalogSubmission> {
    const editedFields = pickEditedFields(formFields, baseValues, form.getValues());
    const { imageKey, isPending } = await photo.prepareForSave();
    return {
      target,
      fields: { ...baseFields, ...editedFields, imageKey },
      isPhotoPending: isPending,
    };
  }
  const preparation = useMutation({ mutationFn: prepareSubmission });

  function submitFields(formFields: CatalogFormFields): void {
    // A callback of `mutate` is skipped after unmount, so a form discarded mid-upload saves nothing.
    preparation.mutate(formFields, { onSuccess: (submission) => request.submit(submission) });
  }

  const { isDirty } = form.formState;
  return {
    form,
    wording: getWording(target),
    /** True until the doll exists in the catalog. */
    isNewDoll: !('doll' in target),
    photo: { ...photo, isRetryOffered: isSavedWithoutPhoto && photo.hasFailedUpload },
    save: () => void form.handleSubmit(submitFields)(),
    isSaving: preparation.isPending || request.isPending || isExiting,
    canSave: canEditCatalog,
    errorMessage: getErrorMessage(preparation.error) ?? request.errorMessage,
    hasUnsavedChanges: (isDirty || photo.isChanged) && !isExiting,
    conflict: isExiting ? null : request.conflict,
    dismissConflict: request.dismissConflict,
    /** Leaves the form without saving or asking. */
    discard,
  };
}
