import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { NoticeToast } from '../components/NoticeToast';
import { SheetProvider } from '../components/SheetProvider';
import { StoreSheet } from '../components/StoreSheet';
import { PurchasesProvider } from '../context/PurchasesContext';
import { useTheme } from '../context/ThemeContext';
import { createNavigationTheme } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

/** Everything that needs a session. Its state ends when it unmounts at sign-out. */
export function SignedInApp() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <PurchasesProvider>
        <SheetProvider>
          <RootNavigator />
          <StoreSheet />
        </SheetProvider>
        <NoticeToast />
      </PurchasesProvider>
    </NavigationContainer>
  );
}
