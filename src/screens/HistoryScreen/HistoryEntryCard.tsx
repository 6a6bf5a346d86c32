import type { HistoryEntry } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { FieldChanges } from './FieldChanges';

interface HistoryEntryCardProps {
  entry: HistoryEntry;
  isCurrent: boolean;
  canRestore: boolean;
  onRestore: () => void;
}

export function HistoryEntryCard({
  entry,
  isCurrent,
  canRestore,
  onRestore,
}: HistoryEntryCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {entry.heading}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {`${entry.dateText} · Version ${entry.version}`}
          </Text>
        </View>
        {isCurrent && <Badge label="Current" tone="success" />}
      </View>
      <Divider />
      <FieldChanges changes={entry.changes} isCreation={entry.isCreation} />
      {!isCurrent && (
        <Button
          label="Restore this version"
          accessibilityLabel={`Restore this version: version ${entry.version}`}
          icon="arrow-undo-outline"
          size="small"
          variant="secondary"
          disabled={!canRestore}
          onPress={onRestore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
});
