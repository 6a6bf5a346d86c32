import { defineCustomElement } from 'ionicons/components/ion-icon.js';
import styles from './Icon.module.css';

defineCustomElement();

/** A decorative icon in the current text colour. `icon` is an export of `ionicons/icons`. */
export function Icon({ icon }: { icon: string }) {
  return (
    <span className={styles.icon} aria-hidden>
      <ion-icon icon={icon} />
    </span>
  );
}
