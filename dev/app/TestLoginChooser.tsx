import { FREE_THEME_ID } from '@vitrine/domain';
import { create } from 'zustand';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { ListRow } from '../../src/components/ListRow';
import { Text } from '../../src/components/Text';
import { ThemeProvider } from '../../src/context/ThemeContext';
import type { IdTokenSource } from '../../src/services/types';
import { createTestIdToken, TEST_LOGINS } from '../testLogins';

const useChooserStore = create<{ resolve: ((idToken: string | null) => void) | null }>(() => ({
  resolve: null,
}));

/** Stands in for Google's account chooser. It needs a mounted `TestLoginChooser`. */
export const testIdTokenSource: IdTokenSource = {
  requestIdToken: () => new Promise((resolve) => useChooserStore.setState({ resolve })),
};

export function TestLoginChooser() {
  const resolve = useChooserStore((state) => state.resolve);
  if (resolve === null) return null;

  function closeChooser(idToken: string | null) {
    useChooserStore.setState({ resolve: null });
    resolve?.(idToken);
  }

  return (
    <ThemeProvider themeId={FREE_THEME_ID}>
      <Dialog onDismiss={() => closeChooser(null)}>
        <Text variant="sheetTitle">Choose a test login</Text>
        {TEST_LOGINS.map(({ login, description }) => (
          <ListRow
            key={login.subject}
            icon="person-outline"
            title={login.displayName}
            subtitle={description}
            onPress={() => closeChooser(createTestIdToken(login))}
          />
        ))}
        <Button label="Cancel" variant="text" onPress={() => closeChooser(null)} />
      </Dialog>
    </ThemeProvider>
  );
}
