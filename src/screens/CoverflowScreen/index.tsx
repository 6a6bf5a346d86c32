import { useCollectionStatus, useItems } from '@vitrine/client';
import type { Item, ItemStatus } from '@vitrine/domain';
import { radii, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { EmptyListState } from '../../components/itemList/EmptyListState';
import { NoMatchState } from '../../components/itemList/NoMatchState';
import { UnavailableListState } from '../../components/itemList/UnavailableListState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useStyles } from '../../context/ThemeContext';
import { useOrientationChange } from '../../hooks/useOrientationChange';
import type { RootScreenProps } from '../../navigation/routes';
import { useBrowsedItems, useBrowseQuery } from '../../store/browseStore';
import { Coverflow } from './Coverflow';

export function CoverflowScreen({ navigation, route }: RootScreenProps<'Coverflow'>) {
  const { status } = route.params;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const collectionStatus = useCollectionStatus();
  const { sort } = useBrowseQuery(status);
  const items = useBrowsedItems(status);

  useOrientationChange((orientation) => {
    if (orientation === 'portrait' && navigation.isFocused()) navigation.goBack();
  });

  function openItem({ dollId }: Item) {
    navigation.navigate('DollDetail', { dollId });
  }

  return (
    <View style={styles.screen}>
      {collectionStatus === 'ready' && items.length > 0 ? (
        <Coverflow items={items} sort={sort} onOpenItem={openItem} />
      ) : (
        <Screen>
          <CoverflowWithoutDolls status={status} />
        </Screen>
      )}
      <IconButton
        icon="close"
        label="Close Coverflow"
        style={[
          styles.closeButton,
          { top: insets.top + spacing.md, left: Math.max(insets.left, spacing.xl) },
        ]}
        onPress={navigation.goBack}
      />
    </View>
  );
}

function CoverflowWithoutDolls({ status }: { status: ItemStatus }) {
  const styles = useStyles(createStyles);
  const collectionStatus = useCollectionStatus();
  const query = useBrowseQuery(status);
  const isListEmpty = useItems(status).length === 0;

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
  if (isListEmpty) return <EmptyListState status={status} />;
  return <NoMatchState status={status} query={query} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    closeButton: { position: 'absolute' },
    skeleton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
    },
  });
