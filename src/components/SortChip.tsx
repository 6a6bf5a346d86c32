import { FIELDS_BY_NAME, formatSortLabel, type Sort, type SortDirection } from '@vitrine/domain';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export const SORT_DIRECTION_ICONS: Record<SortDirection, IconName> = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
};

export function SortChip({ sort, onPress }: { sort: Sort; onPress: () => void }) {
  return (
    <Chip
      label={FIELDS_BY_NAME[sort.field].label}
      accessibilityLabel={`Sort: ${formatSortLabel(sort)}`}
      icon={SORT_DIRECTION_ICONS[sort.direction]}
      style={styles.chip}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
