import { useState } from 'react';

const PAGE_SIZE = 50;

/** Reveals a long list one page at a time. */
export function usePagedList<Value>(values: readonly Value[]) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return {
    visibleValues: values.slice(0, visibleCount),
    hasMore: visibleCount < values.length,
    showMore: () => setVisibleCount(visibleCount * 2),
  };
}
