import type { ReactNode } from 'react';
import styles from './Page.module.css';

interface PageHeaderProps {
  title: string;
  /** Shown beside the title, such as a count. It is announced when it changes. */
  subtitle?: string;
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, actions }: PageHeaderProps) {
  return (
    <div className={styles.header}>
      <title>{`${title} · Vitrine`}</title>
      <div className={styles.heading}>
        <h1>{title}</h1>
        <p aria-live="polite">{subtitle}</p>
      </div>
      {actions}
    </div>
  );
}

interface PageProps extends PageHeaderProps {
  /** `narrow` suits forms and settings. */
  width?: 'narrow' | 'wide';
  children: ReactNode;
}

/** A scrolling page that stacks its children under a title. */
export function Page({ width = 'wide', children, ...headerProps }: PageProps) {
  return (
    <div className={styles.scroller}>
      <div className={styles.content} data-width={width}>
        <PageHeader {...headerProps} />
        {children}
      </div>
    </div>
  );
}
