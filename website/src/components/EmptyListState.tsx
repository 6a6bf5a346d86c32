import { LIST_WORDING, type ItemStatus } from '@vitrine/domain';
import { add, documentTextOutline } from 'ionicons/icons';
import { createAddDollUrl } from '../navigation/urls';
import { ButtonLink } from './Button';
import { EmptyState } from './EmptyState';

export function EmptyListState({ status }: { status: ItemStatus }) {
  const { emptyTitle, emptyMessage } = LIST_WORDING[status];
  return (
    <EmptyState title={emptyTitle} message={emptyMessage}>
      <ButtonLink size="large" icon={add} to={createAddDollUrl(status)}>
        Add a doll
      </ButtonLink>
      <ButtonLink variant="text" size="large" icon={documentTextOutline} to="/import">
        Import a spreadsheet
      </ButtonLink>
    </EmptyState>
  );
}
