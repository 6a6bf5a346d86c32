import styles from './Skeleton.module.css';

interface SkeletonProps {
  /** Announced to screen readers, as in "Loading your dolls". */
  label: string;
  shape: 'tile' | 'row' | 'card';
  count: number;
}

export function Skeleton({ label, shape, count }: SkeletonProps) {
  return (
    <div role="status" aria-label={label} className={styles.skeleton} data-shape={shape}>
      {Array.from({ length: count }, (_value, index) => (
        <div key={index} />
      ))}
    </div>
  );
}
