import { ClientProvider, useAuthState, useThemeId } from '@vitrine/client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, useServices } from './src/context/ServicesContext';
import { ThemeProvider, useTheme } from './src/context/ThemeContext';
import { FONT_SOURCES } from './src/fonts';
import { SignedInApp } from './src/navigation/SignedInApp';
import { CrashScreen } from './src/screens/CrashScreen';
import { SignInScreen } from './src/screens/SignInScreen';
import type { Services } from './src/services/types';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ClientProvider client={services.client}>
              <ThemedApp />
            </ClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  return (
    <ThemeProvider themeId={useThemeId()}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AuthGate />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** Keeps the splash screen up until the fonts and the user's theme are known, so neither flashes. */
function AuthGate() {
  const { systemUi } = useServices();
  const theme = useTheme();
  const authState = useAuthState();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = authState.kind !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    systemUi.applyTheme(theme);
    systemUi.hideSplashScreen();
  }, [isReady, systemUi, theme]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {authState.kind === 'signedIn' ? (
        <SignedInApp key={authState.session.userId} />
      ) : (
        <SignInScreen />
      )}
    </>
  );
}
