import { FlashList } from '@shopify/flash-list';
import { useConnection, type CatalogSearch, type DollAddition } from '@vitrine/client';
import type { CatalogDoll, ItemStatus } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ContentColumn, useContentPadding } from '../../components/ContentColumn';
import { DollRowsSkeleton } from '../../components/DollRowsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PagedListFooter } from '../../components/PagedListFooter';
import { Text } from '../../components/Text';
import { CatalogResultCard } from './CatalogResultCard';

const OFFLINE_MESSAGE = 'Searching the shared catalog and adding dolls need a connection.';

interface CatalogResultsProps {
  search: CatalogSearch;
  hasSearchText: boolean;
  preferredStatus: ItemStatus;
  pendingAddition: DollAddition | null;
  onAdd: (doll: CatalogDoll, status: ItemStatus) => void;
}

export function CatalogResults({
  search,
  hasSearchText,
  preferredStatus,
  pendingAddition,
  onAdd,
}: CatalogResultsProps) {
  const paddingHorizontal = useContentPadding();
  const { isOffline, canEditCatalog } = useConnection();

  if (search.status === 'loading') {
    return (
      <ContentColumn style={styles.skeleton}>
        <DollRowsSkeleton />
      </ContentColumn>
    );
  }
  if (search.status === 'offline') {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        title="You're offline"
        message={OFFLINE_MESSAGE}
        onRetry={search.retry}
      />
    );
  }
  if (search.status === 'error') {
    return <ErrorState title="The catalog didn't load" onRetry={search.retry} />;
  }
  if (search.dolls.length === 0) {
    return hasSearchText ? (
      <EmptyState
        icon="search-outline"
        title="No matches in the catalog"
        message="Try fewer words, or create the doll so that every collector can find it."
      />
    ) : (
      <EmptyState
        icon="book-outline"
        title="The catalog is empty"
        message="Create its first doll."
      />
    );
  }

  return (
    <FlashList
      // A new search starts at the top of its results.
      key={search.resultsKey}
      data={search.dolls}
      keyExtractor={(doll) => doll.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal, paddingBottom: spacing.md }}
      ListHeaderComponent={
        <View style={styles.header}>
          {isOffline && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              title="You're offline"
              message={OFFLINE_MESSAGE}
            />
          )}
          <Text aria-live="polite" variant="footnote" color="textSecondary">
            {search.summary}
          </Text>
        </View>
      }
      ListFooterComponent={<PagedListFooter list={search} />}
      renderItem={({ item: doll }) => (
        <CatalogResultCard
          doll={doll}
          preferredStatus={preferredStatus}
          pendingStatus={pendingAddition?.dollId === doll.id ? pendingAddition.status : null}
          canAdd={canEditCatalog}
          onAdd={onAdd}
        />
      )}
      onEndReached={search.hasLoadMoreFailed ? undefined : search.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingTop: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
