import { formatBrandAndYear, getCoverImageKey, type Item } from '@vitrine/domain';
import { getBoxShadow, radii } from '@vitrine/theme';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { DollPhoto } from '../../components/DollPhoto';
import { useTheme } from '../../context/ThemeContext';
import { getCardPose, type CardSize } from './coverflowGeometry';

const PERSPECTIVE_IN_CARD_WIDTHS = 4.8;
export const REFLECTION_HEIGHT = 46;

interface CoverflowCardProps {
  item: Item;
  index: number;
  position: SharedValue<number>;
  distanceFromCenter: number;
  size: CardSize;
  isOriginalShown: boolean;
  onPress: () => void;
}

export function CoverflowCard({
  item,
  index,
  position,
  distanceFromCenter,
  size,
  isOriginalShown,
  onPress,
}: CoverflowCardProps) {
  const { colors } = useTheme();
  const { width } = size;
  const doll = item.catalogDoll;
  const imageKey = getCoverImageKey(item);

  const translation = useAnimatedStyle(() => {
    const { translationInCardWidths } = getCardPose(index - position.get());
    return { transform: [{ translateX: translationInCardWidths * width }] };
  });
  const rotation = useAnimatedStyle(() => {
    const { angleDegrees, scale } = getCardPose(index - position.get());
    const perspective = PERSPECTIVE_IN_CARD_WIDTHS * width;
    return { transform: [{ perspective }, { rotateY: `${angleDegrees}deg` }, { scale }] };
  });

  // iOS intersects sibling layers that rotate in 3D, so each rotation gets a flat parent.
  return (
    <Animated.View
      collapsable={false}
      style={[styles.slot, size, { zIndex: -distanceFromCenter }, translation]}
    >
      <Animated.View style={[styles.card, rotation]}>
        <Pressable
          role="button"
          aria-label={`${doll.title}, ${formatBrandAndYear(doll)}`}
          onPress={onPress}
          style={[styles.photoFrame, { backgroundColor: colors.surface }]}
        >
          {({ pressed }) => (
            <DollPhoto
              hasLabel
              imageKey={imageKey}
              doll={doll}
              variant={isOriginalShown ? 'original' : 'thumbnail'}
              contentFit="contain"
              style={[styles.photo, size, pressed && styles.pressed]}
            />
          )}
        </Pressable>
        <View style={[styles.reflection, { top: size.height }]}>
          <DollPhoto
            imageKey={imageKey}
            doll={doll}
            contentFit="contain"
            style={[size, styles.mirrored]}
          />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const CORNERS = { borderTopLeftRadius: radii.input, borderTopRightRadius: radii.input };

const styles = StyleSheet.create({
  slot: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  // Turning around the bottom edge keeps every card on the floor line.
  card: { transformOrigin: 'bottom' },
  photoFrame: { ...CORNERS, boxShadow: getBoxShadow('medium') },
  photo: CORNERS,
  pressed: { opacity: 0.8 },
  reflection: {
    position: 'absolute',
    height: REFLECTION_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  mirrored: { transform: [{ scaleY: -1 }] },
});
