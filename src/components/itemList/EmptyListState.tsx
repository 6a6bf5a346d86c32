import { useConnection } from '@vitrine/client';
import { LIST_WORDING, type ItemStatus } from '@vitrine/domain';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { EmptyShelfArtwork } from './EmptyShelfArtwork';

export function EmptyListState({ status }: { status: ItemStatus }) {
  const navigation = useRootNavigation();
  const { canEditCatalog } = useConnection();
  const { emptyTitle, emptyMessage } = LIST_WORDING[status];
  return (
    <EmptyState
      title={emptyTitle}
      message={emptyMessage}
      illustration={<EmptyShelfArtwork hasHeart={status === 'wishlist'} />}
    >
      <Button
        label="Add a doll"
        icon="add"
        disabled={!canEditCatalog}
        onPress={() => navigation.navigate('AddDoll', { status })}
      />
      {status === 'owned' && (
        <Button
          label="Import a spreadsheet"
          icon="document-text-outline"
          variant="text"
          disabled={!canEditCatalog}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}
