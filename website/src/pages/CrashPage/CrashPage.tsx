import { FREE_THEME_ID } from '@vitrine/domain';
import { themes } from '@vitrine/theme';
import { ErrorState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useDocumentTheme } from '../../theme/useDocumentTheme';

export function CrashPage() {
  useDocumentTheme(themes[FREE_THEME_ID]);
  return (
    <main>
      <Page title="Vitrine" width="narrow">
        <ErrorState
          title="Something went wrong"
          message="This page couldn't be shown. Your collection is safe in your account."
          onRetry={() => location.reload()}
        />
      </Page>
    </main>
  );
}
