import type { Item } from '@vitrine/domain';
import { useCallback } from 'react';
import { DollRow } from './DollRow';
import type { ScrollAnchorProps } from './useScrollAnchor';
import { LIST_BOTTOM_PADDING, VirtualList } from './VirtualList';

interface ListViewProps extends ScrollAnchorProps {
  items: readonly Item[];
  gutter: number;
}

export function ListView({ items, gutter, ...scrollProps }: ListViewProps) {
  const firstDollId = items[0]?.dollId;
  const lastDollId = items.at(-1)?.dollId;
  const renderRow = useCallback(
    ({ item }: { item: Item }) => (
      <DollRow
        item={item}
        isFirst={item.dollId === firstDollId}
        isLast={item.dollId === lastDollId}
      />
    ),
    [firstDollId, lastDollId],
  );
  return (
    <VirtualList
      data={items}
      renderItem={renderRow}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: LIST_BOTTOM_PADDING }}
      {...scrollProps}
    />
  );
}
