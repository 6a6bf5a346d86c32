import { Button } from './Button';

interface PagingButtonProps {
  pages: {
    hasMore: boolean;
    isLoadingMore: boolean;
    hasLoadMoreFailed: boolean;
    loadMore: () => void;
  };
}

export function PagingButton({ pages }: PagingButtonProps) {
  if (!pages.hasMore) return null;
  return (
    <Button variant="secondary" isLoading={pages.isLoadingMore} onClick={() => pages.loadMore()}>
      {pages.hasLoadMoreFailed ? 'More could not be loaded. Try again' : 'Show more'}
    </Button>
  );
}
