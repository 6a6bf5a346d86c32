import { sortBy } from 'es-toolkit';
import type { Item } from '../items/item';

/** Orders items by the time they were added. One import shares a time, so the title breaks ties. */
export function sortForExport(items: readonly Item[]): Item[] {
  return sortBy(items, ['addedAt', (item) => item.catalogDoll.title, 'dollId']);
}
