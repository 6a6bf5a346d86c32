import { useCollectionStatus } from '@vitrine/client';
import type { Item } from '@vitrine/domain';
import { spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useStyles } from '../../context/ThemeContext';
import { useOrientationChange } from '../../hooks/useOrientationChange';
import type { RootScreenProps } from '../../navigation/routes';
import { useBrowsedItems, useBrowseQuery } from '../../store/browseStore';
import { Coverflow } from './Coverflow';
import { EmptyCoverflow } from './EmptyCoverflow';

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
          <EmptyCoverflow status={status} />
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

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    closeButton: { position: 'absolute' },
  });
