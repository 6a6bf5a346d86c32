import { usePagedList } from '@vitrine/client';
import { formatRejectedRow, IMPORT_WORDING, type RejectedRow } from '@vitrine/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import styles from './ReviewStep.module.css';

interface RejectedRowsBannerProps {
  title: string;
  rows: readonly RejectedRow[];
}

export function RejectedRowsBanner({ title, rows }: RejectedRowsBannerProps) {
  const { visibleValues, hasMore, showMore } = usePagedList(rows);
  if (rows.length === 0) return null;
  return (
    <Banner tone="danger" title={title}>
      <p>{IMPORT_WORDING.rejectedRowsAdvice}</p>
      <ul className={styles.rejectedRows} aria-label="Skipped rows">
        {visibleValues.map((row) => (
          <li key={row.rowNumber}>{formatRejectedRow(row)}</li>
        ))}
      </ul>
      {hasMore && (
        <Button variant="text" onClick={showMore}>
          Show more rows
        </Button>
      )}
    </Banner>
  );
}
