import { PACK_WORDING, type Product } from '@vitrine/domain';
import { lockClosed } from 'ionicons/icons';
import { Badge } from './Badge';

export function LockedPackBadge({ product }: { product: Product }) {
  return (
    <Badge tone="accent" icon={lockClosed}>
      Buy the {PACK_WORDING[product].name} pack in the Vitrine app
    </Badge>
  );
}
