import styles from './ProgressBar.module.css';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  return (
    <div
      role="progressbar"
      className={styles.track}
      aria-label={label}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <div style={{ width: `${fraction * 100}%` }} />
    </div>
  );
}
