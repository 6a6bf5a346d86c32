import { getBoxShadow, type Theme } from '@vitrine/theme';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import antique from '../../../assets/sign-in/antique.jpg';
import ballerina from '../../../assets/sign-in/ballerina.jpg';
import kokeshi from '../../../assets/sign-in/kokeshi.jpg';
import picnic from '../../../assets/sign-in/picnic.jpg';
import princess from '../../../assets/sign-in/princess.jpg';
import winter from '../../../assets/sign-in/winter.jpg';
import { Shelf } from '../../components/Shelf';
import { useStyles } from '../../context/ThemeContext';

/** The artwork is laid out at this size, then scaled to the space that the text leaves. */
const ARTWORK_SIZE = { width: 366, height: 378 };
const MAX_SCALE = 1.5;

const SHELVES = [
  {
    width: 282,
    niches: [kokeshi, winter, ballerina].map((source) => ({ source, width: 76, height: 108 })),
    gap: 14,
  },
  {
    width: ARTWORK_SIZE.width,
    niches: [
      { source: antique, width: 94, height: 136 },
      { source: princess, width: 144, height: 214 },
      { source: picnic, width: 94, height: 136 },
    ],
    gap: 8,
  },
];

export function SignInArtwork() {
  const styles = useStyles(createStyles);
  const [scale, setScale] = useState(0);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = ARTWORK_SIZE;
    setScale(Math.min(layout.width / width, layout.height / height, MAX_SCALE));
  }

  return (
    <View aria-hidden onLayout={updateScale} style={styles.frame}>
      <View style={[styles.artwork, { transform: [{ scale }] }]}>
        {SHELVES.map((shelf) => (
          <View key={shelf.width} style={{ width: shelf.width }}>
            <View style={[styles.niches, { gap: shelf.gap }]}>
              {shelf.niches.map(({ source, width, height }, index) => (
                <View key={index} style={[styles.niche, { width, height }]}>
                  <Image source={source} contentFit="cover" style={styles.photo} />
                </View>
              ))}
            </View>
            <Shelf />
          </View>
        ))}
      </View>
    </View>
  );
}

const ARCH = { borderTopLeftRadius: 72, borderTopRightRadius: 72 };

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, minHeight: 130, alignItems: 'center', justifyContent: 'center' },
    artwork: {
      ...ARTWORK_SIZE,
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    niches: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      marginBottom: -6,
      zIndex: 1,
    },
    niche: {
      ...ARCH,
      padding: 5,
      paddingBottom: 0,
      backgroundColor: colors.surface,
      boxShadow: getBoxShadow('small'),
    },
    photo: { ...ARCH, flex: 1 },
  });
