import { useNotice, type Notice } from '@vitrine/client';
import { getBoxShadow, radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsSheetOpen } from '../store/sheetStore';
import { useToastHeight } from '../store/toastStore';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextLink } from './TextLink';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar, the selection bar and an `ActionBar`. */
const BOTTOM_BAR_CLEARANCE = sizes.button + spacing.xxxl;

/** Shows the session's notice above every screen. An error stays until it is dismissed. */
export function NoticeToast() {
  const { notice, dismissNotice } = useNotice();
  useAnnouncement(notice?.message ?? null);
  useEffect(() => {
    if (notice === null || notice.tone === 'error') return;
    const durationMs = notice.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(dismissNotice, durationMs);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  return notice && <Toast notice={notice} onDismiss={dismissNotice} />;
}

function Toast({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const { message, tone, action } = notice;
  const styles = useStyles(createStyles);
  const isStacked = useHasLargeText() && action !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, spacing.md);
  // At the bottom, the toast would cover a sheet's buttons.
  const isAtTop = useIsSheetOpen();
  const position = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: bottomInset + BOTTOM_BAR_CLEARANCE };
  useEffect(() => () => useToastHeight.setState(0), []);

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: bottomInset - spacing.md }}
      style={[styles.container, position]}
    >
      <Animated.View
        role={tone === 'error' ? 'alert' : 'status'}
        entering={FadeInDown.duration(180)}
        exiting={FadeOut.duration(120)}
        style={[styles.toast, isStacked && styles.stackedToast]}
        onLayout={(event) => useToastHeight.setState(event.nativeEvent.layout.height)}
      >
        {tone === 'error' && !isStacked && <Icon name="alert-circle-outline" color="background" />}
        <Text
          variant="footnote"
          color="background"
          style={[styles.message, isStacked && styles.stackedMessage]}
        >
          {message}
        </Text>
        {action && (
          <TextLink
            label={action.label}
            color="background"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color="background"
          onPress={onDismiss}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      width: '100%',
      maxWidth: sizes.sheetMaxWidth,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.xs,
      paddingLeft: spacing.lg,
      borderRadius: radii.button,
      backgroundColor: colors.text,
      boxShadow: getBoxShadow('large'),
    },
    message: { flex: 1, paddingVertical: spacing.xs },
    stackedToast: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
    stackedMessage: { minWidth: '100%', paddingRight: spacing.md },
  });
