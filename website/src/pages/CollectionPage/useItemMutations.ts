import { useMutation } from '@tanstack/react-query';
import { useItemActions } from '@vitrine/client';
import type { Item, ItemStatus } from '@vitrine/domain';

/** Adds a pending state to the shared actions, which report their own outcome with Undo. */
export function useItemMutations(item: Item) {
  const { moveItems, removeItems } = useItemActions();
  const move = useMutation({ mutationFn: (status: ItemStatus) => moveItems([item], status) });
  const remove = useMutation({ mutationFn: () => removeItems([item]) });
  const isSaved = [move.data, remove.data].some((result) => result?.savedEdits.length);
  return { move, remove, isSaved };
}
