import { FIELDS_BY_NAME, stepQuantityText } from '@vitrine/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { createInputStyles } from '../../components/inputStyles';
import { MAX_FONT_SCALE } from '../../components/Text';
import { useStyles, useTheme } from '../../context/ThemeContext';
import type { PersonalFieldProps } from './personalFieldProps';

const { label } = FIELDS_BY_NAME.quantity;

export function QuantityField({ control, isEditable }: PersonalFieldProps) {
  const { colors, isDark } = useTheme();
  const inputStyles = useStyles(createInputStyles);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'quantity' });

  function renderStepButton(step: 1 | -1) {
    const nextValue = stepQuantityText(value, step);
    return (
      <IconButton
        icon={step === 1 ? 'add' : 'remove'}
        label={step === 1 ? 'Increase quantity' : 'Decrease quantity'}
        variant="plain"
        color="primary"
        disabled={!isEditable || nextValue === value}
        onPress={() => onChange(nextValue)}
      />
    );
  }

  const hint = Number(value) > 1 ? 'Price and value are for one piece.' : undefined;
  return (
    <FormField label={label} error={error?.message} hint={hint}>
      <View style={[inputStyles.frame, styles.frame, error && inputStyles.invalid]}>
        {renderStepButton(-1)}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          editable={isEditable}
          inputMode="numeric"
          selectTextOnFocus
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[inputStyles.input, styles.input]}
          onChangeText={onChange}
          onBlur={onBlur}
        />
        {renderStepButton(1)}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingHorizontal: 0 },
  input: { textAlign: 'center' },
});
