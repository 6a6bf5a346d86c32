import { getTintColor, radii, sizes, spacing, type Theme } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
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
  onPress,
  isChecked,
  isDestructive = false,
  disabled,
}: ListRowProps) {
  const styles = useStyles(createStyles);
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
      </View>
      <View>
        {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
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
