import styles from './Silhouette.module.css';

/** The outline of a doll in the current text colour, as wide as its parent. */
export function Silhouette() {
  return <span className={styles.silhouette} />;
}
