import { createSessionHook, useConnection, useImageUri } from '@vitrine/client';
import type { CatalogFields, ImageVariant } from '@vitrine/domain';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { DollPlaceholder } from './DollPlaceholder';

const FADE_IN_MS = 180;

/** A photo fades in only once. A search reshuffles the tiles, and would make them all flicker. */
const useShownUris = createSessionHook(() => new Set<string>());

export interface DollPhotoProps {
  imageKey: string | null;
  doll: Pick<CatalogFields, 'title' | 'brand'>;
  variant?: ImageVariant;
  contentFit?: 'cover' | 'contain';
  /** Captions the placeholder. */
  hasLabel?: boolean;
  onLoadEnd?: () => void;
  /** Sets the size and the corner radii. */
  style?: StyleProp<ViewStyle>;
}

/** A doll's photo, or its placeholder when there is none or it cannot be loaded. */
export function DollPhoto({
  imageKey,
  doll,
  variant = 'thumbnail',
  contentFit = 'cover',
  hasLabel = false,
  onLoadEnd,
  style,
}: DollPhotoProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const shownUris = useShownUris();
  const requestedUri = useImageUri(imageKey, variant);
  const thumbnailUri = useImageUri(imageKey, 'thumbnail');
  const [failedUris, setFailedUris] = useState<string[]>([]);
  // On a poor connection the thumbnail is often cached when the original is not.
  const uri = [requestedUri, thumbnailUri].find((uri) => uri && !failedUris.includes(uri));
  const label = imageKey === null ? 'No photo yet' : 'Photo not loaded';

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {uri ? (
        <Image
          alt=""
          source={uri}
          placeholder={uri === thumbnailUri ? null : thumbnailUri}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy={variant === 'thumbnail' ? 'memory-disk' : 'disk'}
          recyclingKey={imageKey}
          transition={isMotionReduced || shownUris.has(uri) ? 0 : FADE_IN_MS}
          style={StyleSheet.absoluteFill}
          onLoad={() => shownUris.add(uri)}
          onError={() => setFailedUris((uris) => [...uris, uri])}
          onLoadEnd={onLoadEnd}
        />
      ) : (
        <DollPlaceholder doll={doll} label={hasLabel ? label : undefined} />
      )}
      {failedUris.length > 0 && <ReconnectListener onReconnect={() => setFailedUris([])} />}
    </View>
  );
}

/** A component, so that only the photos that failed to load subscribe to the connection. */
function ReconnectListener({ onReconnect }: { onReconnect: () => void }) {
  const { isOffline } = useConnection();
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(() => {
    if (isOffline) return () => handleReconnect();
  }, [isOffline]);
  return null;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
