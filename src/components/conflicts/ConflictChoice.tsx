import type { DisplayValue } from '@vitrine/domain';
import { getTintColor, radii, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { CheckMark } from '../CheckMark';
import { DisplayValueView } from '../DisplayValueView';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ConflictChoiceProps {
  fieldLabel: string;
  sideLabel: string;
  value: DisplayValue;
  isChosen: boolean;
  onPress: () => void;
}

export function ConflictChoice({
  fieldLabel,
  sideLabel,
  value,
  isChosen,
  onPress,
}: ConflictChoiceProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${fieldLabel}, ${sideLabel}: ${value.text}`}
      style={[styles.choice, isChosen && styles.chosen]}
      onPress={onPress}
    >
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary" style={styles.sideLabel}>
          {sideLabel}
        </Text>
        <CheckMark isChecked={isChosen} />
      </View>
      <DisplayValueView value={value} variant="bodyStrong" />
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    choice: {
      flexGrow: 1,
      flexShrink: 1,
      gap: spacing.xs,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: theme.colors.inputBorder,
      borderRadius: radii.input,
    },
    chosen: {
      borderColor: theme.colors.primary,
      backgroundColor: getTintColor(theme, 'primary'),
      boxShadow: `inset 0 0 0 1px ${theme.colors.primary}`,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    sideLabel: { flex: 1 },
  });
