import { useFormatters } from '@vitrine/client';
import { formatChartValue } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { AlignedText } from './AlignedText';
import { BarButton } from './BarButton';
import { ChartCard, type ChartProps } from './ChartCard';
import { getChartColors } from './chartColors';
import { HorizontalBar } from './HorizontalBar';

const INITIAL_ROW_COUNT = 7;
const ROW_COUNT_STEP = 25;
/** With a longer label, at the default text size, every label goes above its bar. */
const MAX_INLINE_LABEL_LENGTH = 16;

export function RowChart(props: ChartProps) {
  const { chart } = props;
  const theme = useTheme();
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const bars = chart.bars.slice(0, rowCount);
  const nextRowCount = Math.min(chart.bars.length - rowCount, ROW_COUNT_STEP);
  const isStacked = bars.some(({ label }) => label.length * fontScale > MAX_INLINE_LABEL_LENGTH);
  const inlineLabelStyle = chart.unit === 'cents' ? styles.yearLabel : styles.nameLabel;
  const { strong, medium } = getChartColors(theme);

  return (
    <ChartCard {...props}>
      {bars.map((bar) => {
        const horizontalBar = (
          <HorizontalBar
            value={bar.value}
            maxValue={chart.maxValue}
            color={bar.value === chart.maxValue ? strong : medium}
            trackColor={theme.colors.surfaceMuted}
          />
        );
        return (
          <BarButton key={bar.label} {...props} bar={bar} style={styles.button}>
            <View style={styles.row}>
              <Text
                variant="footnote"
                align="left"
                numberOfLines={2}
                style={isStacked ? styles.stackedLabel : inlineLabelStyle}
              >
                {bar.label}
              </Text>
              {!isStacked && horizontalBar}
              <AlignedText
                align="right"
                text={formatChartValue(chart, bar.value, formatMoney)}
                widestText={formatChartValue(chart, chart.maxValue, formatMoney)}
              />
            </View>
            {isStacked && <View style={styles.row}>{horizontalBar}</View>}
          </BarButton>
        );
      })}
      {nextRowCount > 0 && (
        <Button
          label={`Show ${nextRowCount} more`}
          accessibilityLabel={`Show ${nextRowCount} more, ${chart.title}`}
          variant="secondary"
          size="small"
          style={styles.moreButton}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameLabel: { width: '36%', maxWidth: 150 },
  yearLabel: { fontVariant: ['tabular-nums'] },
  stackedLabel: { flex: 1 },
  moreButton: { marginVertical: spacing.sm },
});
