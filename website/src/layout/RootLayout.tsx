import { useAuthState, useThemeId } from '@vitrine/client';
import { themes } from '@vitrine/theme';
import { Suspense } from 'react';
import { Outlet } from 'react-router';
import { NoticeToast } from '../components/NoticeToast';
import { SignInPage } from '../pages/SignInPage/SignInPage';
import { useDocumentTheme } from '../theme/useDocumentTheme';
import { ConnectionBanner } from './ConnectionBanner';
import styles from './RootLayout.module.css';
import { Sidebar } from './Sidebar';

/** A guest sees the sign-in page at every URL, and the URL's own page after signing in. */
export function RootLayout({ signIn }: { signIn: () => Promise<boolean> }) {
  const authState = useAuthState();
  useDocumentTheme(themes[useThemeId()]);

  if (authState.kind === 'loading') return null;
  if (authState.kind === 'signedOut') return <SignInPage signIn={signIn} />;
  return (
    <div key={authState.session.userId} className={styles.layout}>
      <a
        href="#content"
        className={styles.skipLink}
        onClick={(event) => {
          // Following the link would add a history entry.
          event.preventDefault();
          document.getElementById('content')?.focus();
        }}
      >
        Skip to content
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={styles.content}>
        {/* First in the tab order, so that Undo does not come after a list of 800 links. */}
        <NoticeToast />
        <ConnectionBanner />
        <Suspense>
          <Outlet />
        </Suspense>
      </main>
    </div>
  );
}
