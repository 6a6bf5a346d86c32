import { getNoMatchWording, type ItemQuery, type ItemStatus } from '@vitrine/domain';
import { useBrowseActions } from '../../store/browseStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function NoMatchState({ status, query }: { status: ItemStatus; query: ItemQuery }) {
  const { clearSearchAndFilters } = useBrowseActions();
  const { title, message, clearLabel } = getNoMatchWording(query);
  return (
    <EmptyState icon="search-outline" title={title} message={message}>
      <Button
        label={clearLabel}
        variant="secondary"
        onPress={() => clearSearchAndFilters(status)}
      />
    </EmptyState>
  );
}
