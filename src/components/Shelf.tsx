import { getBoxShadow, mixColors, radii, sizes, type Theme } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';

export const SHELF_HEIGHT = sizes.shelfTop + sizes.shelfEdge;

/** A wooden board. Objects stand on it when they overlap its top face by a few points. */
export const Shelf = memo(function Shelf({ style }: { style?: StyleProp<ViewStyle> }) {
  const { shelfEdge, shelfTop } = useTheme().colors;
  const styles = useStyles(createStyles);
  const highlight = mixColors(shelfEdge, shelfTop, 0.35);
  return (
    <View style={style}>
      <View style={styles.topFace} />
      {/* On iOS, a gradient view clips its own shadow. */}
      <View style={styles.edgeShadow}>
        <LinearGradient
          colors={[shelfEdge, highlight, shelfEdge, highlight, shelfEdge]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={styles.edge}
        />
      </View>
    </View>
  );
});

const EDGE_CORNERS = { borderBottomLeftRadius: radii.xs, borderBottomRightRadius: radii.xs };

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    topFace: {
      height: sizes.shelfTop,
      borderTopLeftRadius: sizes.shelfTop,
      borderTopRightRadius: sizes.shelfTop,
      backgroundColor: colors.shelfTop,
    },
    edge: { ...EDGE_CORNERS, height: sizes.shelfEdge },
    edgeShadow: { ...EDGE_CORNERS, boxShadow: getBoxShadow('medium') },
  });
