import { radii, type Theme } from '@vitrine/theme';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows a checked state. The control around it carries the role. */
export function CheckMark({ isChecked, style }: CheckMarkProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.circle, isChecked && styles.checked, style]}>
      {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
