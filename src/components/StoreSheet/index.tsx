import { useHasPack } from '@vitrine/client';
import { useEffect } from 'react';
import { usePurchases, type StoreRequest } from '../../context/PurchasesContext';
import { Sheet } from '../Sheet';
import { StoreContent } from './StoreContent';

/** Mounted once. `usePackGate` opens it. */
export function StoreSheet() {
  const { storeRequest } = usePurchases();
  return storeRequest && <OpenStoreSheet request={storeRequest} />;
}

function OpenStoreSheet({ request }: { request: StoreRequest }) {
  const { setStoreRequest } = usePurchases();
  const isUnlocked = useHasPack(request.product);

  // Follows the entitlement, so that a restore or a purchase on another device also continues.
  useEffect(() => {
    if (!isUnlocked) return;
    setStoreRequest(null);
    request.onUnlocked();
  }, [isUnlocked, request, setStoreRequest]);

  return (
    <Sheet
      isOpen
      title="More for your collection"
      subtitle="Buy once, keep on all your devices."
      onClose={() => setStoreRequest(null)}
    >
      <StoreContent />
    </Sheet>
  );
}
