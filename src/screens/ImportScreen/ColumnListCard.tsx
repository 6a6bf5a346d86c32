import type { ColumnMapping } from '@vitrine/client';
import { IMPORT_TARGET_OPTIONS } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Select } from '../../components/Select';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';

const ARROW_SIZE = 16;

const TARGET_OPTIONS = IMPORT_TARGET_OPTIONS.map(({ value, label, isShared }) => ({
  value,
  label,
  description: isShared ? 'Shared with other collectors' : undefined,
}));

export function ColumnListCard({ mapping }: { mapping: ColumnMapping }) {
  const isStacked = useHasLargeText();
  return (
    <Card padding="none" style={styles.card}>
      {!isStacked && (
        <View style={styles.row}>
          <Text variant="overline" color="textSecondary" style={styles.source}>
            Your column
          </Text>
          <View style={styles.arrow} />
          <Text variant="overline" color="textSecondary" style={styles.target}>
            Goes into
          </Text>
        </View>
      )}
      {mapping.table.columns.map(({ index, label, sampleValue }, position) => {
        const target = mapping.settings.targets[index] ?? 'skip';
        return (
          <View key={index}>
            {position > 0 && <Divider />}
            <View style={[!isStacked && styles.row, styles.columnRow]}>
              <View style={!isStacked && styles.source}>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {label}
                </Text>
                <Text variant="footnote" color="textSecondary" numberOfLines={1}>
                  {sampleValue ?? 'No values'}
                </Text>
              </View>
              {!isStacked && <Icon name="arrow-forward" size={ARROW_SIZE} color="textSecondary" />}
              <Select
                label={`${label} goes into`}
                isLabelHidden
                isDashed={target === 'skip'}
                options={TARGET_OPTIONS}
                value={target}
                onChange={(newTarget) => mapping.setTarget(index, newTarget)}
                style={!isStacked && styles.target}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingBottom: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columnRow: { gap: spacing.sm, paddingVertical: spacing.md },
  source: { flex: 4 },
  arrow: { width: ARROW_SIZE },
  target: { flex: 5.4 },
});
