import { useConnection, useItem, useQueuedConflictPrompt } from '@vitrine/client';
import { getCoverImageKey, type ItemEdit } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ConflictButtons } from '../../components/conflicts/ConflictButtons';
import { ConflictFields } from '../../components/conflicts/ConflictFields';
import { DollRowsSkeleton } from '../../components/DollRowsSkeleton';
import { DollSummary } from '../../components/DollSummary';
import { Text } from '../../components/Text';

export function QueuedConflictCard({ edit }: { edit: ItemEdit }) {
  const item = useItem(edit.dollId);
  const prompt = useQueuedConflictPrompt(edit);
  const { canEditItems } = useConnection();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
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
        <ConflictButtons
          prompt={{ ...prompt, discard: () => setIsDiscardOpen(true) }}
          canSave={canEditItems}
        />
      </View>
      <ConfirmSheet
        isOpen={isDiscardOpen}
        title="Discard your changes?"
        message="They were never synced, so they can't be brought back."
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={prompt.discard}
        onClose={() => setIsDiscardOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
