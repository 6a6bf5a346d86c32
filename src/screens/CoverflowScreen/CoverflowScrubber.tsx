import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';
import { clampIndex } from './coverflowGeometry';
import type { CoverflowPosition } from './useCoverflowPosition';

export const SCRUBBER_WIDTH = 132;
const THUMB_WIDTH = 20;
const THUMB_TRAVEL = SCRUBBER_WIDTH - THUMB_WIDTH;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows the position, and crosses a whole collection in one drag. Screen readers step with it. */
export function CoverflowScrubber({ coverflow }: { coverflow: CoverflowPosition }) {
  const { position, centerIndex, itemCount, scrollToIndex } = coverflow;
  const styles = useStyles(createStyles);
  const lastIndex = itemCount - 1;
  const label = [centerIndex + 1, itemCount]
    .map((count) => count.toLocaleString('en-US'))
    .join(' of ');

  const moveToTouch = ({ x }: { x: number }) => {
    'worklet';
    const fraction = (x - THUMB_WIDTH / 2) / THUMB_TRAVEL;
    position.set(clampIndex(Math.round(fraction * lastIndex), itemCount));
  };
  const pan = Gesture.Pan().minDistance(0).onBegin(moveToTouch).onUpdate(moveToTouch);

  const thumbPosition = useAnimatedStyle(() => {
    const fraction = clamp(position.get() / Math.max(lastIndex, 1), 0, 1);
    return { transform: [{ translateX: fraction * THUMB_TRAVEL }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // Unlike role="slider", this sets the iOS trait that enables the step actions.
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuetext={label}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          scrollToIndex(centerIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.scrubber}
      >
        <Text variant="label" color="textSecondary" align="right">
          {label}
        </Text>
        {itemCount > 1 && (
          <View style={styles.track}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrubber: {
      width: SCRUBBER_WIDTH,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      gap: spacing.xs + spacing.xxs,
    },
    track: { borderRadius: radii.pill, backgroundColor: colors.border },
    thumb: {
      width: THUMB_WIDTH,
      height: spacing.xs + spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
