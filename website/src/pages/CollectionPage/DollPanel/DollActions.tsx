import { useConnection } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { checkmark, heartOutline, trashOutline } from 'ionicons/icons';
import { Button } from '../../../components/Button';
import { useItemMutations } from '../useItemMutations';
import styles from './DollPanel.module.css';

const MOVES = {
  owned: {
    status: 'wishlist',
    label: 'Move to wishlist',
    icon: heartOutline,
    variant: 'secondary',
  },
  wishlist: { status: 'owned', label: 'Got it', icon: checkmark, variant: 'primary' },
} as const;

export function DollActions({ item, onSaved }: { item: Item; onSaved: () => void }) {
  const { canEditItems } = useConnection();
  const { move, remove } = useItemMutations(item, onSaved);
  const { status, label, ...appearance } = MOVES[item.status];

  return (
    <div className={styles.actions}>
      <Button
        {...appearance}
        size="large"
        disabled={!canEditItems || remove.isPending}
        isLoading={move.isPending}
        onClick={() => move.mutate(status)}
      >
        {label}
      </Button>
      <Button
        variant="danger"
        size="large"
        icon={trashOutline}
        disabled={!canEditItems || move.isPending}
        isLoading={remove.isPending}
        onClick={() => remove.mutate()}
      >
        Remove
      </Button>
    </div>
  );
}
