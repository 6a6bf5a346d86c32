import { useImageUri } from '@vitrine/client';
import { getCoverImageKey, type Item } from '@vitrine/domain';
import { getPlaceholderArt, sizes, spacing } from '@vitrine/theme';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { SnapbackZoom } from 'react-native-zoom-toolkit';
import { Button } from '../../components/Button';
import { DollPhoto } from '../../components/DollPhoto';
import { useTheme } from '../../context/ThemeContext';

const BACKDROP_BLUR_RADIUS = 48;

export interface PhotoFrame {
  width: number;
  height: number;
  /** The extra height that the details cover. Only the backdrop extends into it. */
  overlap: number;
}

interface HeroPhotoProps {
  item: Item;
  frame: PhotoFrame;
  onOpen: (() => void) | undefined;
  /** Undefined while no photo can be added. */
  onAddPhoto: (() => void) | undefined;
}

/** Shows the whole photo in any aspect ratio, over a blurred copy that fills the frame. */
export function HeroPhoto({
  item,
  frame: { width, height, overlap },
  onOpen,
  onAddPhoto,
}: HeroPhotoProps) {
  const doll = item.catalogDoll;
  const imageKey = getCoverImageKey(item);
  const thumbnailUri = useImageUri(imageKey, 'thumbnail');
  const backgroundColor = getPlaceholderArt(useTheme(), doll).bottomColor;
  const frameStyle = { width, height: height + overlap, paddingBottom: overlap, backgroundColor };

  if (imageKey === null) {
    return (
      <View style={frameStyle}>
        <DollPhoto imageKey={null} doll={doll} style={styles.placeholder} />
        <Button
          label="Add a photo"
          icon="camera-outline"
          size="small"
          disabled={onAddPhoto === undefined}
          style={styles.addButton}
          onPress={() => onAddPhoto?.()}
        />
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={`Photo of ${doll.title}`} style={frameStyle}>
      <Image
        alt=""
        source={thumbnailUri}
        blurRadius={BACKDROP_BLUR_RADIUS}
        cachePolicy="memory-disk"
        style={styles.backdrop}
      />
      {/* SnapbackZoom keeps the size that it first measured, so a new size needs a new instance. */}
      <SnapbackZoom key={`${width}x${height}`} minScale={1} onTap={onOpen} onDoubleTap={onOpen}>
        <DollPhoto
          imageKey={imageKey}
          doll={doll}
          variant="original"
          contentFit="contain"
          hasLabel
          style={[styles.photo, { width, height }]}
        />
      </SnapbackZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends past the frame, because a blur fades out towards its edges.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS },
  photo: { backgroundColor: 'transparent' },
  placeholder: { flex: 1, marginTop: spacing.lg },
  addButton: { alignSelf: 'center', minWidth: 4 * sizes.touchTarget, marginBottom: spacing.xl },
});
