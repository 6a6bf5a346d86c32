import { useConnection, useOfflineMode, type CollectionStatus } from '@vitrine/client';
import { ErrorState } from '../ErrorState';
import { ItemListSkeleton } from './ItemListSkeleton';

interface UnavailableListStateProps {
  collectionStatus: Exclude<CollectionStatus, 'ready'>;
}

/** Stands in for a list that has not been loaded, and so is not known to be empty. */
export function UnavailableListState({ collectionStatus }: UnavailableListStateProps) {
  const { retry } = useConnection();
  const offlineMode = useOfflineMode();

  if (collectionStatus === 'loading') return <ItemListSkeleton />;
  if (collectionStatus === 'error') {
    return (
      <ErrorState
        title="Your dolls couldn't be loaded"
        message="They are safe in your account."
        onRetry={retry}
      />
    );
  }
  return (
    <ErrorState
      icon="cloud-offline-outline"
      title="You're offline"
      message={
        offlineMode.isActive
          ? 'Connect once to save your dolls on this device.'
          : 'Your dolls will appear when you reconnect. With offline mode, in Settings, they open without a signal.'
      }
      onRetry={retry}
    />
  );
}
