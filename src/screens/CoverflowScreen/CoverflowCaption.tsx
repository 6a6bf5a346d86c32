import {
  FIELDS_BY_NAME,
  formatBrandAndYear,
  formatSortLabel,
  type Item,
  type Sort,
} from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SORT_DIRECTION_ICONS } from '../../components/SortChip';
import { Text } from '../../components/Text';
import { CoverflowScrubber, SCRUBBER_WIDTH } from './CoverflowScrubber';
import type { CoverflowPosition } from './useCoverflowPosition';

interface CoverflowCaptionProps {
  item: Item;
  sort: Sort;
  coverflow: CoverflowPosition;
  /** Puts the title between the sort and the position instead of above them. */
  isSingleRow: boolean;
}

export function CoverflowCaption({ item, sort, coverflow, isSingleRow }: CoverflowCaptionProps) {
  const titles = (
    <View style={isSingleRow ? styles.inlineTitles : styles.stackedTitles}>
      <Text role="heading" variant="sheetTitle" align="center" numberOfLines={isSingleRow ? 1 : 2}>
        {item.catalogDoll.title}
      </Text>
      <Text variant="footnote" color="textSecondary" align="center" numberOfLines={1}>
        {formatBrandAndYear(item.catalogDoll)}
      </Text>
    </View>
  );

  return (
    <View style={styles.caption}>
      {!isSingleRow && titles}
      <View style={styles.row}>
        <View accessible aria-label={`Sorted by ${formatSortLabel(sort)}`} style={styles.sort}>
          <Icon name={SORT_DIRECTION_ICONS[sort.direction]} size={15} color="textSecondary" />
          <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.sortLabel}>
            {FIELDS_BY_NAME[sort.field].label}
          </Text>
        </View>
        {isSingleRow && titles}
        <CoverflowScrubber coverflow={coverflow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, paddingHorizontal: sizes.pageGutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  inlineTitles: { flex: 1 },
  stackedTitles: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm },
  sort: { width: SCRUBBER_WIDTH, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sortLabel: { flexShrink: 1 },
});
