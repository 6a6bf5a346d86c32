import { useProfile } from '@vitrine/client';
import { radii, sizes, spacing } from '@vitrine/theme';
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { usePageGutter } from '../ContentColumn';
import { DollRowsSkeleton } from '../DollRowsSkeleton';
import { Skeleton } from '../Skeleton';
import { CAPTION_OFFSET, PHOTO_CORNERS } from './DollTile';
import { ShelfRow } from './ShelfRow';
import { TILE_GAP, useLibraryLayout } from './useLibraryLayout';
import { Wall } from './Wall';

const SHELF_COUNT = 4;

/** Has the geometry of the loaded screen, so that nothing jumps when the dolls arrive. */
export function ItemListSkeleton() {
  const { viewMode } = useProfile();
  const padding = { paddingHorizontal: usePageGutter() };
  return (
    <View style={styles.clipped}>
      <View style={[styles.controls, padding]}>
        <Skeleton height={sizes.touchTarget} radius={radii.pill} />
        <Skeleton width={208} height={sizes.chip} radius={radii.pill} />
      </View>
      {viewMode === 'library' ? (
        <ShelvesSkeleton />
      ) : (
        <View style={padding}>
          <DollRowsSkeleton rowCount={7} />
        </View>
      )}
    </View>
  );
}

function ShelvesSkeleton() {
  const { colors } = useTheme();
  const layout = useLibraryLayout();
  return (
    <View accessible role="progressbar" aria-label="Loading dolls" style={styles.shelves}>
      <Wall />
      {range(SHELF_COUNT).map((rowIndex) => (
        <ShelfRow key={rowIndex} layout={layout}>
          {range(layout.columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.tile}>
              <View style={[PHOTO_CORNERS, { backgroundColor: colors.surface }]}>
                <Skeleton
                  width={layout.photoWidth}
                  height={layout.photoHeight}
                  style={PHOTO_CORNERS}
                />
              </View>
              <View style={[styles.caption, { height: layout.captionHeight }]}>
                <Skeleton width="80%" height={12} />
                <Skeleton width="55%" height={10} />
              </View>
            </View>
          ))}
        </ShelfRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { flex: 1, overflow: 'hidden' },
  controls: { gap: spacing.sm + spacing.xxs, paddingBottom: spacing.sm + spacing.xxs },
  shelves: { flex: 1 },
  tile: { marginHorizontal: TILE_GAP / 2 },
  caption: { alignItems: 'center', gap: spacing.xs, marginTop: CAPTION_OFFSET },
});
