import type { Item } from '../items/item';

export type RandomPick = { kind: 'picked'; item: Item } | { kind: 'none'; message: string };

/** Picks uniformly among `matchingItems`. `getRandomNumber` returns a number in [0, 1). */
export function pickRandomItem(
  matchingItems: readonly Item[],
  ownedCount: number,
  getRandomNumber: () => number,
): RandomPick {
  const item = matchingItems[Math.floor(getRandomNumber() * matchingItems.length)];
  if (item) return { kind: 'picked', item };
  const message = ownedCount === 0 ? 'Add a doll first.' : 'No dolls match your search or filter.';
  return { kind: 'none', message };
}
