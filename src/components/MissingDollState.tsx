import { useCollectionStatus } from '@vitrine/client';
import { useRootNavigation } from '../navigation/routes';
import { ContentColumn } from './ContentColumn';
import { DollRowsSkeleton } from './DollRowsSkeleton';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** The whole screen of a route whose doll is in neither of the user's lists. */
export function MissingDollState({ title }: { title: string }) {
  const navigation = useRootNavigation();
  const isLoading = useCollectionStatus() === 'loading';
  return (
    <Screen>
      <ScreenHeader title={title} leading="back" onLeadingPress={navigation.goBack} />
      {isLoading ? (
        <ContentColumn>
          <DollRowsSkeleton rowCount={1} />
        </ContentColumn>
      ) : (
        <EmptyState
          icon="search-outline"
          title="Doll not found"
          message="This doll isn't in your collection or on your wishlist."
        />
      )}
    </Screen>
  );
}
