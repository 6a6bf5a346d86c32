import type { Filter, MissingValueLink } from '@vitrine/domain';
import { sizes, spacing, type ColorName } from '@vitrine/theme';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

export const FILTER_HINT = 'Shows these dolls in your collection';

interface FilterLinkProps {
  link: MissingValueLink;
  color?: ColorName;
  onPress: (filter: Filter) => void;
}

export function FilterLink({ link, color = 'primary', onPress }: FilterLinkProps) {
  return (
    <Touchable
      aria-label={link.label}
      accessibilityHint={FILTER_HINT}
      style={styles.link}
      onPress={() => onPress(link.filter)}
    >
      <Text variant="label" color={color} style={styles.label}>
        {link.label}
      </Text>
      <Icon name="chevron-forward" size={14} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
