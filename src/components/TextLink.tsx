import { sizes, spacing, type ColorName } from '@vitrine/theme';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A text action with a full touch target that takes only the space of its label. */
export function TextLink({
  label,
  onPress,
  color = 'primary',
  disabled,
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.md,
    margin: -spacing.md,
  },
});
