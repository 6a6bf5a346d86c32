import { useFilterSuggestions } from '@vitrine/client';
import { FIELDS_BY_NAME, type Filter, type FilterDraft, type ItemStatus } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Chip } from '../Chip';

interface FilterSuggestionsProps {
  status: ItemStatus;
  draft: FilterDraft;
  onSelect: (filter: Filter) => void;
  onDeselect: () => void;
}

/** The list's own values with their counts. For a condition they are the only input. */
export function FilterSuggestions({ status, draft, onSelect, onDeselect }: FilterSuggestionsProps) {
  const suggestions = useFilterSuggestions(status, draft);
  if (suggestions.length === 0) return null;

  const chips = suggestions.map(({ label, count, filter, isSelected }) => (
    <Chip
      key={label}
      role="checkbox"
      label={label}
      count={count}
      isSelected={isSelected}
      style={styles.chip}
      onPress={() => (isSelected ? onDeselect() : onSelect(filter))}
    />
  ));
  if (FIELDS_BY_NAME[draft.field].kind === 'condition') {
    return <View style={[styles.frame, styles.chips, styles.wrapped]}>{chips}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { marginVertical: -sizes.chipHitSlop },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: sizes.chipHitSlop,
  },
  wrapped: { flexWrap: 'wrap' },
  chip: { maxWidth: 240 },
});
