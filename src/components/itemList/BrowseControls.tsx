import { useProfile, useSession } from '@vitrine/client';
import { formatVisibleCount, LIST_WORDING, type ItemStatus, type ViewMode } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBrowseActions, useBrowseQuery } from '../../store/browseStore';
import { ActiveFilterChips } from '../ActiveFilterChips';
import { Chip } from '../Chip';
import { useIsNarrow, usePageGutter, useScreenWidth } from '../ContentColumn';
import { FilterSortSheet } from '../FilterSortSheet';
import { SearchField } from '../SearchField';
import { SegmentedControl, type Segment } from '../SegmentedControl';
import { SortChip } from '../SortChip';
import { Text } from '../Text';

const VIEW_MODES: Segment<ViewMode>[] = [
  { value: 'library', label: 'Library', icon: 'grid-outline', selectedIcon: 'grid' },
  { value: 'list', label: 'List', icon: 'list-outline', selectedIcon: 'list' },
];

interface BrowseControlsProps {
  status: ItemStatus;
  visibleCount: number;
  totalCount: number;
}

export const BrowseControls = memo(function BrowseControls({
  status,
  visibleCount,
  totalCount,
}: BrowseControlsProps) {
  const { searchText, filters, sort } = useBrowseQuery(status);
  const { setSearchText } = useBrowseActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const paddingHorizontal = usePageGutter();
  const isSingleRow = useScreenWidth() / useWindowDimensions().fontScale > sizes.contentMaxWidth;
  const isNarrow = useIsNarrow();
  const { searchPlaceholder } = LIST_WORDING[status];

  return (
    <View style={styles.controls}>
      <View style={[styles.rows, isSingleRow && styles.singleRow, { paddingHorizontal }]}>
        <View style={[styles.row, isSingleRow && styles.fill]}>
          <SearchField
            value={searchText}
            accessibilityLabel={searchPlaceholder}
            placeholder={isNarrow ? 'Search' : searchPlaceholder}
            style={styles.fill}
            onChangeText={(text) => setSearchText(status, text)}
          />
          <ViewModeToggle />
        </View>
        <View style={[styles.row, styles.chips]}>
          <Chip
            icon="options-outline"
            label="Filter"
            count={filters.length > 0 ? filters.length : undefined}
            isSelected={filters.length > 0}
            onPress={() => setIsSheetOpen(true)}
          />
          <SortChip sort={sort} onPress={() => setIsSheetOpen(true)} />
          <Text role="status" variant="footnote" color="textSecondary" style={styles.count}>
            {formatVisibleCount(visibleCount, totalCount)}
          </Text>
        </View>
      </View>
      <ActiveFilterChips status={status} />
      <FilterSortSheet status={status} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
});

const ViewModeToggle = memo(function ViewModeToggle() {
  const { updateProfile } = useSession();
  const { viewMode } = useProfile();
  return (
    <SegmentedControl
      label="View"
      isIconOnly
      options={VIEW_MODES}
      value={viewMode}
      onChange={(nextViewMode) => updateProfile({ viewMode: nextViewMode })}
    />
  );
});

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingBottom: spacing.sm + spacing.xxs },
  rows: { gap: spacing.sm + spacing.xxs },
  singleRow: { flexDirection: 'row', gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chips: { flexWrap: 'wrap', alignContent: 'center' },
  fill: { flex: 1 },
  count: { marginLeft: 'auto' },
});
