import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  count,
  isSelected = false,
  role = 'button',
  accessibilityLabel = count === undefined ? label : `${label}, ${count}`,
  disabled,
  style,
}: ChipProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      hitSlop={sizes.chipHitSlop}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={styles.count}>
          <Text variant="captionStrong" color="textSecondary">
            {count.toLocaleString('en-US')}
          </Text>
        </View>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      minHeight: sizes.chip,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs + spacing.xxs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    count: {
      minWidth: 20,
      alignItems: 'center',
      marginRight: -spacing.xs,
      paddingHorizontal: spacing.xs + spacing.xxs,
      paddingVertical: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    label: { flexShrink: 1 },
  });
