import styles from './StatRow.module.css';

export interface Stat {
  label: string;
  value: string;
  tone?: 'success' | 'danger' | 'neutral';
}

/** Figures side by side, each above its label. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <dl className={styles.row}>
      {stats.map(({ label, value, tone }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd data-tone={tone}>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
