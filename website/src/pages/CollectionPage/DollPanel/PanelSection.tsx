import type { ReactNode } from 'react';
import styles from './DollPanel.module.css';

interface PanelSectionProps {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

export function PanelSection({ title, actions, children }: PanelSectionProps) {
  return (
    <div className={styles.section}>
      <div className={styles.sectionHeader}>
        <h3>{title}</h3>
        {actions}
      </div>
      {children}
    </div>
  );
}
