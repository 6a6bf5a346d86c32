import { usePagedList } from '@vitrine/client';
import { formatRejectedRow, IMPORT_WORDING, type RejectedRow } from '@vitrine/domain';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

const PREVIEW_ROW_COUNT = 3;

function RejectedRowList({ rows }: { rows: readonly RejectedRow[] }) {
  const { visibleValues, hasMore, showMore } = usePagedList(rows);
  return (
    <>
      <Card padding="rows" isInset>
        {visibleValues.map(({ rowNumber, reason }) => (
          <ListRow key={rowNumber} title={`Row ${rowNumber}`} subtitle={reason} />
        ))}
      </Card>
      {hasMore && <Button label="Show more" variant="secondary" onPress={showMore} />}
    </>
  );
}

interface RejectedRowsBannerProps {
  title: string;
  rows: readonly RejectedRow[];
}

export function RejectedRowsBanner({ title, rows }: RejectedRowsBannerProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  if (rows.length === 0) return null;

  const seeAllAction = { label: 'See all', onPress: () => setIsListOpen(true) };
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={title}
        action={rows.length > PREVIEW_ROW_COUNT ? seeAllAction : undefined}
      >
        {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <Text key={row.rowNumber} variant="footnote">
            {formatRejectedRow(row)}
          </Text>
        ))}
      </Banner>
      <Sheet
        isOpen={isListOpen}
        title="Skipped rows"
        subtitle={IMPORT_WORDING.rejectedRowsAdvice}
        onClose={() => setIsListOpen(false)}
      >
        <RejectedRowList rows={rows} />
      </Sheet>
    </>
  );
}
