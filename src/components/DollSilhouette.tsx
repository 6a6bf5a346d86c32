import { SILHOUETTE_PATHS, SILHOUETTE_VIEW_BOX, sizes } from '@vitrine/theme';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface DollSilhouetteProps {
  color: string;
  /** Sets the width or the height; the other follows. */
  style?: StyleProp<ViewStyle>;
}

export function DollSilhouette({ color, style }: DollSilhouetteProps) {
  return (
    <View aria-hidden style={[{ aspectRatio: sizes.photoAspectRatio }, style]}>
      <Svg width="100%" height="100%" viewBox={SILHOUETTE_VIEW_BOX}>
        <Path d={SILHOUETTE_PATHS.ballGown} fill={color} />
      </Svg>
    </View>
  );
}
