import { ButtonLink } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { createListUrl } from '../../navigation/urls';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState title="Nothing on this shelf" message="This address doesn't lead to a page.">
        <ButtonLink size="large" to={createListUrl('owned')}>
          Go to your collection
        </ButtonLink>
      </EmptyState>
    </Page>
  );
}
