import { radii, spacing } from '@vitrine/theme';
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function DollRowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading dolls">
      <Card padding="rows">
        {range(rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={54} height={72} radius={radii.thumbnail} />
            <View style={styles.lines}>
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" height={12} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
