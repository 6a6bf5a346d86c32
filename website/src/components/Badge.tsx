import type { ReactNode } from 'react';
import styles from './Badge.module.css';
import { Icon } from './Icon';

interface BadgeProps {
  tone?: 'neutral' | 'success' | 'accent' | 'warning' | 'danger';
  icon?: string;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon, children }: BadgeProps) {
  return (
    <span className={styles.badge} data-tone={tone}>
      {icon && <Icon icon={icon} />}
      {children}
    </span>
  );
}
