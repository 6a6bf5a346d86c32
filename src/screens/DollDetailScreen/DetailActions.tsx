import { useMutation } from '@tanstack/react-query';
import { useConnection, useItemActions } from '@vitrine/client';
import { formatEditCount, LIST_NAMES, type Item } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../navigation/routes';

interface DetailActionsProps {
  item: Item;
  isRemoving: boolean;
  onRemove: () => void;
}

export function DetailActions({ item, isRemoving, onRemove }: DetailActionsProps) {
  const navigation = useRootNavigation();
  const { canEditItems, canEditCatalog } = useConnection();
  const { moveItems } = useItemActions();
  const { dollId } = item;
  const otherStatus = item.status === 'owned' ? 'wishlist' : 'owned';
  const move = useMutation({ mutationFn: () => moveItems([item], otherStatus) });

  return (
    <>
      <Card padding="rows">
        <ListRow
          title="Edit catalog details"
          subtitle="Correct this doll for everyone"
          icon="book-outline"
          disabled={!canEditCatalog}
          onPress={() => navigation.navigate('CatalogEdit', { dollId })}
        />
        <ListRow
          title="History"
          subtitle={formatEditCount(item.catalogDoll.version)}
          icon="time-outline"
          onPress={() => navigation.navigate('History', { dollId })}
        />
      </Card>
      <View style={styles.buttons}>
        <Button
          label={`Move to ${LIST_NAMES[otherStatus]}`}
          icon={otherStatus === 'wishlist' ? 'heart-outline' : 'checkmark-circle-outline'}
          variant="secondary"
          isLoading={move.isPending}
          disabled={!canEditItems || isRemoving}
          style={styles.button}
          onPress={move.mutate}
        />
        <Button
          label="Remove"
          icon="trash-outline"
          variant="danger"
          isLoading={isRemoving}
          disabled={!canEditItems || move.isPending}
          style={styles.button}
          onPress={onRemove}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + spacing.xxs },
  button: { flexGrow: 1 },
});
