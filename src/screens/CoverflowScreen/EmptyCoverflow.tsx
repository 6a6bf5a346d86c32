import { useCollectionStatus, useConnection, useItems } from '@vitrine/client';
import { LIST_WORDING, type ItemStatus } from '@vitrine/domain';
import { radii, spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/itemList/NoMatchState';
import { UnavailableListState } from '../../components/itemList/UnavailableListState';
import { Skeleton } from '../../components/Skeleton';
import { useRootNavigation } from '../../navigation/routes';
import { useBrowseQuery } from '../../store/browseStore';

/** Says why there are no dolls to show. Each state fits the height of a phone in landscape. */
export function EmptyCoverflow({ status }: { status: ItemStatus }) {
  const navigation = useRootNavigation();
  const collectionStatus = useCollectionStatus();
  const { canEditCatalog } = useConnection();
  const query = useBrowseQuery(status);
  const hasDolls = useItems(status).length > 0;

  if (collectionStatus === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading your dolls" style={styles.skeleton}>
        <Skeleton width={116} height={190} radius={radii.input} />
        <Skeleton width={180} height={240} radius={radii.input} />
        <Skeleton width={116} height={190} radius={radii.input} />
      </View>
    );
  }
  if (collectionStatus !== 'ready') {
    return <UnavailableListState collectionStatus={collectionStatus} />;
  }
  if (hasDolls) return <NoMatchState status={status} query={query} />;

  const { emptyTitle, emptyMessage } = LIST_WORDING[status];
  return (
    <EmptyState icon="images-outline" title={emptyTitle} message={emptyMessage}>
      <Button
        label="Add a doll"
        icon="add"
        disabled={!canEditCatalog}
        onPress={() => navigation.navigate('AddDoll', { status })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    overflow: 'hidden',
  },
});
