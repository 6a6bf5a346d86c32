import type { ConflictPrompt } from '@vitrine/client';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface ConflictButtonsProps {
  prompt: ConflictPrompt;
  canSave: boolean;
}

export function ConflictButtons({ prompt, canSave }: ConflictButtonsProps) {
  const message = canSave
    ? prompt.errorMessage
    : "You're offline. Save when you have a connection.";
  return (
    <>
      {message !== null && <Banner tone="danger" icon="alert-circle-outline" message={message} />}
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
