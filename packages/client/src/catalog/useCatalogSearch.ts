import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  createCatalogSearchTerms,
  createTitleSortKey,
  formatCount,
  type CatalogDoll,
} from '@vitrine/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useSession } from '../hooks/ClientProvider';
import {
  CATALOG_QUERY_KEY,
  countCatalogMatches,
  searchCatalog,
  type DollPage,
  type PageCursor,
} from './catalogRequests';
import { createPagedList, type PagedList } from './pagedList';

export const SEARCH_DEBOUNCE_MS = 250;
const RESULT_STALE_TIME_MS = 30_000;

export interface CatalogSearch extends PagedList {
  dolls: CatalogDoll[];
  /** As in "7 matches in the shared catalog". */
  summary: string;
  /** Changes with the search that `dolls` answers, but not with further pages. */
  resultsKey: string;
}

/** Orders each page by title. Sorting across pages would move rows that the user has passed. */
function listDolls(pages: DollPage[]): CatalogDoll[] {
  const dolls = pages.flatMap((page) =>
    sortBy(page.dolls, [(doll) => createTitleSortKey(doll.title, true)]),
  );
  // While browsing by title, a doll that is renamed between two requests can be on both pages.
  return uniqBy(dolls, (doll) => doll.id);
}

/** Searches the shared catalog as the user types. An empty `searchText` browses all of it. */
export function useCatalogSearch(searchText: string): CatalogSearch {
  const session = useSession();
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const terms = createCatalogSearchTerms(debouncedText);

  const search = useInfiniteQuery({
    queryKey: [CATALOG_QUERY_KEY, 'search', terms],
    queryFn: ({ pageParam }) => searchCatalog(session, terms, pageParam),
    initialPageParam: null as PageCursor,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: RESULT_STALE_TIME_MS,
  });
  const { data: matchCount } = useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'count', terms],
    queryFn: () => countCatalogMatches(session, terms),
    enabled: search.hasNextPage,
    staleTime: RESULT_STALE_TIME_MS,
  });
  const dolls = useMemo(() => listDolls(search.data?.pages ?? []), [search.data]);
  const isOutdated = search.isPlaceholderData || debouncedText !== searchText;

  function getSummary(): string {
    if (isOutdated) return 'Searching…';
    const count = search.hasNextPage ? matchCount : dolls.length;
    const [singular, plural] = terms.length > 0 ? ['match', 'matches'] : ['doll', 'dolls'];
    const countText =
      count === undefined ? `${dolls.length}+ ${plural}` : formatCount(count, singular, plural);
    return `${countText} in the shared catalog`;
  }

  const list = createPagedList(search);
  // "No matches" for earlier text would read as the answer for the current text.
  const isAwaitingFirstMatch = list.status === 'ready' && isOutdated && dolls.length === 0;
  const status = isAwaitingFirstMatch ? 'loading' : list.status;
  const resultsKey = search.data?.pages[0]?.terms.join(' ') ?? '';
  return { ...list, status, dolls, summary: getSummary(), resultsKey };
}
