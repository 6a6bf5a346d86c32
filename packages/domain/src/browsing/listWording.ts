import type { ItemStatus } from '../items/item';
import type { ItemQuery } from '../query/itemQuery';
import { formatCount } from '../values/text';

interface ListWording {
  title: string;
  searchPlaceholder: string;
  emptyTitle: string;
  emptyMessage: string;
  /** The action that moves a doll to the other list. */
  moveLabel: string;
}

export const LIST_WORDING: Record<ItemStatus, ListWording> = {
  owned: {
    title: 'Collection',
    searchPlaceholder: 'Search your dolls',
    emptyTitle: 'No dolls yet',
    emptyMessage:
      'Your shelves are ready. Find your first doll in the catalog, or create a new one.',
    moveLabel: 'Move to wishlist',
  },
  wishlist: {
    title: 'Wishlist',
    searchPlaceholder: 'Search your wishlist',
    emptyTitle: 'No wishes yet',
    emptyMessage: 'Keep the dolls you hope to find here, ready for the next show.',
    moveLabel: 'Move to collection',
  },
};

/** Returns the wording for a list that has dolls, none of which matches `query`. */
export function getNoMatchWording({
  searchText,
  filters,
}: Pick<ItemQuery, 'searchText' | 'filters'>) {
  const title = 'No dolls match';
  if (filters.length === 0) {
    return {
      title,
      message: 'Check the spelling, or try fewer words.',
      clearLabel: 'Clear search',
    };
  }
  if (searchText.trim() === '') {
    return { title, message: 'Remove a filter to see more dolls.', clearLabel: 'Clear filters' };
  }
  return {
    title,
    message: 'Try fewer words, or remove a filter.',
    clearLabel: 'Clear search and filters',
  };
}

/** Returns "30 dolls", or "5 of 30" while a search or filter hides some of them. */
export function formatVisibleCount(visibleCount: number, totalCount: number): string {
  if (visibleCount === totalCount) return formatCount(totalCount, 'doll');
  return `${visibleCount.toLocaleString('en-US')} of ${totalCount.toLocaleString('en-US')}`;
}
