import { useProfile } from '@vitrine/client';
import type { Item, ItemQuery } from '@vitrine/domain';
import { memo, useMemo } from 'react';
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
      {isLibrary ? (
        // FlashList keeps the heights that it has measured, so another tile size needs a new list.
        <LibraryView key={layout.photoWidth} items={items} layout={layout} {...scrollProps} />
      ) : (
        <ListView items={items} {...scrollProps} />
      )}
    </ItemListContext>
  );
});
