import { useMutation } from '@tanstack/react-query';
import { getPurchaseNotice, useConnection, useSession } from '@vitrine/client';
import { ListRow } from '../../components/ListRow';
import { usePurchases } from '../../context/PurchasesContext';
import { RowSpinner } from './RowSpinner';

export function RestorePurchasesRow() {
  const { showNotice } = useSession();
  const { manager } = usePurchases();
  const { isOffline } = useConnection();
  const { mutate, isPending } = useMutation({
    mutationFn: manager.restorePurchases,
    onSuccess(outcome) {
      const notice = getPurchaseNotice(outcome);
      if (notice) showNotice(notice);
    },
  });
  return (
    <ListRow
      icon="refresh-outline"
      title="Restore purchases"
      trailing={isPending ? <RowSpinner /> : undefined}
      disabled={isOffline || isPending}
      onPress={mutate}
    />
  );
}
