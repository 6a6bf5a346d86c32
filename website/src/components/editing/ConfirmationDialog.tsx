import type { Confirmation } from '@vitrine/client';
import type { ReactNode } from 'react';
import { Banner } from '../Banner';
import { ConfirmDialog } from '../ConfirmDialog';

interface ConfirmationDialogProps {
  confirmation: Confirmation;
  children?: ReactNode;
}

/** Renders the question that a shared hook asks before it writes. */
export function ConfirmationDialog({ confirmation, children }: ConfirmationDialogProps) {
  const { title, message, confirmLabel, isPending, errorMessage } = confirmation;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      isLoading={isPending}
      onConfirm={confirmation.confirm}
      onCancel={confirmation.dismiss}
    >
      {(children || errorMessage) && (
        <>
          {children}
          {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
        </>
      )}
    </ConfirmDialog>
  );
}
