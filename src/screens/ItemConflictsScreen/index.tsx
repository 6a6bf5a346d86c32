import { useItemConflicts } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useContentPadding } from '../../components/ContentColumn';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { QueuedConflictCard } from './QueuedConflictCard';

export function ItemConflictsScreen({ navigation }: RootScreenProps<'ItemConflicts'>) {
  const conflicts = useItemConflicts();
  const paddingHorizontal = useContentPadding();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;

  return (
    <Screen>
      <ScreenHeader title="Review changes" leading="back" onLeadingPress={navigation.goBack} />
      {conflicts.length === 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to review"
          message="No edit is waiting for your decision."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <FlatList
          data={conflicts}
          keyExtractor={(edit) => edit.dollId}
          contentContainerStyle={[styles.list, { paddingHorizontal, paddingBottom }]}
          ListHeaderComponent={
            <Banner
              icon="shield-checkmark-outline"
              title="Nothing is lost"
              message="Your edits stay on this device until you decide."
            />
          }
          renderItem={({ item: edit }) => <QueuedConflictCard edit={edit} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.xs },
});
