import { getBoxShadow, mixColors, spacing, withOpacity, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { DollSilhouette } from '../DollSilhouette';
import { Icon } from '../Icon';
import { Shelf } from '../Shelf';
import { SHELF_OVERLAP } from './ShelfRow';

export function EmptyShelfArtwork({ hasHeart }: { hasHeart: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const sideNiche = (
    <View style={[styles.niche, styles.sideNiche]}>
      <DollSilhouette color={withOpacity(colors.shelfTop, 0.4)} style={styles.figure} />
    </View>
  );
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={styles.niches}>
        {sideNiche}
        <View style={[styles.niche, styles.centerNiche]}>
          {hasHeart && <Icon name="heart" size={22} color="accent" />}
          <DollSilhouette
            color={mixColors(colors.shelfTop, colors.shelfEdge, 0.4)}
            style={styles.figure}
          />
        </View>
        {sideNiche}
      </View>
      <Shelf />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    artwork: { width: '100%', maxWidth: 330, marginBottom: spacing.lg },
    niches: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-evenly',
      marginBottom: -SHELF_OVERLAP,
      zIndex: 1,
    },
    niche: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      borderTopLeftRadius: 64,
      borderTopRightRadius: 64,
    },
    sideNiche: {
      width: '22%',
      aspectRatio: 0.7,
      marginBottom: SHELF_OVERLAP,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.shelfTop,
    },
    centerNiche: {
      width: '37%',
      aspectRatio: 0.66,
      paddingBottom: spacing.xs,
      borderWidth: 5,
      borderBottomWidth: 0,
      borderColor: colors.surface,
      backgroundColor: colors.surfaceMuted,
      boxShadow: getBoxShadow('small'),
    },
    figure: { width: '88%' },
  });
