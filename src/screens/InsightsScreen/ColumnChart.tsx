import type { ChartBar } from '@vitrine/domain';
import { radii, spacing } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { BarButton } from './BarButton';
import { ChartCard, type ChartProps } from './ChartCard';
import { getChartColors } from './chartColors';

const MAX_COLUMN_HEIGHT = 92;
const MIN_COLUMN_HEIGHT = 3;
const COLUMN_MAX_WIDTH = 28;

/** Nine columns share a phone's width, so their labels shrink instead of wrapping. */
const FITTED_TEXT = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
} as const;

export function ColumnChart(props: ChartProps) {
  const { bars, maxValue } = props.chart;
  const theme = useTheme();
  const { strong, medium, faint } = getChartColors(theme);

  function getHeight({ value }: ChartBar): number {
    return Math.max((value / maxValue) * MAX_COLUMN_HEIGHT, MIN_COLUMN_HEIGHT);
  }

  function getGradient(value: number): [string, string] {
    if (value === 0) return [theme.colors.border, theme.colors.border];
    if (value === maxValue) return [strong, strong];
    return [medium, faint];
  }

  return (
    <ChartCard {...props}>
      <View style={styles.columns}>
        {bars.map((bar) => (
          <BarButton key={bar.label} {...props} bar={bar} style={styles.column}>
            <Text variant="captionStrong" {...FITTED_TEXT}>
              {bar.value}
            </Text>
            <LinearGradient
              colors={getGradient(bar.value)}
              style={[styles.bar, { height: getHeight(bar) }]}
            />
            <Text variant="caption" color="textSecondary" {...FITTED_TEXT}>
              {bar.shortLabel}
            </Text>
          </BarButton>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -spacing.sm, paddingVertical: spacing.sm },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs + spacing.xxs },
  bar: {
    width: '68%',
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: COLUMN_MAX_WIDTH / 2,
    borderTopRightRadius: COLUMN_MAX_WIDTH / 2,
    borderBottomLeftRadius: radii.xs,
    borderBottomRightRadius: radii.xs,
  },
});
