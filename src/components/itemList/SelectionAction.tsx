import { getTintColor, radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Four labels share one row, so they cannot follow the largest text sizes. */
const MAX_LABEL_SCALE = 1.3;

interface SelectionActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled: boolean;
  isDestructive?: boolean;
}

export function SelectionAction({
  icon,
  label,
  onPress,
  disabled,
  isDestructive = false,
}: SelectionActionProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.action} onPress={onPress}>
      <View style={[styles.circle, isDestructive && styles.destructiveCircle]}>
        <Icon name={icon} size={21} color={isDestructive ? 'danger' : 'primary'} />
      </View>
      <Text
        variant="caption"
        color={isDestructive ? 'danger' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    action: { flex: 1, alignItems: 'center', gap: spacing.xs + spacing.xxs },
    circle: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: theme.colors.surfaceMuted,
    },
    destructiveCircle: { backgroundColor: getTintColor(theme, 'danger') },
  });
