import { useImageUri } from '@vitrine/client';
import { sizes, spacing } from '@vitrine/theme';
import { Image, type ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';
import { Badge } from '../../components/Badge';

const FADE_IN_MS = 180;
/**
 * Zooming needs the original at full resolution. With `contentFit="fill"`, Android downscales only
 * a bitmap that is too large to draw, which would crash otherwise; iOS downscales to the view.
 */
const ALLOWS_DOWNSCALING = Platform.OS === 'android';

interface ZoomablePhotoProps {
  imageKey: string;
  title: string;
  containerSize: Size<number>;
  /** Only the current photo loads its original, which is decoded at full size. */
  isCurrent: boolean;
}

/** Takes the photo's own aspect ratio, because the gallery limits panning to its child's size. */
export function ZoomablePhoto({ imageKey, title, containerSize, isCurrent }: ZoomablePhotoProps) {
  const thumbnailUri = useImageUri(imageKey, 'thumbnail');
  const originalUri = useImageUri(imageKey, 'original');
  const [aspectRatio, setAspectRatio] = useState<number>(sizes.photoAspectRatio);
  const [hasOriginalFailed, setHasOriginalFailed] = useState(false);

  function adoptAspectRatio({ source }: ImageLoadEventData) {
    setAspectRatio(source.width / source.height);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Photo of ${title}`}
      style={fitContainer(aspectRatio, containerSize)}
    >
      <Image
        alt=""
        source={thumbnailUri}
        contentFit="contain"
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
        onLoad={adoptAspectRatio}
      />
      {isCurrent && (
        <Image
          alt=""
          source={originalUri}
          contentFit="fill"
          allowDownscaling={ALLOWS_DOWNSCALING}
          transition={FADE_IN_MS}
          style={StyleSheet.absoluteFill}
          onLoadStart={() => setHasOriginalFailed(false)}
          onLoad={adoptAspectRatio}
          onError={() => setHasOriginalFailed(true)}
        />
      )}
      {hasOriginalFailed && (
        <Badge label="Full size not loaded" icon="cloud-offline-outline" style={styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
