import { sizes, spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { FormField, type FormFieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { createInputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FormFieldProps {
  valueText: string | null;
  onPress: () => void;
  /** Replaces the icon with a clear button while the field has a value. */
  onClear?: () => void;
  placeholder?: string;
  icon?: IconName;
  /** Marks a value that stands for "nothing", such as a column that is not imported. */
  isDashed?: boolean;
  disabled?: boolean;
}

/** A field whose value is chosen elsewhere, in a sheet or a system picker. */
export function PickerField({
  valueText,
  onPress,
  onClear,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isDashed = false,
  disabled,
  ...fieldProps
}: PickerFieldProps) {
  const inputStyles = useStyles(createInputStyles);
  const text = valueText ?? placeholder;
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <FormField {...fieldProps}>
      <View style={styles.container}>
        <Touchable
          aria-label={fieldProps.label}
          accessibilityValue={{ text }}
          disabled={disabled}
          onPress={() => onPress()}
          style={[
            inputStyles.frame,
            styles.frame,
            isClearable && styles.clearable,
            isDashed && styles.dashed,
            Boolean(fieldProps.error) && inputStyles.invalid,
          ]}
        >
          <Text
            color={valueText === null || isDashed ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.text}
          >
            {text}
          </Text>
          {!isClearable && <Icon name={icon} size={18} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={`Clear ${fieldProps.label}`}
            variant="plain"
            color="textSecondary"
            disabled={disabled}
            style={styles.clearButton}
            onPress={onClear}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xxs, paddingRight: spacing.md - spacing.xxs },
  container: { justifyContent: 'center' },
  clearable: { paddingRight: sizes.headerButton - spacing.md },
  clearButton: { position: 'absolute', right: -spacing.xxs },
  dashed: { borderStyle: 'dashed' },
  text: { flex: 1, paddingVertical: spacing.xs },
});
