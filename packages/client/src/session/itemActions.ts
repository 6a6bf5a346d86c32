import {
  createItemEdit,
  createMoveEdit,
  createRemoveEdit,
  formatCount,
  invertItemEdit,
  LIST_NAMES,
  type EditableFields,
  type Item,
  type ItemEdit,
  type ItemStatus,
} from '@vitrine/domain';
import { getFailureMessage } from '../requests/requestResult';
import type { EditItemsOptions, EditItemsResult } from '../sync/itemEditor';
import type { Session } from './session';

const MAX_NAMED_DOLL_COUNT = 3;

type ActionSession = Pick<Session, 'editItems' | 'itemStore' | 'showNotice'>;
/** Returns the success message for the changed dolls, named by `subject`. */
type DescribeSuccess = (subject: string) => string;

export type ItemActions = ReturnType<typeof createItemActions>;

/** Creates the edits of one or many items that report their outcome in a notice, with Undo. */
export function createItemActions({ editItems, itemStore, showNotice }: ActionSession) {
  function describeDolls(edits: ItemEdit[], maxNamedCount: number): string {
    if (edits.length > maxNamedCount) return formatCount(edits.length, 'doll');
    const { itemsById } = itemStore.getState();
    return edits.map(({ dollId }) => `“${itemsById.get(dollId)?.catalogDoll.title}”`).join(', ');
  }

  function listProblems({ conflicts, failedEdits, failure }: EditItemsResult): string[] {
    const problems: string[] = [];
    if (conflicts.length > 0) {
      const edits = conflicts.map(({ edit }) => edit);
      problems.push(`Skipped ${describeDolls(edits, MAX_NAMED_DOLL_COUNT)}: changed elsewhere.`);
    }
    if (failure) {
      const subject = describeDolls(failedEdits, MAX_NAMED_DOLL_COUNT);
      problems.push(`Couldn't save ${subject}. ${getFailureMessage(failure)}`);
    }
    return problems;
  }

  async function applyEdits(
    edits: ItemEdit[],
    describeSuccess: DescribeSuccess,
    options?: EditItemsOptions & { isUndo?: boolean },
  ): Promise<EditItemsResult> {
    const result = await editItems(edits, options);
    const { savedEdits, failedEdits } = result;
    const problems = listProblems(result);
    const successes = savedEdits.length > 0 ? [describeSuccess(describeDolls(savedEdits, 1))] : [];

    const retryAction = {
      label: 'Retry',
      onPress: () => void applyEdits(failedEdits, describeSuccess, { isUndo: options?.isUndo }),
    };
    const undoAction = {
      label: 'Undo',
      onPress: () =>
        void applyEdits(savedEdits.map(invertItemEdit), (subject) => `Restored ${subject}.`, {
          isUndo: true,
        }),
    };
    const canUndo = savedEdits.length > 0 && !options?.isUndo;
    showNotice({
      message: [...successes, ...problems].join(' ') || 'Nothing to change.',
      tone: problems.length > 0 ? 'error' : 'info',
      action: failedEdits.length > 0 ? retryAction : canUndo ? undoAction : undefined,
    });
    return result;
  }

  return {
    moveItems(items: readonly Item[], status: ItemStatus, options?: EditItemsOptions) {
      const now = Date.now();
      const edits = items.map((item) => createMoveEdit(item, status, now));
      const describeMove = (subject: string) => `Moved ${subject} to your ${LIST_NAMES[status]}.`;
      return applyEdits(edits, describeMove, options);
    },

    removeItems(items: readonly Item[], options?: EditItemsOptions) {
      const now = Date.now();
      const edits = items.map((item) => createRemoveEdit(item, now));
      return applyEdits(edits, (subject) => `Removed ${subject}.`, options);
    },

    setItemFields(
      items: readonly Item[],
      values: Partial<EditableFields>,
      options?: EditItemsOptions,
    ) {
      const edits = items.map((item) => createItemEdit(item, values));
      return applyEdits(edits, (subject) => `Updated ${subject}.`, options);
    },
  };
}
