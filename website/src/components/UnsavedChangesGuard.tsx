import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}

/** While mounted, asks before a navigation, a reload or the closing of the tab. */
export function UnsavedChangesGuard({ onDiscard }: { onDiscard?: () => void }) {
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <DiscardDialog
      onKeepEditing={blocker.reset}
      onDiscard={() => {
        blocker.proceed();
        onDiscard?.();
      }}
    />
  );
}
