import { FREE_THEME_ID } from '@vitrine/domain';
import { themes } from '@vitrine/theme';
import { ErrorState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useDocumentTheme } from '../../theme/useDocumentTheme';

/** Replaces a page that threw or could not be downloaded. The navigation stays usable. */
export function CrashPage() {
  return (
    <Page title="Page not shown">
      <ErrorState
        title="Something went wrong"
        message="Check your connection and try again. Your collection is safe in your account."
        onRetry={() => location.reload()}
      />
    </Page>
  );
}

/** Replaces the root layout, as when the browser's storage fails. */
export function RootCrashPage() {
  useDocumentTheme(themes[FREE_THEME_ID]);
  return (
    <main>
      <CrashPage />
    </main>
  );
}
