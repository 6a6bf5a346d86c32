import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm } = props;
  // A request that has been sent cannot be cancelled.
  const onCancel = props.isLoading ? noop : props.onCancel;
  return (
    <Dialog
      size="small"
      title={title}
      description={message}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant="secondary"
            size="large"
            data-autofocus
            disabled={props.isLoading}
            onClick={onCancel}
          >
            {cancelLabel}
          </Button>
          <Button
            variant={props.isDestructive ? 'danger' : 'primary'}
            size="large"
            isLoading={props.isLoading}
            onClick={onConfirm}
          >
            {confirmLabel}
          </Button>
        </>
      }
    >
      {props.children}
    </Dialog>
  );
}
