import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { noop } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Keeps the row above a focused input, such as its label, in view. */
const INPUT_TOP_MARGIN = sizes.input + spacing.lg;

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Stays below the scrolling children, unless the keyboard leaves no room for both. */
  footer?: ReactNode;
  isDismissible?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  footer,
  isDismissible = true,
  onClose,
  children,
}: SheetContentProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : insets.bottom, spacing.lg);
  const isFooterHidden = useIsWindowShort() && isKeyboardVisible;
  const scrollViewRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  // Neither platform announces `role="dialog"`.
  useAnnouncement(title);

  /** The keyboard shrinks the scroll view, which can leave the focused input outside it. */
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!isKeyboardVisible || bodyRef.current === null) return;
    const visibleHeight = layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      bodyRef.current,
      (_left, top, _width, height) => {
        const margin = Math.min(INPUT_TOP_MARGIN, (visibleHeight - height) / 2);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - margin), animated: false });
      },
      noop, // The input is in another sheet.
    );
  }

  return (
    <View role="dialog" aria-label={title} style={[styles.content, { paddingBottom }]}>
      <View style={styles.handle} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="sheetTitle" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="close"
          label="Close"
          variant="muted"
          disabled={!isDismissible}
          onPress={onClose}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        onLayout={revealFocusedInput}
      >
        <View ref={bodyRef} collapsable={false} style={styles.body}>
          {children}
        </View>
      </ScrollView>
      {footer && !isFooterHidden ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { flexShrink: 1 },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm + spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    header: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: sizes.pageGutter,
      paddingVertical: spacing.sm,
    },
    titles: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
    scrollView: { flexGrow: 0, flexShrink: 1 },
    body: { gap: spacing.md, paddingHorizontal: sizes.pageGutter, paddingVertical: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: sizes.pageGutter, paddingTop: spacing.md },
  });
