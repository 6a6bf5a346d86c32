import { radii, sizes, spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createInputStyles } from './inputStyles';
import { MAX_FONT_SCALE } from './Text';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Defaults to `placeholder`. */
  accessibilityLabel?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, accessibilityLabel, ...inputProps }: SearchFieldProps) {
  const { colors, isDark } = useTheme();
  const inputStyles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.frame, styles.frame, isFocused && inputStyles.focused, style]}>
      <Icon name="search-outline" size={19} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={accessibilityLabel ?? inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={inputStyles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="primary"
          style={styles.clearButton}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.touchTarget, gap: spacing.sm, borderRadius: radii.pill },
  clearButton: { marginVertical: -1, marginLeft: -spacing.sm, marginRight: -spacing.md },
});
