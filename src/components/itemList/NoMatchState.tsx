import { useConnection } from '@vitrine/client';
import { getNoMatchWording, type ItemQuery, type ItemStatus } from '@vitrine/domain';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useRootNavigation } from '../../navigation/routes';
import { useBrowseActions } from '../../store/browseStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** It usually appears while a search is being typed, so it stays above the keyboard. */
export function NoMatchState({ status, query }: { status: ItemStatus; query: ItemQuery }) {
  const { clearSearchAndFilters } = useBrowseActions();
  const { canEditCatalog } = useConnection();
  const navigation = useRootNavigation();
  const searchText = query.searchText.trim();
  const { title, message, clearLabel } = getNoMatchWording(query);
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      <EmptyState icon="search-outline" title={title} message={message}>
        {canEditCatalog && searchText !== '' && (
          <Button
            label="Search the catalog"
            onPress={() => navigation.navigate('AddDoll', { status, searchText })}
          />
        )}
        <Button
          label={clearLabel}
          variant="secondary"
          onPress={() => clearSearchAndFilters(status)}
        />
      </EmptyState>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
