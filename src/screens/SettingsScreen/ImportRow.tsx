import { useConnection } from '@vitrine/client';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../navigation/routes';

export function ImportRow() {
  const navigation = useRootNavigation();
  const { canEditCatalog } = useConnection();
  return (
    <ListRow
      icon="document-text-outline"
      title="Import a spreadsheet"
      disabled={!canEditCatalog}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
