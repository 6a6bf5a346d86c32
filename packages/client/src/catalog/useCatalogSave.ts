import { useMutation } from '@tanstack/react-query';
import {
  EMPTY_CATALOG_FIELDS,
  findContestedFields,
  listCatalogConflictRows,
  mergeCatalogFields,
  type CatalogConflict,
  type CatalogDoll,
  type CatalogFields,
  type ItemStatus,
} from '@vitrine/domain';
import { useState } from 'react';
import { useConflictChoices, type ConflictPrompt } from '../forms/conflictPrompt';
import { getErrorMessage } from '../forms/errorMessage';
import { useFormatters } from '../hooks/accountHooks';
import { useSession } from '../hooks/ClientProvider';
import { createCatalogDoll, updateCatalogDoll } from './catalogRequests';

/** The doll to edit, or the list that a new doll is added to. */
export type CatalogTarget = { doll: CatalogDoll } | { status: ItemStatus; title?: string };

export interface CatalogSubmission {
  target: CatalogTarget;
  fields: CatalogFields;
  /** True when `fields` lacks a chosen photo, because its upload failed. */
  isPhotoPending: boolean;
}

interface VersionConflict extends CatalogConflict {
  theirs: CatalogDoll;
  isPhotoPending: boolean;
}

interface CatalogSaveHandlers {
  onSaved: (doll: CatalogDoll, submission: CatalogSubmission) => void;
  onDiscard: () => void;
}

export function getBaseFields(target: CatalogTarget): CatalogFields {
  return 'doll' in target ? target.doll : EMPTY_CATALOG_FIELDS;
}

/** Sends a new or edited doll to the server, and turns a version conflict into a prompt. */
export function useCatalogSave({ onSaved, onDiscard }: CatalogSaveHandlers) {
  const session = useSession();
  const formatters = useFormatters();
  // One ID for every attempt, so that a retry after a lost response creates no second doll.
  const [newDollId] = useState(session.createRandomId);
  const [conflict, setConflict] = useState<VersionConflict | null>(null);
  const { choices, resetChoices, getSide, chooseSide } = useConflictChoices();

  async function sendSubmission(submission: CatalogSubmission): Promise<void> {
    const { target, fields, isPhotoPending } = submission;
    const response = await ('doll' in target
      ? updateCatalogDoll(session, target.doll, fields)
      : createCatalogDoll(session, { dollId: newDollId, status: target.status, fields }));
    if (response.kind === 'saved') {
      setConflict(null);
      return onSaved(response.doll, submission);
    }

    const theirs = response.latestDoll;
    const nextConflict = { base: getBaseFields(target), mine: fields, theirs, isPhotoPending };
    if (findContestedFields(nextConflict).length === 0) {
      // The newer version holds no value that the user's fields would replace.
      return sendSubmission({ ...submission, target: { doll: theirs } });
    }
    resetChoices();
    setConflict(nextConflict);
  }

  const mutation = useMutation({ mutationFn: sendSubmission });
  const errorMessage = getErrorMessage(mutation.error);

  const prompt: ConflictPrompt | null = conflict && {
    title: 'This doll was just edited',
    message: 'Another collector saved changes while you were editing. Choose which values to keep.',
    rows: listCatalogConflictRows(conflict, formatters),
    otherChanges: [],
    sideLabels: { theirs: 'Their value', mine: 'My value' },
    getSide,
    chooseSide,
    applyLabel: 'Reapply and save',
    apply: () =>
      mutation.mutate({
        target: { doll: conflict.theirs },
        fields: mergeCatalogFields(conflict, choices),
        isPhotoPending: conflict.isPhotoPending,
      }),
    discard: onDiscard,
    isSaving: mutation.isPending,
    errorMessage,
  };

  return {
    submit: mutation.mutate,
    isPending: mutation.isPending,
    errorMessage: conflict ? null : errorMessage,
    conflict: prompt,
    dismissConflict: () => setConflict(null),
  };
}
