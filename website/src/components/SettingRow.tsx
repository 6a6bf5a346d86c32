import type { ReactNode } from 'react';
import { Icon } from './Icon';
import styles from './SettingRow.module.css';

interface SettingRowProps {
  icon?: string;
  title: string;
  description: string;
  /** The control. */
  children: ReactNode;
}

export function SettingRow({ icon, title, description, children }: SettingRowProps) {
  return (
    <div className={styles.row}>
      {icon && (
        <div className={styles.icon}>
          <Icon icon={icon} />
        </div>
      )}
      <div className={styles.text}>
        <strong>{title}</strong>
        <p>{description}</p>
      </div>
      {children}
    </div>
  );
}
