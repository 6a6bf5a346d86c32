import { getTintColor, radii, sizes, spacing, type Theme } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Replaces `trailing` with a badge, for a row that needs a pack. */
  isLocked?: boolean;
  onPress?: () => void;
  /** Makes a pressable row a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isLocked = false,
  onPress,
  isChecked,
  isDestructive = false,
  disabled,
}: ListRowProps) {
  const styles = useStyles(createStyles);
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const hasLargeText = useHasLargeText();
  const lockBadge = <Badge label="Unlock" tone="accent" icon="lock-closed" />;
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveIconTile]}>
          <Icon name={icon} size={19} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLocked && hasLargeText && lockBadge}
      </View>
      <View>{isLocked ? !hasLargeText && lockBadge : (trailing ?? chevron)}</View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={isLocked ? `Locked. ${subtitle ?? ''}` : subtitle}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    iconTile: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      marginVertical: spacing.md,
      borderRadius: radii.thumbnail,
      backgroundColor: theme.colors.surfaceMuted,
    },
    destructiveIconTile: { backgroundColor: getTintColor(theme, 'danger') },
    texts: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
  });
