import { useMutation } from '@tanstack/react-query';
import {
  LIST_NAMES,
  MAX_QUANTITY,
  type CatalogDoll,
  type Item,
  type ItemStatus,
} from '@vitrine/domain';
import { useCallback, useState } from 'react';
import type { Confirmation } from '../forms/confirmation';
import { useSession } from '../hooks/ClientProvider';
import { useItemActions } from '../hooks/useItemActions';
import { getFailureMessage } from '../requests/requestResult';

export interface DollAddition {
  dollId: string;
  status: ItemStatus;
}

/** The user's existing `item`, and the list that they tried to add its doll to. */
interface Duplicate {
  item: Item;
  status: ItemStatus;
}

function isPurchaseOfWish({ item, status }: Duplicate): boolean {
  return item.status === 'wishlist' && status === 'owned';
}

function getOfferWording(duplicate: Duplicate) {
  const { catalogDoll, quantity, status } = duplicate.item;
  const title = status === 'owned' ? 'Already in your collection' : 'Already on your wishlist';
  if (isPurchaseOfWish(duplicate)) {
    const message = `Move “${catalogDoll.title}” to your collection? Its details come along.`;
    return { title, message, confirmLabel: 'Move to collection' };
  }
  const message = `Raise the quantity of “${catalogDoll.title}” from ${quantity} to ${quantity + 1}?`;
  return { title, message, confirmLabel: 'Raise quantity' };
}

/** Adds catalog dolls to the user's lists. A doll they already have leads to `duplicateOffer`. */
export function useAddDoll({ onAdded }: { onAdded?: (item: Item) => void } = {}) {
  const { addItem, showNotice } = useSession();
  const { moveItems, removeItems, setItemFields } = useItemActions();
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);

  function handleDuplicate(foundDuplicate: Duplicate): void {
    if (foundDuplicate.item.quantity < MAX_QUANTITY || isPurchaseOfWish(foundDuplicate)) {
      return setDuplicate(foundDuplicate);
    }
    showNotice({ message: `The quantity is already at its limit of ${MAX_QUANTITY}.` });
  }

  const addition = useMutation({
    mutationFn: async ({ dollId, status }: DollAddition) => {
      const result = await addItem(dollId, status);
      if (result.kind !== 'ok') {
        return showNotice({ message: getFailureMessage(result), tone: 'error' });
      }
      const { kind, item } = result.value;
      if (kind === 'duplicate') return handleDuplicate({ item, status });
      showNotice({
        message: `Added “${item.catalogDoll.title}” to your ${LIST_NAMES[status]}.`,
        action: { label: 'Undo', onPress: () => void removeItems([item]) },
      });
      onAdded?.(item);
    },
  });

  const acceptance = useMutation({
    mutationFn: async (acceptedDuplicate: Duplicate) => {
      const { item } = acceptedDuplicate;
      // Both actions report their outcome in a notice, with Undo or Retry.
      const { savedEdits } = await (isPurchaseOfWish(acceptedDuplicate)
        ? moveItems([item], 'owned')
        : setItemFields([item], { quantity: item.quantity + 1 }));
      setDuplicate(null);
      if (savedEdits.length > 0) onAdded?.(item);
    },
  });

  const duplicateOffer: Confirmation | null = duplicate && {
    ...getOfferWording(duplicate),
    isPending: acceptance.isPending,
    errorMessage: null,
    confirm: () => acceptance.mutate(duplicate),
    dismiss: () => setDuplicate(null),
  };

  const { mutate: startAddition } = addition;
  const addDoll = useCallback(
    (doll: CatalogDoll, status: ItemStatus) => startAddition({ dollId: doll.id, status }),
    [startAddition],
  );
  return {
    addDoll,
    pendingAddition: addition.isPending ? addition.variables : null,
    duplicateOffer,
  };
}
