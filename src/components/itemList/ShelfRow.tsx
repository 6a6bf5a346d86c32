import { spacing } from '@vitrine/theme';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Shelf } from '../Shelf';
import { TILE_GAP, type LibraryLayout } from './useLibraryLayout';

/** How far a photo overlaps the shelf's top face. */
export const SHELF_OVERLAP = 6;
const ROW_TOP_PADDING = spacing.md + spacing.xxs;

/** A shelf with tiles standing on it. Their captions hang below. */
export function ShelfRow({ layout, children }: PropsWithChildren<{ layout: LibraryLayout }>) {
  return (
    <View style={[styles.row, { paddingHorizontal: layout.gutter - TILE_GAP / 2 }]}>
      <PositionedShelf layout={layout} />
      {children}
    </View>
  );
}

const PositionedShelf = memo(function PositionedShelf({ layout }: { layout: LibraryLayout }) {
  const top = ROW_TOP_PADDING + layout.photoHeight - SHELF_OVERLAP;
  const inset = layout.gutter - spacing.md;
  return <Shelf style={{ position: 'absolute', top, left: inset, right: inset }} />;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: ROW_TOP_PADDING },
});
