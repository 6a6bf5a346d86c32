import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemUi } from './types';

/** Call it before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  SplashScreen.setOptions({ fade: true });
  return {
    applyTheme({ isDark, colors }) {
      Appearance.setColorScheme(isDark ? 'dark' : 'light');
      void setBackgroundColorAsync(colors.background);
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
