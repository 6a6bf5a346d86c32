import type { CatalogEditor } from '@vitrine/client';
import { spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DollThumbnail } from '../../components/DollThumbnail';
import { LocalPhotoPreview } from '../../components/photos/LocalPhotoPreview';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { UploadProgress } from '../../components/photos/UploadProgress';
import { Text } from '../../components/Text';

const PHOTO_WIDTH = 72;

export function CatalogPhotoField({ editor }: { editor: CatalogEditor }) {
  const { photo, form } = editor;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title = '', brand = '' } = form.formState.defaultValues ?? {};
  const hasPhoto = photo.previewUri !== null || photo.imageKey !== null;
  const buttonLabel = hasPhoto ? 'Replace photo' : 'Add a photo';

  function removePhoto() {
    setIsSheetOpen(false);
    photo.remove();
  }

  return (
    <>
      <View style={styles.row}>
        {photo.previewUri === null ? (
          <DollThumbnail imageKey={photo.imageKey} doll={{ title, brand }} width={PHOTO_WIDTH} />
        ) : (
          <LocalPhotoPreview uri={photo.previewUri} width={PHOTO_WIDTH} />
        )}
        <View style={styles.controls}>
          <Button
            label={buttonLabel}
            icon="images-outline"
            size="small"
            variant="secondary"
            disabled={editor.isSaving || !editor.canSave}
            onPress={() => setIsSheetOpen(true)}
          />
          {photo.uploadProgress === null ? (
            <Text variant="footnote" color="textSecondary">
              JPEG or PNG, up to 15 MB
            </Text>
          ) : (
            <UploadProgress progress={photo.uploadProgress} />
          )}
        </View>
      </View>
      {photo.errorMessage !== null && !photo.isRetryOffered && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={photo.errorMessage}
          action={
            photo.hasFailedUpload ? { label: 'Retry', onPress: photo.retryUpload } : undefined
          }
        />
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        title={buttonLabel}
        subtitle="Every collector will see this photo."
        onPick={photo.select}
        onError={photo.showError}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasPhoto && (
          <Button
            label={photo.previewUri === null ? 'Remove photo' : 'Remove the new photo'}
            icon="trash-outline"
            variant="danger"
            onPress={removePhoto}
          />
        )}
      </PhotoSourceSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  controls: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
