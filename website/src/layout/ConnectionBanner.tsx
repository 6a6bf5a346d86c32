import { useCollectionStatus, useConnection } from '@vitrine/client';
import { alertCircleOutline, cloudOfflineOutline } from 'ionicons/icons';
import { Icon } from '../components/Icon';
import styles from './ConnectionBanner.module.css';

export function ConnectionBanner() {
  const { isOffline, isRefused, retry } = useConnection();
  // Before the first sync the page itself says what is wrong.
  const hasContent = useCollectionStatus() === 'ready';
  if (!hasContent || !(isOffline || isRefused)) return null;

  return (
    <div role="alert" className={styles.banner}>
      <Icon icon={isOffline ? cloudOfflineOutline : alertCircleOutline} />
      <p>
        <strong>{isOffline ? "You're offline" : "Couldn't sync"}</strong>
        <span>View only until you reconnect.</span>
      </p>
      <button type="button" onClick={retry}>
        Retry
      </button>
    </div>
  );
}
