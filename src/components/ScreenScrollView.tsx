import { sizes, spacing } from '@vitrine/theme';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentPadding } from './ContentColumn';

/** Keeps the focused input, and a line of text below it, above an `ActionBar` on the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.md + sizes.input;

interface ScreenScrollViewProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** For a screen with neither a tab bar nor an `ActionBar` below. */
  hasBottomInset?: boolean;
}

export function ScreenScrollView({
  hasBottomInset = false,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentPadding();
  const paddingBottom = spacing.xxl + (hasBottomInset ? insets.bottom : 0);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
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
