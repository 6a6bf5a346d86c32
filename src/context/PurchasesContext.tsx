import { createPurchaseManager, useSession, type PurchaseManager } from '@vitrine/client';
import type { Product } from '@vitrine/domain';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useServices } from './ServicesContext';

/** Why the Store sheet is open. */
export interface StoreRequest {
  product: Product;
  /** What the user asked for. It runs once `product` is unlocked, unless the sheet was closed. */
  onUnlocked: () => void;
}

interface Purchases {
  manager: PurchaseManager;
  storeRequest: StoreRequest | null;
  setStoreRequest: (request: StoreRequest | null) => void;
}

const PurchasesContext = createContext<Purchases | null>(null);

export function PurchasesProvider({ children }: PropsWithChildren) {
  const session = useSession();
  const { billing } = useServices();
  const [manager] = useState(() => createPurchaseManager(session, billing));
  const [storeRequest, setStoreRequest] = useState<StoreRequest | null>(null);
  useEffect(() => manager.startResubmission(), [manager]);

  const purchases = useMemo(
    () => ({ manager, storeRequest, setStoreRequest }),
    [manager, storeRequest],
  );
  return <PurchasesContext value={purchases}>{children}</PurchasesContext>;
}

export function usePurchases(): Purchases {
  const purchases = use(PurchasesContext);
  if (purchases === null) throw new Error('usePurchases requires a PurchasesProvider');
  return purchases;
}
