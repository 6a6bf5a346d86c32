import { useUnavailableSaveWording, type ConflictPrompt } from '@vitrine/client';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface ConflictButtonsProps {
  prompt: ConflictPrompt;
  canSave: boolean;
}

export function ConflictButtons({ prompt, canSave }: ConflictButtonsProps) {
  const unavailableWording = useUnavailableSaveWording();
  const { errorMessage } = prompt;
  return (
    <>
      {!canSave && <Banner tone="warning" icon="cloud-offline-outline" {...unavailableWording} />}
      {canSave && errorMessage !== null && (
        <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button
        label={prompt.applyLabel}
        isLoading={prompt.isSaving}
        disabled={!canSave}
        onPress={prompt.apply}
      />
      <Button
        label="Discard my changes"
        variant="secondary"
        disabled={prompt.isSaving}
        onPress={prompt.discard}
      />
    </>
  );
}
