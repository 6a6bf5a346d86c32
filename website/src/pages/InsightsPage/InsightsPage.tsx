import { useCollectionStatus, useItems, useSession, useStatistics } from '@vitrine/client';
import { listCountFigures } from '@vitrine/domain';
import { Card } from '../../components/Card';
import { EmptyListState } from '../../components/EmptyListState';
import { LoadFailureState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { StatRow } from '../../components/StatRow';
import { ChartCard } from './ChartCard';
import { FilterLink } from './FilterLink';
import styles from './InsightsPage.module.css';
import { MostValuableCard } from './MostValuableCard';
import { ValueCard } from './ValueCard';

export function InsightsPage() {
  return (
    <Page title="Insights">
      <InsightsContent />
    </Page>
  );
}

function InsightsContent() {
  const { restartSync } = useSession();
  const status = useCollectionStatus();
  const statistics = useStatistics();
  const wishlistCount = useItems('wishlist').length;
  const { totals, charts, unvaluedDolls, mostValuableItems } = statistics;

  if (status === 'loading') return <Skeleton label="Loading insights" shape="card" count={6} />;
  if (status !== 'ready') {
    return <LoadFailureState status={status} subject="your insights" onRetry={restartSync} />;
  }
  if (totals.dollCount === 0) return <EmptyListState status="owned" />;

  const stats = listCountFigures({ ...totals, brandCount: statistics.brandCount, wishlistCount });
  return (
    <div className={styles.cards}>
      <div className={styles.overview}>
        <ValueCard totals={totals} items={mostValuableItems} />
        <Card>
          <StatRow stats={stats} />
          {unvaluedDolls && <FilterLink {...unvaluedDolls} />}
        </Card>
      </div>
      {mostValuableItems.length > 0 && <MostValuableCard items={mostValuableItems} />}
      <ChartCard chart={charts.brand} />
      <ChartCard chart={charts.decade} direction="columns" />
      <ChartCard chart={charts.condition} />
      <ChartCard chart={charts.location} />
      <ChartCard chart={charts.spending} />
    </div>
  );
}
