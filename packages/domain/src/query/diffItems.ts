import type { Item } from '../items/item';

/** Compares two lists by item identity. An edited item counts as one removed and one added. */
export function diffItems(previousItems: readonly Item[], items: readonly Item[]) {
  if (items === previousItems) return { addedItems: [], removedItems: [] };

  // Most changes touch one item, so skipping the equal start and end leaves almost nothing to hash.
  let start = 0;
  let previousEnd = previousItems.length;
  let end = items.length;
  while (start < end && items[start] === previousItems[start]) start += 1;
  while (start < end && items[end - 1] === previousItems[previousEnd - 1]) {
    end -= 1;
    previousEnd -= 1;
  }

  const removedItems = new Set(previousItems.slice(start, previousEnd));
  const addedItems = items.slice(start, end).filter((item) => !removedItems.delete(item));
  return { addedItems, removedItems: Array.from(removedItems) };
}
