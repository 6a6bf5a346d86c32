import type { Item, Sort } from '@vitrine/domain';
import { sizes, spacing, typography } from '@vitrine/theme';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverflowCaption } from './CoverflowCaption';
import { REFLECTION_HEIGHT } from './CoverflowCard';
import { CoverflowCarousel } from './CoverflowCarousel';
import { getCardSize } from './coverflowGeometry';
import { useCoverflowPosition } from './useCoverflowPosition';

const TITLE_LINE_HEIGHT = typography.sheetTitle.lineHeight;
const SINGLE_ROW_CAPTION_HEIGHT = TITLE_LINE_HEIGHT + typography.footnote.lineHeight;
/** Adds a second line of the title, and the sort and position below. */
const STACKED_CAPTION_HEIGHT =
  SINGLE_ROW_CAPTION_HEIGHT + TITLE_LINE_HEIGHT + sizes.touchTarget + spacing.lg;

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

  const isLandscape = width > height;
  // In portrait the centre card is as wide as the space beside the close button, so it starts below.
  const top = insets.top + (isLandscape ? spacing.xxl : sizes.headerButton + spacing.xl);
  const captionHeight = isLandscape ? SINGLE_ROW_CAPTION_HEIGHT : STACKED_CAPTION_HEIGHT;
  const bottomInset = Math.max(insets.bottom, spacing.md) + spacing.xs;
  const availableHeight =
    height - top - REFLECTION_HEIGHT - captionHeight * fontScale - bottomInset;
  const cardSize = getCardSize(width, availableHeight);
  const spareHeight = availableHeight - cardSize.height;

  return (
    <View style={styles.coverflow}>
      <CoverflowCarousel
        items={items}
        coverflow={coverflow}
        width={width}
        floorY={Math.round(top + spareHeight / 2 + cardSize.height)}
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
            isSingleRow={isLandscape}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  coverflow: { flex: 1 },
});
