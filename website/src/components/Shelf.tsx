import styles from './Shelf.module.css';

/** A wooden board. Positioned content directly above it stands on its top face. */
export function Shelf() {
  return <div className={styles.shelf} />;
}
