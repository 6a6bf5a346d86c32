import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSheetOpen } from '../store/sheetStore';

/** Draws sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const isSheetOpen = useIsSheetOpen();
  return (
    <PortalProvider>
      {/* Without collapsable={false}, toggling aria-hidden would reparent the native children. */}
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
