import styles from './StatRow.module.css';

export interface Stat {
  label: string;
  value: string;
  tone?: 'success' | 'danger' | 'neutral';
}

/** Three longer figures do not fit the narrowest row at the regular size. */
const MAX_REGULAR_VALUE_LENGTH = 9;

/** Figures side by side, each above its label. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const isCompact = stats.some(({ value }) => value.length > MAX_REGULAR_VALUE_LENGTH);
  return (
    <dl className={styles.row} data-is-compact={isCompact}>
      {stats.map(({ label, value, tone }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd data-tone={tone}>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
