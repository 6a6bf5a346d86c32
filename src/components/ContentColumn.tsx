import { sizes, spacing } from '@vitrine/theme';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_NARROW_WIDTH = 350;

/** Returns the width of a `Screen`'s content. */
export function useScreenWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right;
}

/** Returns true when a line holds little text: on a small phone, or with a large text size. */
export function useIsNarrow(): boolean {
  return useScreenWidth() / useWindowDimensions().fontScale <= MAX_NARROW_WIDTH;
}

/** Returns the horizontal padding of content that spans the screen. */
export function usePageGutter(): number {
  const screenWidth = useScreenWidth();
  if (screenWidth <= MAX_NARROW_WIDTH) return spacing.lg;
  return screenWidth > sizes.contentMaxWidth ? spacing.xxxl : sizes.pageGutter;
}

/** Returns the horizontal padding that centres content at a readable width. */
export function useContentPadding(): number {
  return Math.max(usePageGutter(), (useScreenWidth() - sizes.contentMaxWidth) / 2);
}

export function ContentColumn({ style, ...props }: ViewProps) {
  const paddingHorizontal = useContentPadding();
  return <View style={[{ paddingHorizontal }, style]} {...props} />;
}
