import { radii, sizes, spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { BarButton } from './BarButton';
import { ChartCard, type ChartProps } from './ChartCard';
import { getChartColors } from './chartColors';

/** One bar split into shares. Its legend holds the same buttons, for screen readers too. */
export function StackedChart(props: ChartProps) {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  const { strong, medium, faint } = getChartColors(theme);
  const segmentColors = [strong, medium, faint, theme.colors.accent, theme.colors.text];
  const segments = props.chart.bars
    .map((bar, index) => ({ bar, flexGrow: bar.value, backgroundColor: segmentColors[index] }))
    .filter(({ bar }) => bar.value > 0);

  return (
    <ChartCard {...props}>
      <View aria-hidden style={styles.stack}>
        {segments.map(({ bar, flexGrow, backgroundColor }, index) => (
          <Touchable
            key={bar.label}
            tabIndex={-1}
            style={[styles.segmentTarget, { flexGrow }]}
            onPress={() => props.onSelectFilter(bar.filter)}
          >
            <View
              style={[
                styles.segment,
                { backgroundColor },
                index === 0 && styles.firstSegment,
                index === segments.length - 1 && styles.lastSegment,
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ bar, backgroundColor }) => (
          <BarButton
            key={bar.label}
            {...props}
            bar={bar}
            style={[styles.legendEntry, hasLargeText && styles.fullWidthEntry]}
          >
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="footnote" style={styles.legendLabel}>
              {bar.label}
            </Text>
            <Text variant="label">{bar.value.toLocaleString('en-US')}</Text>
          </BarButton>
        ))}
      </View>
    </ChartCard>
  );
}

const SEGMENT_HEIGHT = 16;
const END_RADIUS = SEGMENT_HEIGHT / 2;

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', gap: 3 },
  segmentTarget: { flexBasis: END_RADIUS, paddingVertical: spacing.sm },
  segment: { height: SEGMENT_HEIGHT },
  firstSegment: { borderTopLeftRadius: END_RADIUS, borderBottomLeftRadius: END_RADIUS },
  lastSegment: { borderTopRightRadius: END_RADIUS, borderBottomRightRadius: END_RADIUS },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  legendEntry: {
    width: '46%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fullWidthEntry: { width: '100%' },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  legendLabel: { flex: 1 },
});
