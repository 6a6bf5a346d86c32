import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBarProvider } from '../context/ActionBarContext';
import { useTheme } from '../context/ThemeContext';

/** The page background, inside the top and side safe areas. Bottom bars apply their own inset. */
export function Screen({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      <ActionBarProvider>{children}</ActionBarProvider>
    </View>
  );
}
