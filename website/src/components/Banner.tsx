import { alertCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import styles from './Banner.module.css';
import { Icon } from './Icon';

interface BannerProps {
  /** `danger` is announced to screen readers when it appears. */
  tone?: 'neutral' | 'success' | 'warning' | 'danger';
  icon?: string;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner(props: BannerProps) {
  const { tone = 'neutral', icon = alertCircleOutline, title, action, children } = props;
  return (
    <div className={styles.banner} data-tone={tone} role={tone === 'danger' ? 'alert' : undefined}>
      <Icon icon={icon} />
      <div className={styles.text}>
        {title && <strong>{title}</strong>}
        {children && <div>{children}</div>}
      </div>
      {action}
    </div>
  );
}
