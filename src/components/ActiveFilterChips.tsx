import { useFormatters } from '@vitrine/client';
import { formatFilterLabel, type ItemStatus } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { ScrollView, StyleSheet } from 'react-native';
import { useBrowseActions, useBrowseQuery } from '../store/browseStore';
import { Chip } from './Chip';
import { usePageGutter, useScreenWidth } from './ContentColumn';

/** One removable chip per active filter. */
export function ActiveFilterChips({ status }: { status: ItemStatus }) {
  const { filters } = useBrowseQuery(status);
  const { setFilters } = useBrowseActions();
  const formatters = useFormatters();
  const screenWidth = useScreenWidth();
  const gutter = usePageGutter();
  if (filters.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {filters.map((filter, index) => {
        const label = formatFilterLabel(filter, formatters);
        return (
          <Chip
            key={index}
            isSelected
            label={label}
            accessibilityLabel={`Remove filter ${label}`}
            trailingIcon="close"
            style={{ maxWidth: screenWidth - 2 * gutter }}
            onPress={() =>
              setFilters(
                status,
                filters.filter((otherFilter) => otherFilter !== filter),
              )
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps each chip's hit slop inside the scroll view.
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -sizes.chipHitSlop },
  chips: { gap: spacing.sm, paddingVertical: sizes.chipHitSlop },
});
