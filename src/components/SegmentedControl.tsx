import { getBoxShadow, radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  selectedIcon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isIconOnly = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        const icon = isSelected ? (option.selectedIcon ?? option.icon) : option.icon;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {/* Android creates an unflattened view from only the changed props, without its radius. */}
            <View collapsable={false} style={[styles.thumb, isSelected && styles.selectedThumb]}>
              {icon && <Icon name={icon} size={isIconOnly ? 18 : 15} color={color} />}
              {!isIconOnly && (
                <Text variant="label" color={color} align="center" style={styles.label}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.xs,
    },
    thumb: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
    },
    selectedThumb: { backgroundColor: colors.surface, boxShadow: getBoxShadow('small') },
    label: { flexShrink: 1 },
  });
