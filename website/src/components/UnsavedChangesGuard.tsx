import { DISCARD_WORDING } from '@vitrine/domain';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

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
