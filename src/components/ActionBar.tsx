import { spacing, type Theme } from '@vitrine/theme';
import { Children, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetActionBarOverlap } from '../context/ActionBarContext';
import { useStyles } from '../context/ThemeContext';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { useSideInsetBleed } from '../hooks/useSideInsetBleed';
import { ContentColumn } from './ContentColumn';

/** The bar at the bottom of a screen. One child fills it; several form a row. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const sideInsetBleed = useSideInsetBleed();
  const isRow = Children.toArray(children).length > 1;

  // In a short window, the bar would cover the focused input.
  const followsKeyboard = !useIsWindowShort();
  const hiddenInset = paddingBottom - spacing.md;
  const [height, setHeight] = useState(0);
  const overlap = followsKeyboard ? Math.max(height - hiddenInset, 0) : 0;
  const setOverlap = useSetActionBarOverlap();
  useEffect(() => {
    setOverlap(overlap);
    return () => setOverlap(0);
  }, [overlap, setOverlap]);

  return (
    <KeyboardStickyView
      enabled={followsKeyboard}
      offset={{ opened: hiddenInset }}
      style={[styles.bar, sideInsetBleed]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <ContentColumn style={[styles.content, isRow && styles.row, { paddingBottom }]}>
        {children}
      </ContentColumn>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.sm + spacing.xxs, paddingTop: spacing.md },
    bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    row: { flexDirection: 'row', alignItems: 'center' },
  });
