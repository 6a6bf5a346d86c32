import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useBackHandler } from '../hooks/useBackHandler';
import { useSheetStackEntry } from '../store/sheetStore';
import { SheetContent, type SheetContentProps } from './SheetContent';

const TRANSITION_MS = 220;
/** Longer than a scroll view's touch slop, so that scrolling takes priority over dragging. */
const DRAG_START_OFFSETS: [number, number] = [-24, 24];

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
}

/**
 * A bottom sheet that exists only while `isOpen`. Its children render in `SheetProvider`, one commit
 * after the caller, so the state of a text input belongs in a component inside the sheet.
 */
export function Sheet({ isOpen, ...contentProps }: SheetProps) {
  if (!isOpen) return null;
  return (
    <Portal>
      <SheetOverlay {...contentProps} />
    </Portal>
  );
}

function SheetOverlay(props: SheetContentProps) {
  const { onClose, isDismissible = true } = props;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(window.height - insets.top);
  const { isCovered } = useSheetStackEntry();

  function requestClose() {
    if (isDismissible) onClose();
  }
  useBackHandler(requestClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={styles.scrim}
      />
      <Animated.View
        aria-hidden={isCovered}
        exiting={SlideOutDown.duration(TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={requestClose}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={requestClose}
          />
          <View
            style={[styles.column, { marginTop: insets.top + spacing.md }]}
            onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
          >
            <BottomSheet
              // The default makes the whole sheet one element for screen readers.
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              activeOffsetY={DRAG_START_OFFSETS}
              backgroundComponent={null}
              enableOverDrag={false}
              enablePanDownToClose={isDismissible}
              handleComponent={null}
              style={styles.sheet}
              onClose={onClose}
            >
              <BottomSheetView style={{ maxHeight: availableHeight }}>
                <SheetContent {...props} />
              </BottomSheetView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    overlay: { flex: 1, alignItems: 'center' },
    column: { flex: 1, width: '100%', maxWidth: sizes.sheetMaxWidth, pointerEvents: 'box-none' },
    sheet: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
  });
