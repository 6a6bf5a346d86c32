import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function UploadProgress({ progress }: { progress: number }) {
  return (
    <View style={styles.column}>
      <Text variant="footnote" color="textSecondary">
        {progress < 1 ? `Uploading photo… ${Math.floor(progress * 100)}%` : 'Finishing the upload…'}
      </Text>
      <ProgressBar progress={progress} label="Uploading photo" />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', gap: spacing.xs },
});
