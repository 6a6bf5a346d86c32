import { useMutation } from '@tanstack/react-query';
import { useConnection, usePersonalPhotos } from '@vitrine/client';
import { getCoverImageKey, type Item } from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';

export function PhotoActions({ item, imageKey }: { item: Item; imageKey: string }) {
  const { removePhoto, setCoverPhoto } = usePersonalPhotos(item);
  const { canEditItems } = useConnection();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const isPersonal = item.photoKeys.includes(imageKey);

  const coverChange = useMutation({ mutationFn: setCoverPhoto });
  const removal = useMutation({ mutationFn: removePhoto });
  const canEdit = canEditItems && !coverChange.isPending && !removal.isPending;

  function confirmRemoval() {
    setIsRemovalOpen(false);
    removal.mutate(imageKey);
  }

  return (
    <>
      <ActionBar>
        <View style={styles.row}>
          <View style={[styles.caption, hasLargeText && styles.fullWidthCaption]}>
            <Text variant="bodyStrong">{isPersonal ? 'My photo' : 'Catalog photo'}</Text>
            <Text variant="footnote" color="textSecondary">
              {isPersonal ? 'Only you see it' : 'Everyone sees it'}
            </Text>
          </View>
          {imageKey === getCoverImageKey(item) ? (
            <Badge label="Cover" tone="primary" icon="star" style={styles.coverBadge} />
          ) : (
            <Button
              label="Use as cover"
              icon="star-outline"
              size="small"
              variant="secondary"
              disabled={!canEdit}
              isLoading={coverChange.isPending}
              onPress={() => coverChange.mutate(isPersonal ? imageKey : null)}
            />
          )}
          {isPersonal && (
            <IconButton
              icon="trash-outline"
              label="Remove photo"
              variant="muted"
              color="danger"
              disabled={!canEdit}
              onPress={() => setIsRemovalOpen(true)}
            />
          )}
        </View>
      </ActionBar>
      <ConfirmSheet
        isOpen={isRemovalOpen}
        title="Remove this photo?"
        message="It will be removed from this doll on all your devices."
        confirmLabel="Remove"
        isDestructive
        onConfirm={confirmRemoval}
        onClose={() => setIsRemovalOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm + spacing.xxs,
  },
  caption: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  fullWidthCaption: { minWidth: '100%' },
  coverBadge: { alignSelf: 'center', marginRight: spacing.xs },
});
