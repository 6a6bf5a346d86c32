import { alertCircleOutline, cloudOfflineOutline, refresh } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from './Button';
import styles from './EmptyState.module.css';
import { Icon } from './Icon';
import { Shelf } from './Shelf';
import { Silhouette } from './Silhouette';

interface EmptyStateProps {
  /** Replaces the illustration of an empty shelf. */
  icon?: string;
  title: string;
  message: string;
  /** The actions, main one first. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <div className={styles.state}>
      {icon ? (
        <div className={styles.icon}>
          <Icon icon={icon} />
        </div>
      ) : (
        <div className={styles.illustration}>
          <div className={styles.domes}>
            {['left', 'center', 'right'].map((position) => (
              <div key={position} data-position={position}>
                <Silhouette />
              </div>
            ))}
          </div>
          <Shelf />
        </div>
      )}
      <h2>{title}</h2>
      <p>{message}</p>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}

interface ErrorStateProps {
  isOffline?: boolean;
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ isOffline, onRetry, ...text }: ErrorStateProps) {
  return (
    <EmptyState icon={isOffline ? cloudOfflineOutline : alertCircleOutline} {...text}>
      <Button size="large" icon={refresh} onClick={() => onRetry()}>
        Try again
      </Button>
    </EmptyState>
  );
}

interface LoadFailureStateProps {
  status: 'offline' | 'error';
  /** What could not be loaded, as in "your dolls". */
  subject: string;
  onRetry: () => void;
}

export function LoadFailureState({ status, subject, onRetry }: LoadFailureStateProps) {
  return status === 'offline' ? (
    <ErrorState
      isOffline
      title="You're offline"
      message={`Reconnect to see ${subject}.`}
      onRetry={onRetry}
    />
  ) : (
    <ErrorState
      title="Something went wrong"
      message={`We couldn't load ${subject}.`}
      onRetry={onRetry}
    />
  );
}
