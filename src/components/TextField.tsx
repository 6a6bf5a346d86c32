import { useState, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { FormField, type FormFieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { createInputStyles } from './inputStyles';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps, Omit<FormFieldProps, 'style'> {
  /** Text before the value, such as a currency sign. */
  prefix?: string;
  icon?: IconName;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  error,
  hint,
  prefix,
  icon,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      error={error}
      hint={hint}
      style={containerStyle}
    >
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {error ? <Icon name="alert-circle" size={18} color="danger" /> : null}
        {icon && !error ? <Icon name={icon} size={18} color="textSecondary" /> : null}
      </View>
    </FormField>
  );
}
