import { mixColors, tintOpacity, withOpacity } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useSideInsetBleed } from '../../hooks/useSideInsetBleed';

const STRIPE_WIDTH = 13;

/** The striped wallpaper behind the shelves, drawn as one tiled pattern. */
export const Wall = memo(function Wall() {
  const { colors } = useTheme();
  const patternId = useId();
  const { marginLeft, marginRight } = useSideInsetBleed();
  return (
    <LinearGradient
      aria-hidden
      colors={[
        mixColors(colors.background, colors.shelfEdge, tintOpacity.wallTop),
        mixColors(colors.background, colors.shelfEdge, tintOpacity.wallBottom),
      ]}
      style={[
        StyleSheet.absoluteFill,
        { marginLeft, marginRight, borderTopWidth: 1, borderTopColor: colors.border },
      ]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={2 * STRIPE_WIDTH}
            height={64}
            patternUnits="userSpaceOnUse"
          >
            <Rect
              width={STRIPE_WIDTH}
              height={64}
              fill={withOpacity(colors.surface, tintOpacity.wallStripe)}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </LinearGradient>
  );
});
