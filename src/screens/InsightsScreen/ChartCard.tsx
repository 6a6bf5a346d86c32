import type { Chart, Filter } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { FilterLink } from './FilterLink';

export interface ChartProps {
  chart: Chart;
  onSelectFilter: (filter: Filter) => void;
}

/** The frame of a chart: its title, and a link to the dolls that it leaves out. */
export function ChartCard({ chart, onSelectFilter, children }: PropsWithChildren<ChartProps>) {
  const caption = (
    <Text variant="footnote" color="textSecondary">
      {chart.caption}
    </Text>
  );
  return (
    <Card title={chart.title} accessory={caption} style={styles.card}>
      <View>
        {chart.bars.length > 0 ? (
          children
        ) : (
          <Text variant="footnote" color="textSecondary" style={styles.emptyMessage}>
            {chart.emptyMessage}
          </Text>
        )}
        {chart.missingValues && <FilterLink link={chart.missingValues} onPress={onSelectFilter} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  emptyMessage: { paddingVertical: spacing.xs },
});
