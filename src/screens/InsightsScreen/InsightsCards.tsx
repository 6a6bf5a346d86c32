import { useItems, useStatistics } from '@vitrine/client';
import { listCountFigures, type Filter } from '@vitrine/domain';
import { StatRow } from '../../components/StatRow';
import { useRootNavigation } from '../../navigation/routes';
import { useBrowseActions } from '../../store/browseStore';
import { ColumnChart } from './ColumnChart';
import { MostValuableCard } from './MostValuableCard';
import { RowChart } from './RowChart';
import { StackedChart } from './StackedChart';
import { ValueCard } from './ValueCard';

export function InsightsCards() {
  const navigation = useRootNavigation();
  const { applyOnlyFilter } = useBrowseActions();
  const statistics = useStatistics();
  const wishlistCount = useItems('wishlist').length;
  const { totals, charts, mostValuableItems } = statistics;

  const stats = listCountFigures({ ...totals, brandCount: statistics.brandCount, wishlistCount });

  function openFilteredCollection(filter: Filter) {
    applyOnlyFilter('owned', filter);
    navigation.navigate('Tabs', { screen: 'Collection' });
  }

  return (
    <>
      <ValueCard statistics={statistics} onSelectFilter={openFilteredCollection} />
      <StatRow stats={stats} />
      <RowChart chart={charts.brand} onSelectFilter={openFilteredCollection} />
      <ColumnChart chart={charts.decade} onSelectFilter={openFilteredCollection} />
      <StackedChart chart={charts.condition} onSelectFilter={openFilteredCollection} />
      {mostValuableItems.length > 0 && (
        <MostValuableCard
          items={mostValuableItems}
          onOpenItem={({ dollId }) => navigation.navigate('DollDetail', { dollId })}
        />
      )}
      <RowChart chart={charts.location} onSelectFilter={openFilteredCollection} />
      <RowChart chart={charts.spending} onSelectFilter={openFilteredCollection} />
    </>
  );
}
