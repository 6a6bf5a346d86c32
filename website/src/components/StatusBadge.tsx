import { STATUS_BADGE_LABELS, type ItemStatus } from '@vitrine/domain';
import { checkmarkCircle, heart } from 'ionicons/icons';
import { Badge } from './Badge';

const APPEARANCES = {
  owned: { tone: 'success', icon: checkmarkCircle },
  wishlist: { tone: 'accent', icon: heart },
} as const;

export function StatusBadge({ status }: { status: ItemStatus }) {
  return <Badge {...APPEARANCES[status]}>{STATUS_BADGE_LABELS[status]}</Badge>;
}
