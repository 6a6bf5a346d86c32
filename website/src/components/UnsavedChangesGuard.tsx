import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

export const DISCARD_WORDING = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface UnsavedChangesGuardProps {
  wording?: typeof DISCARD_WORDING;
  onDiscard?: () => void;
}

/** While mounted, asks before a navigation, a reload or the closing of the tab. */
export function UnsavedChangesGuard({
  wording = DISCARD_WORDING,
  onDiscard,
}: UnsavedChangesGuardProps) {
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      {...wording}
      isDestructive
      onCancel={blocker.reset}
      onConfirm={() => {
        blocker.proceed();
        onDiscard?.();
      }}
    />
  );
}
