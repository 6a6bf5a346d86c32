import { useCollectionStatus, useConnection, useItems } from '@vitrine/client';
import { radii, spacing } from '@vitrine/theme';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ContentColumn } from '../../components/ContentColumn';
import { EmptyState } from '../../components/EmptyState';
import { UnavailableListState } from '../../components/itemList/UnavailableListState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { useRootNavigation } from '../../navigation/routes';
import { InsightsCards } from './InsightsCards';

export function InsightsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Insights" />
      <InsightsContent />
    </Screen>
  );
}

function InsightsContent() {
  const navigation = useRootNavigation();
  const collectionStatus = useCollectionStatus();
  const { canEditCatalog } = useConnection();
  const hasDolls = useItems('owned').length > 0;

  if (collectionStatus === 'loading') {
    return (
      <ContentColumn accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {[184, 68, 300].map((height) => (
          <Skeleton key={height} height={height} radius={radii.card} />
        ))}
      </ContentColumn>
    );
  }
  if (collectionStatus !== 'ready') {
    return <UnavailableListState collectionStatus={collectionStatus} />;
  }
  if (!hasDolls) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="No insights yet"
        message="Add dolls to your collection to see its value, brands and decades."
      >
        <Button
          label="Add a doll"
          icon="add"
          disabled={!canEditCatalog}
          onPress={() => navigation.navigate('AddDoll', { status: 'owned' })}
        />
      </EmptyState>
    );
  }
  return (
    <ScreenScrollView>
      <ConnectionBanner />
      <InsightsCards />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, paddingTop: spacing.xs, overflow: 'hidden' },
});
