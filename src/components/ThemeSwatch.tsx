import { mixColors, radii, spacing, tintOpacity, type Theme } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { DollSilhouette } from './DollSilhouette';

interface ThemeSwatchProps {
  theme: Theme;
  height: number;
  /** Draws a ring in this colour. */
  ringColor?: string;
}

/** A doll on a shelf, painted in the colours of `theme` whichever theme is active. */
export function ThemeSwatch({ theme: { colors }, height, ringColor }: ThemeSwatchProps) {
  const wallColor = mixColors(colors.background, colors.primary, tintOpacity.status);
  const border = { borderColor: ringColor ?? colors.border, borderWidth: ringColor ? 2 : 1 };
  return (
    <LinearGradient colors={[colors.background, wallColor]} style={[styles.swatch, { height }]}>
      <DollSilhouette color={colors.primary} style={[styles.doll, { height: height * 0.64 }]} />
      <View style={[styles.shelf, { backgroundColor: colors.shelfEdge }]} />
      <View style={[styles.border, border]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  doll: { marginBottom: -spacing.xs, zIndex: 1 },
  shelf: { alignSelf: 'stretch', height: 4, borderRadius: 2 },
  border: { ...StyleSheet.absoluteFill, borderRadius: radii.input },
});
