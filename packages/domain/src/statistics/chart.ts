import type { Filter } from '../query/filter';
import { formatCount } from '../values/text';

export interface ChartBar {
  label: string;
  /** Fits under a narrow column. */
  shortLabel: string;
  /** Dolls or cents, by the chart's `unit`. */
  value: number;
  /** Selects the dolls behind this bar. */
  filter: Filter;
}

/** A link to the dolls that a figure leaves out because a field is empty. */
export interface MissingValueLink {
  /** As in "3 dolls without a year". */
  label: string;
  filter: Filter;
}

export interface Chart {
  title: string;
  caption: string;
  /** Shown in place of a chart without bars. */
  emptyMessage: string;
  unit: 'dolls' | 'cents';
  bars: ChartBar[];
  /** The value of the longest bar. */
  maxValue: number;
  missingValues: MissingValueLink | null;
}

export function createMissingValueLink(
  field: Filter['field'],
  dollCount: number,
  fieldDescription: string,
): MissingValueLink | null {
  if (dollCount === 0) return null;
  return {
    label: `${formatCount(dollCount, 'doll')} without ${fieldDescription}`,
    filter: { field, op: 'empty' },
  };
}

export function formatChartValue(
  { unit }: Chart,
  value: number,
  formatMoney: (cents: number) => string,
): string {
  return unit === 'cents' ? formatMoney(value) : value.toLocaleString('en-US');
}

/** Returns the figure beside a bar, and the bar's accessible name. */
export function formatChartBar(
  chart: Chart,
  { label, value }: ChartBar,
  formatMoney: (cents: number) => string,
): { valueText: string; description: string } {
  const valueText = formatChartValue(chart, value, formatMoney);
  const amount = chart.unit === 'cents' ? valueText : formatCount(value, 'doll');
  return { valueText, description: `${label}: ${amount}` };
}
