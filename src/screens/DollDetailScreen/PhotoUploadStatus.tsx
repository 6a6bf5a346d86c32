import type { PersonalPhotos } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LocalPhotoPreview } from '../../components/photos/LocalPhotoPreview';
import { UploadProgress } from '../../components/photos/UploadProgress';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const PREVIEW_WIDTH = 54;

/** The progress or the failure of the personal photo that is being added. */
export function PhotoUploadStatus({
  photos: { upload, retryUpload, discardUpload },
}: {
  photos: PersonalPhotos;
}) {
  useAnnouncement(upload?.errorMessage ?? null);
  if (upload === null) return null;

  return (
    <View style={styles.row}>
      <LocalPhotoPreview uri={upload.previewUri} width={PREVIEW_WIDTH} />
      <View style={styles.status}>
        {upload.errorMessage === null ? (
          <UploadProgress progress={upload.progress} />
        ) : (
          <>
            <Text role="alert" variant="label" color="danger">
              {upload.errorMessage}
            </Text>
            <View style={styles.buttons}>
              {upload.canRetry && (
                <Button label="Retry" icon="refresh-outline" size="small" onPress={retryUpload} />
              )}
              <Button
                label="Discard photo"
                size="small"
                variant="secondary"
                onPress={discardUpload}
              />
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
