import { useAddDoll, useCatalogSearch, useConnection } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ContentColumn } from '../../components/ContentColumn';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useActionBarOverlap } from '../../context/ActionBarContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { RootScreenProps } from '../../navigation/routes';
import { CatalogResults } from './CatalogResults';

/** Ends above the keyboard and the `ActionBar` that follows it. */
function ResultsArea({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useActionBarOverlap()}
      style={styles.results}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function AddDollScreen({ navigation, route }: RootScreenProps<'AddDoll'>) {
  const [searchText, setSearchText] = useState(route.params.searchText ?? '');
  const search = useCatalogSearch(searchText);
  const { addDoll, pendingAddition, duplicateOffer } = useAddDoll();
  const hasLargeText = useHasLargeText();
  const { canEditCatalog } = useConnection();

  function openNewDollForm() {
    // Text that found dolls is as likely a brand or a year as a title.
    const title = search.dolls.length === 0 ? searchText.trim() : '';
    navigation.navigate('CatalogEdit', { status: route.params.status, title });
  }

  return (
    <Screen>
      <ScreenHeader title="Add a doll" leading="close" onLeadingPress={navigation.goBack} />
      <ContentColumn style={styles.search}>
        <SearchField
          autoFocus
          placeholder="Title, brand, year or stock number"
          value={searchText}
          onChangeText={setSearchText}
        />
      </ContentColumn>
      <ResultsArea>
        <CatalogResults
          search={search}
          hasSearchText={searchText.trim() !== ''}
          preferredStatus={route.params.status}
          pendingAddition={pendingAddition}
          onAdd={addDoll}
        />
      </ResultsArea>
      <ActionBar>
        {!hasLargeText && (
          <Text variant="footnote" color="textSecondary" style={styles.prompt}>
            Can’t find your doll?
          </Text>
        )}
        <Button
          label="Create new doll"
          icon="add-circle-outline"
          variant="secondary"
          disabled={!canEditCatalog}
          style={!hasLargeText && styles.createButton}
          onPress={openNewDollForm}
        />
      </ActionBar>
      <ConfirmationSheet confirmation={duplicateOffer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  results: { flex: 1 },
  prompt: { flex: 1 },
  createButton: { flex: 2 },
});
