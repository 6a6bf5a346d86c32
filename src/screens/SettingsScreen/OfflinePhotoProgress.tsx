import { useConnection, useOfflinePhotoStatus } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { filesize } from 'filesize';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';

export function OfflinePhotoProgress() {
  const { phase, fileCount, downloadedFileCount, byteCount, retry } = useOfflinePhotoStatus();
  const { isOffline } = useConnection();
  if (phase === 'off') return null;

  const spaceUsed = `${filesize(byteCount, { round: 1 })} used`;
  if (phase === 'complete') {
    return (
      <View style={[styles.section, styles.line]}>
        <Icon name="checkmark-circle" size={16} color="success" />
        <Text variant="footnote" color="success" style={styles.text}>
          Everything is on this device{byteCount > 0 && ` · ${spaceUsed}`}
        </Text>
      </View>
    );
  }

  const progress = downloadedFileCount / fileCount;
  const activity = phase === 'downloading' ? 'Downloading photos' : 'Photos paused';
  return (
    <View style={styles.section}>
      <ProgressBar progress={progress} label="Photos downloaded" />
      <View style={styles.line}>
        <Text variant="footnote" color="textSecondary" style={styles.text}>
          {activity} · {Math.floor(progress * 100)}% · {spaceUsed}
        </Text>
        {phase === 'waiting' && !isOffline && <TextLink label="Resume" onPress={retry} />}
      </View>
      {phase === 'diskFull' && (
        <Banner
          tone="warning"
          title="This device is full"
          message="Free up some space to download the rest of your photos."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
