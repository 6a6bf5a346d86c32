import { createRoot } from 'react-dom/client';
import { Button } from '../../website/src/components/Button';
import { Dialog } from '../../website/src/components/Dialog';
import { SettingRow } from '../../website/src/components/SettingRow';
import { TEST_LOGINS, type TestLogin } from '../testLogins';

/** Stands in for Google's account chooser. Resolves to null when it is closed. */
export function chooseTestLogin(): Promise<TestLogin | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise<TestLogin | null>((resolve) =>
    root.render(
      <Dialog title="Choose a test login" onClose={() => resolve(null)}>
        {TEST_LOGINS.map(({ login, description }) => (
          <SettingRow key={login.subject} title={login.displayName} description={description}>
            <Button aria-label={`Sign in as ${login.displayName}`} onClick={() => resolve(login)}>
              Sign in
            </Button>
          </SettingRow>
        ))}
      </Dialog>,
    ),
  ).finally(() => {
    root.unmount();
    container.remove();
  });
}
