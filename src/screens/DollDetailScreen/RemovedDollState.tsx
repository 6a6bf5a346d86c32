import { useAddDoll, useConnection } from '@vitrine/client';
import { getCatalogDoll, LIST_NAMES, type Item } from '@vitrine/domain';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/routes';

/** Shown when the doll is removed on another device while its details are open. */
export function RemovedDollState({ item }: { item: Item }) {
  const navigation = useRootNavigation();
  const { addDoll, pendingAddition } = useAddDoll();
  const { canEditItems } = useConnection();
  return (
    <Screen>
      <ScreenHeader title="" leading="back" onLeadingPress={navigation.goBack} />
      <EmptyState
        icon="trash-outline"
        title="This doll was removed"
        message={`“${item.catalogDoll.title}” is no longer in your ${LIST_NAMES[item.status]}. Adding it back restores your details.`}
      >
        <Button
          label="Add it back"
          isLoading={pendingAddition !== null}
          disabled={!canEditItems}
          onPress={() => addDoll(getCatalogDoll(item), item.status)}
        />
      </EmptyState>
    </Screen>
  );
}
