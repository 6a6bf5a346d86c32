import type { Confirmation } from '@vitrine/client';
import type { PropsWithChildren } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmationSheetProps {
  confirmation: Confirmation | null;
}

/** Shows the `Confirmation` of a client hook for as long as there is one. */
export function ConfirmationSheet({
  confirmation,
  children,
}: PropsWithChildren<ConfirmationSheetProps>) {
  if (confirmation === null) return null;
  return (
    <ConfirmSheet
      isOpen
      title={confirmation.title}
      message={confirmation.message}
      confirmLabel={confirmation.confirmLabel}
      isLoading={confirmation.isPending}
      error={confirmation.errorMessage}
      onConfirm={confirmation.confirm}
      onClose={confirmation.dismiss}
    >
      {children}
    </ConfirmSheet>
  );
}
