import { sizes, spacing } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ContentColumn, useIsNarrow } from './ContentColumn';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title: string;
  /** With a leading button the title is centred; without, it is a tab's large title. */
  leading?: keyof typeof LEADING_BUTTONS;
  onLeadingPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** The trailing buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leading,
  onLeadingPress,
  style,
  children,
}: ScreenHeaderProps) {
  const tabTitleVariant = useIsNarrow() ? 'dollTitleLarge' : 'screenTitle';
  return (
    <ContentColumn style={[styles.header, style]}>
      {leading && onLeadingPress && (
        <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress} />
      )}
      <Text
        role="heading"
        variant={leading ? 'sheetTitle' : tabTitleVariant}
        align={leading ? 'center' : 'left'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{children}</View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  trailing: {
    minWidth: sizes.headerButton,
    minHeight: sizes.headerButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
