import { getBoxShadow, radii, sizes, type ColorName, type Theme } from '@vitrine/theme';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'muted' | 'plain';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.headerButton,
      height: sizes.headerButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    raised: { backgroundColor: colors.surface, boxShadow: getBoxShadow('small') },
    muted: { backgroundColor: colors.surfaceMuted },
  });
