import { getTintColor, radii, sizes, spacing, type ColorName, type Theme } from '@vitrine/theme';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  text: 'primary',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and blocks a second press. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} color={color} />}
      <Text
        variant={isLarge ? 'bodyStrong' : 'label'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    button: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.sm,
    },
    large: {
      minHeight: sizes.button,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.button,
    },
    small: {
      minHeight: sizes.touchTarget,
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: sizes.touchTarget / 2,
    },
    primary: { backgroundColor: theme.colors.primary },
    secondary: { backgroundColor: theme.colors.surfaceMuted },
    danger: { backgroundColor: getTintColor(theme, 'danger') },
    text: { minHeight: sizes.touchTarget },
    label: { flexShrink: 1 },
  });
