import {
  UNDO_IMPORT_WORDING,
  useImportResult,
  type ImportResult,
  type ImportRun,
} from '@vitrine/client';
import type { ItemStatus } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RejectedRowsBanner } from './RejectedRowsBanner';

const STATUS_ICONS: Record<ImportResult['status'], IconName> = {
  importing: 'cloud-upload-outline',
  interrupted: 'pause-outline',
  imported: 'checkmark',
  undoing: 'arrow-undo-outline',
  undoInterrupted: 'pause-outline',
  undone: 'arrow-undo-outline',
};

interface ResultStepProps {
  run: ImportRun;
  onMatchAgain: () => void;
  onDone: (status: ItemStatus) => void;
}

export function ResultStep({ run, onMatchAgain, onDone }: ResultStepProps) {
  const result = useImportResult(run);
  const { status, title, progress, errorMessage, mainAction } = result;
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  useAnnouncement(title);

  function confirmUndo() {
    setIsConfirmingUndo(false);
    void run.undoImport();
  }

  const leaveResult = () => (status === 'undone' ? onMatchAgain() : onDone(result.mainStatus));

  return (
    <>
      <EmptyState icon={STATUS_ICONS[status]} title={title} message={result.message}>
        <View style={styles.details}>
          {progress !== null && <ProgressBar label={title} progress={progress} />}
          {errorMessage && (
            <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
          )}
          <RejectedRowsBanner title={result.rejectedRowsTitle} rows={result.rejectedRows} />
          {result.canUndo && (
            <Button
              label="Undo import"
              variant="text"
              icon="arrow-undo-outline"
              onPress={() => setIsConfirmingUndo(true)}
            />
          )}
        </View>
      </EmptyState>
      <ActionBar>
        <Button
          label={mainAction.label}
          variant={status === 'importing' ? 'secondary' : 'primary'}
          isLoading={result.isMainActionPending}
          onPress={mainAction.perform ?? leaveResult}
        />
      </ActionBar>
      <ConfirmSheet
        {...UNDO_IMPORT_WORDING}
        isOpen={isConfirmingUndo}
        isDestructive
        onConfirm={confirmUndo}
        onClose={() => setIsConfirmingUndo(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  details: { width: 360, maxWidth: '100%', gap: spacing.lg },
});
