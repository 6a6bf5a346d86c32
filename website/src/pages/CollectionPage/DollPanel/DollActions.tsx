import { useConnection } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { checkmark, heartOutline, trashOutline } from 'ionicons/icons';
import { useEffect, useEffectEvent } from 'react';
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
  const { move, remove, isSaved } = useItemMutations(item);
  const { status, label, ...appearance } = MOVES[item.status];

  // An effect, not a mutation callback: a slow save must not close a panel opened since.
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) reportSaved();
  }, [isSaved]);

  if (item.removedAt !== null) return null;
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
