import { useUnavailableSaveWording } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../ActionBar';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface SaveBarProps {
  label: string;
  editor: { save: () => void; isSaving: boolean; canSave: boolean; errorMessage: string | null };
  /** Shown while there is no failure to report. */
  banner?: ReactNode;
}

/** The save button of a form, under the reason why a save failed or is unavailable. */
export function SaveBar({ label, editor, banner }: SaveBarProps) {
  const { save, isSaving, canSave, errorMessage } = editor;
  const unavailableWording = useUnavailableSaveWording();

  function renderBanner() {
    if (!canSave) {
      return <Banner tone="warning" icon="cloud-offline-outline" {...unavailableWording} />;
    }
    if (errorMessage === null || isSaving) return banner;
    return (
      <Banner tone="danger" icon="alert-circle-outline" title="Not saved" message={errorMessage} />
    );
  }

  return (
    <ActionBar>
      <View style={styles.column}>
        {renderBanner()}
        <Button label={label} isLoading={isSaving} disabled={!canSave} onPress={save} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
