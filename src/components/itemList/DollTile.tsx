import { formatBrandAndYear, getCoverImageKey, type Item } from '@vitrine/domain';
import { getBoxShadow, radii, spacing, type Theme } from '@vitrine/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { CheckMark } from '../CheckMark';
import { DollPhoto } from '../DollPhoto';
import { SHELF_HEIGHT } from '../Shelf';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { GotItButton } from './GotItButton';
import { SHELF_OVERLAP } from './ShelfRow';
import { useItemPress } from './useItemPress';
import { TILE_GAP, type LibraryLayout } from './useLibraryLayout';

export const CAPTION_OFFSET = SHELF_HEIGHT - SHELF_OVERLAP + spacing.sm + spacing.xxs;
export const PHOTO_CORNERS = {
  borderTopLeftRadius: radii.thumbnail,
  borderTopRightRadius: radii.thumbnail,
  borderBottomLeftRadius: spacing.xxs,
  borderBottomRightRadius: spacing.xxs,
};

interface DollTileProps {
  item: Item;
  layout: LibraryLayout;
}

export const DollTile = memo(function DollTile({ item, layout }: DollTileProps) {
  const styles = useStyles(createStyles);
  const { isSelecting, isSelected, pressProps } = useItemPress(item);
  const doll = item.catalogDoll;
  return (
    <View style={{ width: layout.photoWidth + TILE_GAP }}>
      <Touchable {...pressProps}>
        <View style={[styles.frame, { height: layout.photoHeight }]}>
          <DollPhoto imageKey={getCoverImageKey(item)} doll={doll} style={styles.photo} />
          {isSelected && <View style={styles.selectionOutline} />}
          {isSelecting && <CheckMark isChecked={isSelected} style={styles.checkMark} />}
          {item.quantity > 1 && (
            <View style={styles.quantity}>
              <Text variant="captionStrong">×{item.quantity}</Text>
            </View>
          )}
        </View>
        <View style={[styles.caption, { minHeight: layout.captionHeight }]}>
          <Text variant="dollCaption" align="center" numberOfLines={2}>
            {doll.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {formatBrandAndYear(doll)}
          </Text>
        </View>
      </Touchable>
      {item.status === 'wishlist' && <GotItButton item={item} style={styles.gotItButton} />}
    </View>
  );
});

const BADGE_INSET = 6;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { ...PHOTO_CORNERS, marginHorizontal: TILE_GAP / 2, boxShadow: getBoxShadow('small') },
    photo: { ...PHOTO_CORNERS, flex: 1 },
    selectionOutline: {
      ...StyleSheet.absoluteFill,
      ...PHOTO_CORNERS,
      borderWidth: 3,
      borderColor: colors.primary,
    },
    checkMark: { position: 'absolute', top: BADGE_INSET, right: BADGE_INSET },
    quantity: {
      position: 'absolute',
      top: BADGE_INSET,
      left: BADGE_INSET,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    caption: { marginTop: CAPTION_OFFSET, paddingHorizontal: spacing.xxs },
    gotItButton: {
      marginHorizontal: TILE_GAP / 2,
      marginVertical: spacing.xs,
      backgroundColor: colors.surface,
      boxShadow: getBoxShadow('small'),
    },
  });
