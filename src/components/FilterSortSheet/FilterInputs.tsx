import type { FilterEditorRow } from '@vitrine/client';
import { FIELDS_BY_NAME, type FilterDraft } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Text } from '../Text';
import { FilterDateInput } from './FilterDateInput';
import { FilterTextInput } from './FilterTextInput';

interface FilterInputsProps {
  row: FilterEditorRow;
  onChange: (changes: Partial<Pick<FilterDraft, 'text' | 'endText'>>) => void;
}

/** One input, or the two ends of a range. */
export function FilterInputs({ row: { draft, error }, onChange }: FilterInputsProps) {
  const field = FIELDS_BY_NAME[draft.field];
  const isDate = field.kind === 'date' || field.kind === 'timestamp';
  const Input = isDate ? FilterDateInput : FilterTextInput;
  const isRange = draft.op === 'between';
  const isStacked = useHasLargeText();

  return (
    <View style={[styles.inputs, isStacked && styles.stackedInputs]}>
      <Input
        kind={field.kind}
        label={isRange ? `${field.label} from` : field.label}
        placeholder={isRange ? 'Any' : field.label}
        text={draft.text}
        error={error?.input === 'text' ? error.message : null}
        onChangeText={(text) => onChange({ text })}
      />
      {isRange && (
        <>
          <View aria-hidden style={isStacked ? styles.stackedSeparator : styles.separator}>
            <Text variant="footnote" color="textSecondary">
              to
            </Text>
          </View>
          <Input
            kind={field.kind}
            label={`${field.label} to`}
            placeholder="Any"
            text={draft.endText}
            error={error?.input === 'endText' ? error.message : null}
            onChangeText={(endText) => onChange({ endText })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', gap: spacing.sm },
  stackedInputs: { flexWrap: 'wrap' },
  stackedSeparator: { width: '100%' },
  separator: { height: sizes.input, justifyContent: 'center' },
});
