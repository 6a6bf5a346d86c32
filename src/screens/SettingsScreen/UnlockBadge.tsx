import { Badge } from '../../components/Badge';

export function UnlockBadge() {
  return <Badge label="Unlock" tone="accent" icon="lock-closed" />;
}
