import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { convertToFailure } from '../requests/convertToFailure';

export type ListStatus = 'loading' | 'offline' | 'error' | 'ready';

export interface PagedList {
  /** `offline` and `error` mean that there is nothing to show. */
  status: ListStatus;
  hasMore: boolean;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore: () => void;
  retry: () => void;
}

function getListStatus({ data, error, isFetching }: UseInfiniteQueryResult): ListStatus {
  if (data !== undefined) return 'ready';
  if (error === null || isFetching) return 'loading';
  return convertToFailure(error).kind === 'offline' ? 'offline' : 'error';
}

export function createPagedList(result: UseInfiniteQueryResult): PagedList {
  return {
    status: getListStatus(result),
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    hasLoadMoreFailed: result.isFetchNextPageError && !result.isFetching,
    loadMore: () => {
      if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void result.refetch(),
  };
}
