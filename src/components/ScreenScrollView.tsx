import { sizes, spacing } from '@vitrine/theme';
import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { useContentPadding } from './ContentColumn';

/** Keeps the focused input, and a line of text below it, above an `ActionBar` on the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.md + sizes.input;

interface ScreenScrollViewProps extends Omit<
  ComponentProps<typeof KeyboardAwareScrollView>,
  'onScroll' | 'style'
> {
  /** For a screen with neither a tab bar nor an `ActionBar` below. */
  hasBottomInset?: boolean;
}

/** A screen's scrolling content. A line separates it from the header once it has scrolled. */
export function ScreenScrollView({
  hasBottomInset = false,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentPadding();
  const paddingBottom = spacing.xxl + (hasBottomInset ? insets.bottom : 0);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs)}
      style={{ borderTopWidth: 1, borderTopColor: isScrolled ? colors.border : colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal, paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
