import { spacing } from '@vitrine/theme';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_COLUMN_WIDTH = 132;

/** Lays its children out in equal columns, and stacks them on a narrow screen or at large text. */
export function FieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
