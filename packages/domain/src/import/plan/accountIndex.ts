import { createMatchKey } from '../../catalog/catalogKeys';
import type { Item } from '../../items/item';
import { forEachInSlices } from '../../timeSlicing';

/**
 * Indexes `items` by doll ID and by the match key of their current catalog fields. The catalog's
 * own key dates from a doll's creation, so it misses a row that has a corrected title.
 */
export async function createAccountIndex(items: readonly Item[]): Promise<Map<string, Item>> {
  const index = new Map<string, Item>();
  await forEachInSlices(items, (item) => {
    index.set(item.dollId, item).set(createMatchKey(item.catalogDoll), item);
  });
  return index;
}
