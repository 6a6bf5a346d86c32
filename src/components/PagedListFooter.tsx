import type { PagedList } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { StyleSheet } from 'react-native';
import { Button } from './Button';

/** Ends a list that has more pages, with the progress of the next page or its retry. */
export function PagedListFooter({ list }: { list: PagedList }) {
  if (!list.hasMore) return null;
  return (
    <Button
      label={list.hasLoadMoreFailed ? "Couldn't load more. Try again" : 'Show more'}
      variant="text"
      isLoading={list.isLoadingMore}
      style={styles.button}
      onPress={list.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
