import { PHOTO_LIMIT_MESSAGE } from '@vitrine/client';
import { MAX_PERSONAL_PHOTO_COUNT, type Item } from '@vitrine/domain';
import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DollPhoto } from '../../components/DollPhoto';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { Touchable } from '../../components/Touchable';
import { useStyles } from '../../context/ThemeContext';

interface MyPhotosCardProps {
  item: Item;
  onOpenPhoto: (photoKey: string) => void;
  /** Undefined while no photo can be added. */
  onAddPhoto: (() => void) | undefined;
}

export function MyPhotosCard({
  item,
  onOpenPhoto,
  onAddPhoto,
  children,
}: PropsWithChildren<MyPhotosCardProps>) {
  const styles = useStyles(createStyles);
  const { photoKeys, coverPhotoKey } = item;
  const [firstPhotoKey] = photoKeys;
  const isFull = photoKeys.length >= MAX_PERSONAL_PHOTO_COUNT;

  const seeAllLink = firstPhotoKey && (
    <TextLink label="See all" onPress={() => onOpenPhoto(firstPhotoKey)} />
  );
  return (
    <Card title="My photos" accessory={seeAllLink}>
      <View style={styles.grid}>
        {photoKeys.map((photoKey, index) => (
          <Touchable
            key={photoKey}
            aria-label={`My photo ${index + 1}${photoKey === coverPhotoKey ? ', cover' : ''}`}
            style={styles.cell}
            onPress={() => onOpenPhoto(photoKey)}
          >
            <DollPhoto imageKey={photoKey} doll={item.catalogDoll} style={styles.tile} />
            {photoKey === coverPhotoKey && <Badge label="Cover" style={styles.coverBadge} />}
          </Touchable>
        ))}
        {!isFull && (
          <Touchable
            aria-label="Add to my photos"
            disabled={!onAddPhoto}
            style={styles.cell}
            onPress={onAddPhoto}
          >
            <View style={[styles.tile, styles.addTile]}>
              <Icon name="camera-outline" size={22} color="primary" />
              <Text variant="captionStrong" color="primary">
                Add
              </Text>
            </View>
          </Touchable>
        )}
        {photoKeys.length === 0 && (
          <Text variant="footnote" color="textSecondary" style={styles.explanation}>
            Keep a record of your own doll, its box and its marks. Only you can see these photos.
          </Text>
        )}
      </View>
      {isFull && (
        <Text variant="footnote" color="textSecondary">
          {PHOTO_LIMIT_MESSAGE}
        </Text>
      )}
      {children}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', margin: -spacing.xs },
    cell: { width: '25%', padding: spacing.xs },
    tile: { width: '100%', aspectRatio: sizes.photoAspectRatio, borderRadius: radii.thumbnail },
    addTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
    },
    coverBadge: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
    explanation: { flex: 1, paddingHorizontal: spacing.sm },
  });
