import { spacing } from '@vitrine/theme';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/IconButton';
import { ZoomablePhoto } from './ZoomablePhoto';

/** The current photo and one on each side. */
const MOUNTED_PHOTO_COUNT = 3;
/** A double tap zooms to this scale. */
const MAX_SCALE = 4;

interface PhotoGalleryProps {
  title: string;
  imageKeys: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between photos, with pinch, pan and double-tap zoom. Arrows page without a gesture. */
export function PhotoGallery({ title, imageKeys, index, onIndexChange }: PhotoGalleryProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [size, setSize] = useState<Size<number>>({ width: 0, height: 0 });

  function showPhoto(nextIndex: number) {
    galleryRef.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <Gallery
        // Gallery keeps its own index, which a change of the list would leave out of range.
        key={imageKeys.join()}
        ref={galleryRef}
        data={imageKeys}
        initialIndex={index}
        gap={spacing.lg}
        windowSize={MOUNTED_PHOTO_COUNT}
        maxScale={MAX_SCALE}
        tapOnEdgeToItem={false}
        keyExtractor={(imageKey) => imageKey}
        renderItem={(imageKey, photoIndex) => (
          <ZoomablePhoto
            imageKey={imageKey}
            title={title}
            containerSize={size}
            isCurrent={photoIndex === index}
          />
        )}
        onIndexChange={onIndexChange}
      />
      {index > 0 && (
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          style={styles.previous}
          onPress={() => showPhoto(index - 1)}
        />
      )}
      {index < imageKeys.length - 1 && (
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          style={styles.next}
          onPress={() => showPhoto(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  previous: { position: 'absolute', left: spacing.sm },
  next: { position: 'absolute', right: spacing.sm },
});
