import type { Item } from '@vitrine/domain';
import { mixColors, tintOpacity, withOpacity, type Theme } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, withSpring } from 'react-native-reanimated';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { CoverflowCard, REFLECTION_HEIGHT } from './CoverflowCard';
import {
  DRAG_DISTANCE_PER_CARD,
  getSideCardCount,
  getSnapIndex,
  type CardSize,
} from './coverflowGeometry';
import { SNAP_SPRING, type CoverflowPosition } from './useCoverflowPosition';

/** How far a drag can pull the first or last card past the centre, in cards. */
const MAX_OVERDRAG = 0.4;
/** Only a doll that rests in the centre this long loads its original, so browsing stays cheap. */
const ORIGINAL_DELAY_MS = 400;

interface CoverflowCarouselProps {
  items: readonly Item[];
  coverflow: CoverflowPosition;
  width: number;
  /** The distance from the top of the screen to the floor line. */
  floorY: number;
  cardSize: CardSize;
  onOpenItem: (item: Item) => void;
}

/** Mounts only the cards near the centre. Dragging and snapping run on the UI thread. */
export function CoverflowCarousel({
  items,
  coverflow: { position, centerIndex, itemCount, scrollToIndex },
  width,
  floorY,
  cardSize,
  onOpenItem,
}: CoverflowCarouselProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [restingIndex, setRestingIndex] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setRestingIndex(centerIndex), ORIGINAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [centerIndex]);

  const dragDistance = cardSize.width * DRAG_DISTANCE_PER_CARD;
  const pan = Gesture.Pan()
    .withTestId('coverflowPan')
    .activeOffsetX([-8, 8])
    .onStart(() => cancelAnimation(position))
    .onChange(({ changeX }) => {
      const maxPosition = itemCount - 1 + MAX_OVERDRAG;
      position.set(clamp(position.get() - changeX / dragDistance, -MAX_OVERDRAG, maxPosition));
    })
    .onEnd(({ velocityX }) => {
      const velocity = -velocityX / dragDistance;
      const snapIndex = getSnapIndex(position.get(), velocity, itemCount);
      position.set(withSpring(snapIndex, { ...SNAP_SPRING, velocity }));
    });

  const sideCardCount = getSideCardCount(width, cardSize.width);
  const firstIndex = Math.max(0, centerIndex - sideCardCount);
  const cards = items.slice(firstIndex, centerIndex + sideCardCount + 1).map((item, offset) => {
    const index = firstIndex + offset;
    return (
      <CoverflowCard
        key={item.dollId}
        item={item}
        index={index}
        position={position}
        distanceFromCenter={Math.abs(index - centerIndex)}
        size={cardSize}
        isOriginalShown={index === restingIndex}
        onPress={() => {
          scrollToIndex(index);
          onOpenItem(item);
        }}
      />
    );
  });

  const wallColor = mixColors(colors.background, colors.shelfEdge, tintOpacity.wallBottom);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.carousel, { height: floorY + REFLECTION_HEIGHT }]}>
        <LinearGradient
          colors={[colors.background, wallColor]}
          style={[styles.wall, { height: floorY }]}
        />
        <View collapsable={false} style={[styles.stage, { height: floorY }]}>
          {cards}
        </View>
        <LinearGradient
          colors={[withOpacity(colors.background, 0.55), colors.background]}
          locations={[0, 0.8]}
          style={styles.floor}
        />
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    carousel: { overflow: 'hidden' },
    wall: { position: 'absolute', left: 0, right: 0 },
    stage: { alignItems: 'center' },
    floor: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, pointerEvents: 'none' },
  });
