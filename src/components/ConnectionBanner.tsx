import { useConnection, useItemConflicts, usePendingEditCount } from '@vitrine/client';
import { formatCount } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasLasted } from '../hooks/useHasLasted';
import { useRootNavigation } from '../navigation/routes';
import { Banner } from './Banner';

const OFFLINE_TITLE = "You're offline";
/** On a good connection the queue empties sooner, and a banner would only shift the layout. */
const SLOW_SYNC_MS = 2000;

/** Reports the connection, the pending edits and the conflicts; renders nothing without any. */
export function ConnectionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useRootNavigation();
  const { isOffline, isRefused, canEditItems, retry } = useConnection();
  const conflictCount = useItemConflicts().length;
  const pendingCount = usePendingEditCount();
  const isSyncSlow = useHasLasted(pendingCount > 0 && !isOffline && !isRefused, SLOW_SYNC_MS);
  useAnnouncement(isOffline && navigation.isFocused() ? OFFLINE_TITLE : null);
  if (!isOffline && !isRefused && !isSyncSlow && conflictCount === 0) return null;

  function describeEditing(): string {
    if (pendingCount > 0) return `${formatCount(pendingCount, 'change')} waiting to sync.`;
    return canEditItems ? 'Changes sync when you reconnect.' : 'View only until you reconnect.';
  }

  return (
    <View style={[styles.banners, style]}>
      {(isOffline || isRefused) && (
        <Banner
          tone="inverse"
          icon="cloud-offline-outline"
          title={isOffline ? OFFLINE_TITLE : "Your dolls can't sync"}
          message={describeEditing()}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {isSyncSlow && <Banner icon="cloud-upload-outline" message={describeEditing()} />}
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          title={`${formatCount(conflictCount, 'doll')} changed elsewhere`}
          message="Choose which details to keep."
          action={{ label: 'Review', onPress: () => navigation.navigate('ItemConflicts') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
