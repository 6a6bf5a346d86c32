import { useConnection, useItem, useQueuedConflictPrompt } from '@vitrine/client';
import { getCoverImageKey, type ItemEdit } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ConflictButtons } from '../../components/conflicts/ConflictButtons';
import { ConflictFields } from '../../components/conflicts/ConflictFields';
import { DollRowsSkeleton } from '../../components/DollRowsSkeleton';
import { DollSummary } from '../../components/DollSummary';
import { Text } from '../../components/Text';

export function QueuedConflictCard({ edit }: { edit: ItemEdit }) {
  const item = useItem(edit.dollId);
  const prompt = useQueuedConflictPrompt(edit);
  const { canEditItems } = useConnection();
  // The item is missing only while a damaged snapshot is rebuilt from the server.
  if (item === undefined || prompt === null) return <DollRowsSkeleton rowCount={1} />;

  return (
    <Card>
      <DollSummary doll={item.catalogDoll} imageKey={getCoverImageKey(item)} />
      <Text variant="footnote" color="textSecondary">
        {prompt.message}
      </Text>
      <ConflictFields prompt={prompt} />
      <View style={styles.buttons}>
        <ConflictButtons prompt={prompt} canSave={canEditItems} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
