import { sizes, spacing } from '@vitrine/theme';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_NARROW_WIDTH = 350;

/** Returns the width of a `Screen`'s content. */
export function useScreenWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right;
}

export function getPageGutter(screenWidth: number): number {
  return screenWidth <= MAX_NARROW_WIDTH ? spacing.lg : sizes.pageGutter;
}

/** Returns the horizontal padding that centres content at a readable width. */
export function useContentPadding(): number {
  const screenWidth = useScreenWidth();
  return Math.max(getPageGutter(screenWidth), (screenWidth - sizes.contentMaxWidth) / 2);
}

export function ContentColumn({ style, ...props }: ViewProps) {
  const paddingHorizontal = useContentPadding();
  return <View style={[{ paddingHorizontal }, style]} {...props} />;
}
