import { useCatalogHistory, useItem } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ContentColumn, useContentPadding } from '../../components/ContentColumn';
import { DollSummary } from '../../components/DollSummary';
import { ErrorState } from '../../components/ErrorState';
import { PagedListFooter } from '../../components/PagedListFooter';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { FieldChanges } from './FieldChanges';
import { HistoryEntryCard } from './HistoryEntryCard';
import { HistorySkeleton } from './HistorySkeleton';

const THUMBNAIL_WIDTH = 42;

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>) {
  const history = useCatalogHistory(route.params.dollId);
  const doll = useItem(route.params.dollId)?.catalogDoll;
  const paddingHorizontal = useContentPadding();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;

  function renderContent() {
    if (history.status === 'loading') {
      return (
        <ContentColumn style={styles.list}>
          <HistorySkeleton />
        </ContentColumn>
      );
    }
    if (history.status === 'offline') {
      return (
        <ErrorState
          icon="cloud-offline-outline"
          title="You're offline"
          message="The history is in the shared catalog and needs a connection."
          onRetry={history.retry}
        />
      );
    }
    if (history.status === 'error') {
      return <ErrorState title="The history didn't load" onRetry={history.retry} />;
    }
    return (
      <FlatList
        data={history.entries}
        keyExtractor={(entry) => String(entry.version)}
        contentContainerStyle={[styles.list, { paddingHorizontal, paddingBottom }]}
        ListHeaderComponent={
          doll && (
            <DollSummary doll={doll} imageKey={doll.imageKey} thumbnailWidth={THUMBNAIL_WIDTH} />
          )
        }
        ListFooterComponent={<PagedListFooter list={history} />}
        renderItem={({ item: entry, index }) => (
          <HistoryEntryCard
            entry={entry}
            isCurrent={index === 0}
            canRestore={history.canRestore(entry)}
            onRestore={() => history.requestRestore(entry)}
          />
        )}
        onEndReached={history.hasLoadMoreFailed ? undefined : history.loadMore}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="History" leading="back" onLeadingPress={navigation.goBack} />
      {renderContent()}
      <ConfirmationSheet confirmation={history.restoreConfirmation}>
        <Card isInset>
          <FieldChanges changes={history.restoreConfirmation?.changes ?? []} />
        </Card>
      </ConfirmationSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.xs },
});
