import { useProfile } from '@vitrine/client';
import type { Item, ItemQuery } from '@vitrine/domain';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ItemListContext, type ItemListMode } from './ItemListContext';
import { LibraryView } from './LibraryView';
import { ListView } from './ListView';
import { useLibraryLayout } from './useLibraryLayout';
import { useScrollAnchor } from './useScrollAnchor';

interface ItemListProps extends ItemListMode {
  items: readonly Item[];
  /** The query that produced `items`. A new one scrolls the list to its top. */
  query: ItemQuery;
}

export const ItemList = memo(function ItemList({
  items,
  query,
  canEditItems,
  isSelecting,
}: ItemListProps) {
  const isLibrary = useProfile().viewMode === 'library';
  const layout = useLibraryLayout();
  const scrollProps = useScrollAnchor(isLibrary ? layout.columnCount : 1, query);
  const mode = useMemo(() => ({ canEditItems, isSelecting }), [canEditItems, isSelecting]);
  return (
    <ItemListContext value={mode}>
      {/* FlashList keeps the heights that it has measured, so another width needs a new list. */}
      <View key={layout.width} style={{ flex: 1, width: layout.width }}>
        {isLibrary ? (
          <LibraryView items={items} layout={layout} {...scrollProps} />
        ) : (
          <ListView items={items} gutter={layout.gutter} {...scrollProps} />
        )}
      </View>
    </ItemListContext>
  );
});
