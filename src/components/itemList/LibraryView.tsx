import type { Item } from '@vitrine/domain';
import { chunk } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { DollTile } from './DollTile';
import { ShelfRow } from './ShelfRow';
import type { LibraryLayout } from './useLibraryLayout';
import type { ScrollAnchorProps } from './useScrollAnchor';
import { LIST_BOTTOM_PADDING, VirtualList } from './VirtualList';
import { Wall } from './Wall';

interface LibraryViewProps extends ScrollAnchorProps {
  items: readonly Item[];
  layout: LibraryLayout;
}

export function LibraryView({ items, layout, ...scrollProps }: LibraryViewProps) {
  const rows = useMemo(() => chunk(items, layout.columnCount), [items, layout.columnCount]);
  const renderRow = useCallback(
    ({ item: rowItems }: { item: Item[] }) => (
      <ShelfRow layout={layout}>
        {/* Keyed by column, so that a recycled row keeps its views. */}
        {rowItems.map((item, columnIndex) => (
          <DollTile key={columnIndex} item={item} layout={layout} />
        ))}
      </ShelfRow>
    ),
    [layout],
  );
  return (
    <>
      <Wall />
      <VirtualList
        data={rows}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
        {...scrollProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_BOTTOM_PADDING },
});
