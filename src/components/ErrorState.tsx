import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  title?: string;
  message?: string;
  icon?: IconName;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message = 'Nothing was lost. Try again in a moment.',
  icon = 'alert-circle-outline',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState title={title} message={message} icon={icon}>
      <Button label="Try again" icon="refresh-outline" onPress={onRetry} />
    </EmptyState>
  );
}
