import { useConnection } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { checkmark } from 'ionicons/icons';
import { Button, type ButtonProps } from '../../components/Button';
import { useItemMutations } from './useItemMutations';

export function GotItButton({ item, variant }: { item: Item; variant: ButtonProps['variant'] }) {
  const { canEditItems } = useConnection();
  const { move } = useItemMutations(item);
  return (
    <Button
      variant={variant}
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
