import { createMatchKey } from '../../catalog/catalogKeys';
import type { Item } from '../../items/item';
import { forEachInSlices } from '../../timeSlicing';

/**
 * Indexes `items` by doll ID and by match key. It spares a catalog lookup, and picks the user's own
 * doll when several catalog dolls have one key.
 */
export async function createAccountIndex(items: readonly Item[]): Promise<Map<string, Item>> {
  const index = new Map<string, Item>();
  await forEachInSlices(items, (item) => {
    index.set(item.dollId, item).set(createMatchKey(item.catalogDoll), item);
  });
  return index;
}
