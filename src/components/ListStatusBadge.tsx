import { STATUS_BADGE_LABELS, type ItemStatus } from '@vitrine/domain';
import { Badge } from './Badge';

export function ListStatusBadge({ status }: { status: ItemStatus }) {
  const label = STATUS_BADGE_LABELS[status];
  return status === 'owned' ? (
    <Badge label={label} tone="success" icon="checkmark-circle" />
  ) : (
    <Badge label={label} tone="accent" icon="heart" />
  );
}
