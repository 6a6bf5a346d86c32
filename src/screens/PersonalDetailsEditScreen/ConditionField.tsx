import { CONDITION_LABELS, CONDITIONS, FIELDS_BY_NAME } from '@vitrine/domain';
import { radii, sizes, spacing } from '@vitrine/theme';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import type { PersonalFieldProps } from './personalFieldProps';

const { label } = FIELDS_BY_NAME.condition;

/** Pressing the selected condition clears it. */
export function ConditionField({ control, isEditable }: PersonalFieldProps) {
  const { field } = useController({ control, name: 'condition' });
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {CONDITIONS.map((condition) => (
          <Chip
            key={condition}
            role="radio"
            label={CONDITION_LABELS[condition]}
            isSelected={field.value === condition}
            disabled={!isEditable}
            style={styles.option}
            onPress={() => field.onChange(field.value === condition ? '' : condition)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
});
