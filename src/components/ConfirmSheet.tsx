import type { PropsWithChildren } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet cannot be dismissed while this is true. */
  isLoading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmSheetProps>) {
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        disabled={isLoading}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} isDismissible={!isLoading} footer={buttons}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      {error ? <Banner tone="danger" icon="alert-circle-outline" message={error} /> : null}
    </Sheet>
  );
}
