import { useValueSuggestions } from '@vitrine/client';
import { FIELDS_BY_NAME } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import type { FormFieldBinding } from './FormTextField';

const MAX_CHIP_WIDTH = 240;

interface ValueSuggestionsProps {
  onSelect: (value: string) => void;
}

/** Offers the values that the user's dolls already have for a field. It spans a `Card`'s width. */
export function ValueSuggestions<Values extends FieldValues, Fields>({
  control,
  name,
  onSelect,
}: FormFieldBinding<Values, Fields> & ValueSuggestionsProps) {
  const suggestions = useValueSuggestions(name, useWatch({ control, name }));
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      aria-label={`${FIELDS_BY_NAME[name].label} suggestions`}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(({ value }) => (
        <Chip key={value} label={value} style={styles.chip} onPress={() => onSelect(value)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -sizes.chipHitSlop },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: sizes.chipHitSlop },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
