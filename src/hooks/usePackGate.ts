import { useSession } from '@vitrine/client';
import type { Product } from '@vitrine/domain';
import { usePurchases } from '../context/PurchasesContext';

/** Returns a function that runs `action` now if `product` is owned, or else after its purchase. */
export function usePackGate(): (product: Product, action: () => void) => void {
  const { settingsStore } = useSession();
  const { setStoreRequest } = usePurchases();
  return (product, action) => {
    if (settingsStore.getState().products.includes(product)) action();
    else setStoreRequest({ product, onUnlocked: action });
  };
}
