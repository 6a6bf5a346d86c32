import { useIsSynced, useSession, useSyncLabel } from '@vitrine/client';
import type { ReactNode } from 'react';
import styles from './AccountSummary.module.css';

export function AccountSummary({ children }: { children?: ReactNode }) {
  const { displayName, email } = useSession();
  const isSynced = useIsSynced();
  const syncLabel = useSyncLabel();
  const name = displayName || email || 'Collector';
  const [initial] = name;

  return (
    <div className={styles.account}>
      <span className={styles.avatar} aria-hidden>
        {initial}
      </span>
      <div className={styles.text}>
        <strong>{name}</strong>
        <p data-is-synced={isSynced}>{syncLabel}</p>
      </div>
      {children}
    </div>
  );
}
