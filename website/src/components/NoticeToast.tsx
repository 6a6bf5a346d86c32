import { useNotice, type Notice } from '@vitrine/client';
import { alertCircle, close } from 'ionicons/icons';
import { useEffect, useRef } from 'react';
import { Icon } from './Icon';
import styles from './NoticeToast.module.css';

const DISPLAY_DURATION_MS = 10_000;

/**
 * Shows the session's notice. A modal makes the rest of the page inert, so each modal renders a
 * copy of its own, and CSS leaves only the topmost copy visible.
 */
export function NoticeToast() {
  const { notice, dismissNotice } = useNotice();
  return (
    <div role="status" className={styles.region}>
      {notice && <Toast notice={notice} onDismiss={dismissNotice} />}
    </div>
  );
}

function Toast({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const { message, tone, action } = notice;
  const toastRef = useRef<HTMLDivElement>(null);

  // An error stays until it is dismissed; any other notice stays while the user is on it.
  useEffect(() => {
    if (notice.tone === 'error') return;
    const intervalId = setInterval(() => {
      if (!toastRef.current?.matches(':hover, :focus-within')) onDismiss();
    }, DISPLAY_DURATION_MS);
    return () => clearInterval(intervalId);
  }, [notice, onDismiss]);

  return (
    <div ref={toastRef} className={styles.toast}>
      {tone === 'error' && <Icon icon={alertCircle} />}
      <p>{message}</p>
      {action && (
        <button
          type="button"
          onClick={() => {
            onDismiss();
            action.onPress();
          }}
        >
          {action.label}
        </button>
      )}
      <button type="button" aria-label="Dismiss" onClick={onDismiss}>
        <Icon icon={close} />
      </button>
    </div>
  );
}
