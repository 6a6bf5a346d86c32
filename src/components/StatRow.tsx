import { spacing, type ColorName, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Card } from './Card';
import { useIsNarrow } from './ContentColumn';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

/** Figures side by side. A figure is never truncated: a row that is too wide wraps. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles(createStyles);
  // Four figures that need two lines share them evenly.
  const hasTwoColumns = useIsNarrow() && stats.length === 4;
  return (
    <Card padding="none">
      <View style={styles.row}>
        {stats.map(({ label, value, color }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.stat, hasTwoColumns && styles.halfWidth]}
          >
            <Text variant="figure" color={color} align="center">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.md,
      marginVertical: spacing.md + spacing.xxs,
      overflow: 'hidden',
    },
    // The negative margin moves the border of each line's first figure outside the clipped row.
    stat: {
      flexGrow: 1,
      minWidth: '22%',
      marginLeft: -1,
      paddingHorizontal: spacing.xs,
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
    halfWidth: { flexBasis: '50%' },
  });
