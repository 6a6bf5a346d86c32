import { useConnection } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { checkmark } from 'ionicons/icons';
import { Button } from '../../components/Button';
import { useItemMutations } from './useItemMutations';

export function GotItButton({ item }: { item: Item }) {
  const { canEditItems } = useConnection();
  const { move } = useItemMutations(item);
  return (
    <Button
      variant="secondary"
      icon={checkmark}
      aria-label={`Got it: ${item.catalogDoll.title}`}
      disabled={!canEditItems}
      isLoading={move.isPending}
      onClick={() => move.mutate('owned')}
    >
      Got it
    </Button>
  );
}
