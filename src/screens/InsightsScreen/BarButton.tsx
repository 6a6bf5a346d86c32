import { useFormatters } from '@vitrine/client';
import { formatChartBar, type ChartBar } from '@vitrine/domain';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable';
import type { ChartProps } from './ChartCard';
import { FILTER_HINT } from './FilterLink';

interface BarButtonProps extends ChartProps {
  bar: ChartBar;
  style: StyleProp<ViewStyle>;
}

/** Makes one bar a button that reads as "Pipwillow: 6 dolls". */
export function BarButton({
  chart,
  bar,
  style,
  onSelectFilter,
  children,
}: PropsWithChildren<BarButtonProps>) {
  const { formatMoney } = useFormatters();
  return (
    <Touchable
      aria-label={formatChartBar(chart, bar, formatMoney).description}
      accessibilityHint={FILTER_HINT}
      style={style}
      onPress={() => onSelectFilter(bar.filter)}
    >
      {children}
    </Touchable>
  );
}
