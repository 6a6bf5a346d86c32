import { useFormatters } from '@vitrine/client';
import { createDefaultSort, getCoverImageKey, type Item } from '@vitrine/domain';
import { Link } from 'react-router';
import { Card } from '../../components/Card';
import { DollSummary } from '../../components/DollSummary';
import { createListUrl } from '../../navigation/urls';
import styles from './InsightsPage.module.css';

export function MostValuableCard({ items }: { items: Item[] }) {
  const { formatMoney } = useFormatters();
  const sort = createDefaultSort('currentValueCents');
  return (
    <Card title="Most valuable">
      <ol className={styles.ranking}>
        {items.map((item) => (
          <li key={item.dollId}>
            <Link to={createListUrl('owned', { sort, dollId: item.dollId })}>
              <DollSummary
                doll={item.catalogDoll}
                imageKey={getCoverImageKey(item)}
                trailing={<b>{formatMoney(item.currentValueCents ?? 0)}</b>}
              />
            </Link>
          </li>
        ))}
      </ol>
    </Card>
  );
}
