import { spacing, type Theme } from '@vitrine/theme';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useSideInsetBleed } from '../hooks/useSideInsetBleed';
import { ContentColumn } from './ContentColumn';

/** The bar at the bottom of a screen. One child fills it; several form a row. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const sideInsetBleed = useSideInsetBleed();
  const isRow = Children.toArray(children).length > 1;
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.bar, sideInsetBleed]}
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
