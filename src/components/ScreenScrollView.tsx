import { sizes, spacing } from '@vitrine/theme';
import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActionBarOverlap } from '../context/ActionBarContext';
import { useTheme } from '../context/ThemeContext';
import { useContentPadding } from './ContentColumn';

/** Keeps an error or a row of suggestions in view below the caret. */
const CARET_MARGIN = sizes.input + spacing.lg;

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
  const actionBarOverlap = useActionBarOverlap();
  const paddingHorizontal = useContentPadding();
  const paddingBottom = spacing.xxl + (hasBottomInset ? insets.bottom : 0);
  return (
    <KeyboardAwareScrollView
      bottomOffset={actionBarOverlap + CARET_MARGIN}
      keyboardDismissMode="interactive"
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
