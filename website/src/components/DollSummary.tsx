import { formatBrandAndYear, type CatalogFields } from '@vitrine/domain';
import type { ReactNode } from 'react';
import { DollPhoto } from './DollPhoto';
import styles from './DollSummary.module.css';

interface DollSummaryProps {
  doll: Pick<CatalogFields, 'title' | 'brand' | 'year'>;
  imageKey: string | null;
  /** Shown at the end of the row. */
  trailing?: ReactNode;
  /** Further lines under the brand and year. */
  children?: ReactNode;
}

/** A thumbnail beside a doll's title, brand and year. */
export function DollSummary({ doll, imageKey, trailing, children }: DollSummaryProps) {
  return (
    <div className={styles.summary}>
      <div className={styles.thumbnail}>
        <DollPhoto doll={doll} imageKey={imageKey} />
      </div>
      <div className={styles.text}>
        <strong>{doll.title}</strong>
        <span>{formatBrandAndYear(doll)}</span>
        {children}
      </div>
      {trailing}
    </div>
  );
}
