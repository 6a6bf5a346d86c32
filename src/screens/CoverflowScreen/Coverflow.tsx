import type { Item, Sort } from '@vitrine/domain';
import { spacing, typography } from '@vitrine/theme';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverflowCaption } from './CoverflowCaption';
import { REFLECTION_HEIGHT } from './CoverflowCard';
import { CoverflowCarousel } from './CoverflowCarousel';
import { getCardSize } from './coverflowGeometry';
import { useCoverflowPosition } from './useCoverflowPosition';

const CAPTION_HEIGHT = typography.sheetTitle.lineHeight + typography.footnote.lineHeight;

interface CoverflowProps {
  /** At least one. */
  items: readonly Item[];
  sort: Sort;
  onOpenItem: (item: Item) => void;
}

export function Coverflow({ items, sort, onOpenItem }: CoverflowProps) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const coverflow = useCoverflowPosition(items);
  const centerItem = items[coverflow.centerIndex];

  const top = insets.top + spacing.xxl;
  const bottomInset = Math.max(insets.bottom, spacing.md) + spacing.xs;
  const availableHeight =
    height - top - REFLECTION_HEIGHT - CAPTION_HEIGHT * fontScale - bottomInset;
  const cardSize = getCardSize(width, availableHeight);
  const spareHeight = availableHeight - cardSize.height;

  return (
    <View style={styles.coverflow}>
      <CoverflowCarousel
        items={items}
        coverflow={coverflow}
        width={width}
        floorY={Math.round(top + spareHeight * 0.45 + cardSize.height)}
        cardSize={cardSize}
        onOpenItem={onOpenItem}
      />
      <View
        style={[
          styles.coverflow,
          { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: bottomInset },
        ]}
      >
        {centerItem && (
          <CoverflowCaption
            item={centerItem}
            sort={sort}
            coverflow={coverflow}
            isSingleRow={width > height}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  coverflow: { flex: 1 },
});
