import { useMutation, useQuery } from '@tanstack/react-query';
import { getPurchaseNotice, useConnection, type PurchaseOutcome } from '@vitrine/client';
import { PRODUCTS, type Product } from '@vitrine/domain';
import { withTimeout } from 'es-toolkit';
import { usePurchases } from '../../context/PurchasesContext';
import { useServices } from '../../context/ServicesContext';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { PackCard } from './PackCard';

const PRICE_TIMEOUT_MS = 15_000;

export function StoreContent() {
  const { billing, haptics } = useServices();
  const { manager } = usePurchases();
  const { isOffline } = useConnection();
  const prices = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => withTimeout(() => billing.listProducts(), PRICE_TIMEOUT_MS),
    gcTime: 0,
  });
  const purchase = useMutation({
    mutationFn: (action: Product | 'restore') =>
      action === 'restore' ? manager.restorePurchases() : manager.buyProduct(action),
    onSuccess({ kind }) {
      if (kind === 'unlocked') haptics.playFeedback('success');
    },
  });

  const isUnavailable = prices.data?.length === 0;
  const runningAction = purchase.isPending ? purchase.variables : null;
  const isDisabled = isOffline || purchase.isPending;

  function renderBanner() {
    if (purchase.data) return <OutcomeBanner outcome={purchase.data} />;
    if (isUnavailable) {
      return (
        <Banner
          icon="bag-outline"
          title="Purchases aren't available"
          message="Packs can't be bought on this device. Any pack your account already has keeps working."
        />
      );
    }
    if (isOffline) {
      return (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="You're offline"
          message="Connect to buy or restore a pack."
        />
      );
    }
    if (!prices.isError) return null;
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message="Prices couldn't be loaded."
        action={{ label: 'Try again', onPress: () => void prices.refetch() }}
      />
    );
  }

  return (
    <>
      {renderBanner()}
      {PRODUCTS.map((product) => (
        <PackCard
          key={product}
          product={product}
          formattedPrice={prices.data?.find((offer) => offer.product === product)?.formattedPrice}
          isPriceLoading={prices.isLoading}
          isBuying={runningAction === product}
          disabled={isDisabled}
          onBuy={() => purchase.mutate(product)}
        />
      ))}
      {!isUnavailable && (
        <Button
          label="Restore purchases"
          variant="text"
          icon="refresh-outline"
          isLoading={runningAction === 'restore'}
          disabled={isDisabled}
          onPress={() => purchase.mutate('restore')}
        />
      )}
    </>
  );
}

function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome }) {
  const notice = getPurchaseNotice(outcome);
  if (notice === null) return null;
  const { tone, message } = notice;
  if (tone === 'error')
    return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
  if (outcome.kind === 'unlocked') {
    return <Banner tone="success" icon="checkmark-circle-outline" message={message} />;
  }
  return <Banner icon="information-circle-outline" message={message} />;
}
