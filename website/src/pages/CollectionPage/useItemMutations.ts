import { useMutation } from '@tanstack/react-query';
import { useItemActions, type EditItemsResult } from '@vitrine/client';
import type { Item, ItemStatus } from '@vitrine/domain';

/** Adds a pending state to the shared actions, which report their own outcome with Undo. */
export function useItemMutations(item: Item, onSaved?: () => void) {
  const { moveItems, removeItems } = useItemActions();
  const onSuccess = ({ savedEdits }: EditItemsResult) => {
    if (savedEdits.length > 0) onSaved?.();
  };
  return {
    move: useMutation({ mutationFn: (status: ItemStatus) => moveItems([item], status), onSuccess }),
    remove: useMutation({ mutationFn: () => removeItems([item]), onSuccess }),
  };
}
