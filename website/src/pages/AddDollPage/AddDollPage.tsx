import { useAddDoll, useCatalogSearch, useConnection } from '@vitrine/client';
import type { ItemStatus } from '@vitrine/domain';
import { addCircleOutline, searchOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { CatalogEditDialog } from '../../components/editing/CatalogEditDialog';
import { ConfirmationDialog } from '../../components/editing/ConfirmationDialog';
import { EmptyState, LoadFailureState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PagingButton } from '../../components/PagingButton';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { useUrlSearchText } from '../../hooks/useUrlSearchText';
import { createListUrl } from '../../navigation/urls';
import styles from './AddDollPage.module.css';
import { CatalogResultCard } from './CatalogResultCard';

/** `status` is the list that the user came from, where a newly created doll goes. */
export function AddDollPage({ status }: { status: ItemStatus }) {
  const navigate = useNavigate();
  const { canEditCatalog } = useConnection();
  const [searchText, setSearchText] = useUrlSearchText();
  const [isCreating, setIsCreating] = useState(false);

  const createButton = (
    <Button icon={addCircleOutline} disabled={!canEditCatalog} onClick={() => setIsCreating(true)}>
      Create new doll
    </Button>
  );

  return (
    <Page title="Add a doll" actions={createButton}>
      <SearchField
        label="Search the catalog"
        placeholder="Search by title, brand, year or stock number"
        value={searchText}
        onChange={setSearchText}
        autoFocus
      />
      <CatalogResults searchText={searchText} createButton={createButton} />
      {isCreating && (
        <CatalogEditDialog
          target={{ status, title: searchText.trim() }}
          onSaved={(doll) => navigate(createListUrl(status, { dollId: doll.id }))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Page>
  );
}

function CatalogResults({
  searchText,
  createButton,
}: {
  searchText: string;
  createButton: ReactNode;
}) {
  const search = useCatalogSearch(searchText);
  const addition = useAddDoll();

  if (search.status === 'loading') {
    return <Skeleton label="Searching the catalog" shape="card" count={9} />;
  }
  if (search.status !== 'ready') {
    return <LoadFailureState status={search.status} subject="the catalog" onRetry={search.retry} />;
  }
  if (search.dolls.length === 0) {
    return (
      <EmptyState
        icon={searchOutline}
        title="Not in the catalog yet"
        message="Try fewer words, or create this doll for every collector."
      >
        {createButton}
      </EmptyState>
    );
  }
  return (
    <>
      <p role="status" className={styles.summary}>
        {search.summary}
      </p>
      <ul className={styles.results} aria-label="Catalog dolls">
        {search.dolls.map((doll) => (
          <CatalogResultCard key={doll.id} doll={doll} addition={addition} />
        ))}
      </ul>
      <PagingButton pages={search} />
      {addition.duplicateOffer && <ConfirmationDialog confirmation={addition.duplicateOffer} />}
    </>
  );
}
