import type { CatalogFields } from '@vitrine/domain';
import { getPlaceholderArt, SILHOUETTE_VIEW_BOX } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { Text } from './Text';

const ARCH_PATH = 'M16 140V58a44 44 0 0 1 88 0v82q0 4-4 4H20q-4 0-4-4z';
const FIGURE_TRANSFORM = 'translate(18 26) scale(0.7)';

interface DollPlaceholderProps {
  doll: Pick<CatalogFields, 'title' | 'brand'>;
  label?: string;
}

/** Fills its parent with a silhouette in a niche, tinted by the doll's brand. */
export function DollPlaceholder({ doll, label }: DollPlaceholderProps) {
  const art = getPlaceholderArt(useTheme(), doll);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: art.bottomColor }]}>
      <View style={styles.picture}>
        <Svg width="100%" height="100%" viewBox={SILHOUETTE_VIEW_BOX}>
          <Path d={ARCH_PATH} fill={art.archColor} stroke={art.lineColor} strokeWidth={1} />
          <Path d={art.silhouettePath} fill={art.figureColor} transform={FIGURE_TRANSFORM} />
        </Svg>
      </View>
      {label !== undefined && (
        <Text
          variant="caption"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { color: art.labelColor }]}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, minHeight: 0 },
  label: { marginTop: '-5%', marginBottom: '7%' },
});
