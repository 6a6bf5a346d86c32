import { useFormatters } from '@vitrine/client';
import { formatChartValue } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { AlignedText } from './AlignedText';
import { BarButton } from './BarButton';
import { ChartCard, type ChartProps } from './ChartCard';
import { HorizontalBar } from './HorizontalBar';

const INITIAL_ROW_COUNT = 7;
const ROW_COUNT_STEP = 25;

export function RowChart(props: ChartProps) {
  const { chart } = props;
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const formatValue = (value: number) => formatChartValue(chart, value, formatMoney);
  const nextRowCount = Math.min(chart.bars.length - rowCount, ROW_COUNT_STEP);

  return (
    <ChartCard {...props}>
      {chart.bars.slice(0, rowCount).map((bar) => (
        <BarButton key={bar.label} {...props} bar={bar} style={styles.row}>
          <Text
            variant="footnote"
            align="left"
            numberOfLines={2}
            style={chart.unit === 'cents' ? styles.yearLabel : styles.nameLabel}
          >
            {bar.label}
          </Text>
          <HorizontalBar
            value={bar.value}
            maxValue={chart.maxValue}
            color={bar.value === chart.maxValue ? colors.primary : colors.shelfEdge}
            trackColor={colors.surfaceMuted}
          />
          <AlignedText
            align="right"
            text={formatValue(bar.value)}
            widestText={formatValue(chart.maxValue)}
          />
        </BarButton>
      ))}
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
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  nameLabel: { width: '34%' },
  yearLabel: { fontVariant: ['tabular-nums'] },
  moreButton: { marginVertical: spacing.sm },
});
