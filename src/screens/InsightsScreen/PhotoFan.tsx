import { getCoverImageKey, type Item } from '@vitrine/domain';
import { getBoxShadow, radii, sizes, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { DollPhoto } from '../../components/DollPhoto';
import { useStyles } from '../../context/ThemeContext';

const PHOTO_WIDTH = 48;
const SIDE_OFFSET = 32;
export const PHOTO_FAN_WIDTH = PHOTO_WIDTH + 2 * SIDE_OFFSET;

/** The first photo is in front, in the middle. */
const POSES = [
  { zIndex: 1 },
  { transform: [{ translateX: -SIDE_OFFSET }, { translateY: 6 }, { rotate: '-9deg' }] },
  { transform: [{ translateX: SIDE_OFFSET }, { translateY: 6 }, { rotate: '9deg' }] },
];

/** Up to three of `items` as a fan of prints. Decorative. */
export function PhotoFan({ items }: { items: readonly Item[] }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.fan}>
      {items.slice(0, POSES.length).map((item, index) => (
        <View key={item.dollId} style={[styles.print, POSES[index]]}>
          <DollPhoto
            imageKey={getCoverImageKey(item)}
            doll={item.catalogDoll}
            style={styles.photo}
          />
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fan: { width: PHOTO_FAN_WIDTH, height: 78, alignItems: 'center' },
    print: {
      position: 'absolute',
      padding: 2,
      borderRadius: radii.thumbnail,
      backgroundColor: colors.surface,
      boxShadow: getBoxShadow('medium'),
    },
    photo: {
      width: PHOTO_WIDTH,
      height: PHOTO_WIDTH / sizes.photoAspectRatio,
      borderRadius: radii.thumbnail - 2,
    },
  });
