import { formatShareByline, type SharedDoll } from '@vitrine/domain';
import { getBoxShadow, mixColors, radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { DollPhoto } from './DollPhoto';
import { Text } from './Text';

interface ShareCardProps {
  doll: SharedDoll;
  imageKey: string | null;
  onPhotoLoadEnd: () => void;
  /** The view to capture. It is rectangular, since many apps draw transparent corners in black. */
  ref: Ref<View>;
}

/** The picture that is shared. Its text ignores the sender's text size, as part of an image. */
export function ShareCard({ doll, imageKey, onPhotoLoadEnd, ref }: ShareCardProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.backdrop}>
        <LinearGradient
          colors={[colors.background, mixColors(colors.background, colors.shelfEdge, 0.18)]}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.card}>
          <DollPhoto
            imageKey={imageKey}
            doll={doll}
            variant="original"
            contentFit="contain"
            style={styles.photo}
            onLoadEnd={onPhotoLoadEnd}
          />
          <Text variant="dollTitle" align="center" allowFontScaling={false}>
            {doll.title}
          </Text>
          <Text variant="footnote" color="textSecondary" align="center" allowFontScaling={false}>
            {formatShareByline(doll)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { borderRadius: radii.card, overflow: 'hidden' },
    backdrop: { alignItems: 'center', padding: spacing.xl, backgroundColor: colors.background },
    card: {
      width: 248,
      padding: spacing.sm + spacing.xxs,
      paddingBottom: spacing.md + spacing.xxs,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
      boxShadow: getBoxShadow('large'),
    },
    photo: {
      aspectRatio: sizes.photoAspectRatio,
      marginBottom: spacing.md,
      borderRadius: radii.thumbnail,
    },
  });
