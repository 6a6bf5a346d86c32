import { useIgnoreArticles } from '@vitrine/client';
import { createDefaultSort, getSortDirectionLabel, sortSchema, type Sort } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../SegmentedControl';
import { SORT_DIRECTION_ICONS } from '../SortChip';
import { Switch } from '../Switch';
import { Text } from '../Text';
import { FieldSelect } from './FieldSelect';

export function SortSection({ sort, onChange }: { sort: Sort; onChange: (sort: Sort) => void }) {
  const ignoreArticles = useIgnoreArticles();
  const directionOptions = sortSchema.shape.direction.options.map((direction) => ({
    value: direction,
    label: getSortDirectionLabel({ ...sort, direction }),
    icon: SORT_DIRECTION_ICONS[direction],
  }));

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary">
        Sort by
      </Text>
      <View style={styles.sortRow}>
        <FieldSelect
          label="Sort by"
          value={sort.field}
          onChange={(fieldName) => onChange(createDefaultSort(fieldName))}
        />
        <SegmentedControl
          label="Sort direction"
          options={directionOptions}
          value={sort.direction}
          style={styles.direction}
          onChange={(direction) => onChange({ ...sort, direction })}
        />
      </View>
      <View style={styles.switchRow}>
        <View style={styles.switchTexts}>
          <Text variant="bodyStrong">{ignoreArticles.label}</Text>
          <Text variant="footnote" color="textSecondary">
            {ignoreArticles.hint}
          </Text>
        </View>
        <Switch
          label={ignoreArticles.label}
          value={ignoreArticles.isEnabled}
          onValueChange={ignoreArticles.setIsEnabled}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  sortRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  direction: { flexGrow: 1 },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  switchTexts: { flex: 1 },
});
