import { sizes, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';

export const HEADER_HEIGHT = sizes.headerButton + 2 * spacing.md;

export interface DetailHeaderActions {
  onBack: () => void;
  onShare: () => void;
  /** Undefined for a doll without a photo. */
  onOpenPhoto: (() => void) | undefined;
}

interface DetailHeaderProps extends DetailHeaderActions {
  title: string;
  isOverPhoto: boolean;
}

/** Floats over the photo, and becomes a bar with the title once the photo has scrolled away. */
export function DetailHeader({
  title,
  isOverPhoto,
  onBack,
  onShare,
  onOpenPhoto,
}: DetailHeaderProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.header, isOverPhoto ? styles.floating : styles.bar]}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      {isOverPhoto ? (
        onOpenPhoto && <IconButton icon="expand-outline" label="View photo" onPress={onOpenPhoto} />
      ) : (
        <>
          <Text variant="dollTitle" align="center" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="share-outline" label="Share" onPress={onShare} />
        </>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      height: HEADER_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      paddingHorizontal: sizes.pageGutter,
    },
    floating: { pointerEvents: 'box-none' },
    bar: { backgroundColor: colors.background, boxShadow: `0 1px 0 ${colors.border}` },
    title: { flex: 1 },
  });
