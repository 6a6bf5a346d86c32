import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import styles from './ImportPage.module.css';

interface IconRowProps {
  icon: string;
  title: string;
  subtitle: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function IconRow({ icon, title, subtitle, children }: IconRowProps) {
  return (
    <div className={styles.iconRow}>
      <span>
        <Icon icon={icon} />
      </span>
      <div>
        <strong>{title}</strong>
        <p className={styles.footnote}>{subtitle}</p>
      </div>
      {children}
    </div>
  );
}
