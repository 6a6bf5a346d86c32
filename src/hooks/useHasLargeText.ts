import { useWindowDimensions } from 'react-native';

/** Above this scale, text beside other text has no room. A label that cannot wrap stops here. */
export const MAX_INLINE_FONT_SCALE = 1.3;

/** Returns true when the system's text size calls for a stacked layout. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
