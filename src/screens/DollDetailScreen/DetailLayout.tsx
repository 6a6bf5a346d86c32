import { radii, sizes, spacing, type Theme } from '@vitrine/theme';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentPadding, usePageGutter, useScreenWidth } from '../../components/ContentColumn';
import { Screen } from '../../components/Screen';
import { useStyles } from '../../context/ThemeContext';
import { DetailHeader, HEADER_HEIGHT, type DetailHeaderActions } from './DetailHeader';
import type { PhotoFrame } from './HeroPhoto';

/** Leaves room for the title and the figures below the photo. */
const MAX_PHOTO_HEIGHT_FRACTION = 0.64;
/** A placeholder says little, so it leaves more of the screen to the details. */
const MAX_PLACEHOLDER_HEIGHT_FRACTION = 0.42;
const MAX_SIDE_PHOTO_WIDTH_FRACTION = 0.5;

interface DetailLayoutProps extends DetailHeaderActions {
  title: string;
  renderPhoto: (frame: PhotoFrame) => ReactNode;
  children: ReactNode;
}

function PortraitLayout({ renderPhoto, children, ...headerProps }: DetailLayoutProps) {
  const styles = useStyles(createStyles);
  const width = useScreenWidth();
  const hasPhoto = headerProps.onOpenPhoto !== undefined;
  const heightFraction = hasPhoto ? MAX_PHOTO_HEIGHT_FRACTION : MAX_PLACEHOLDER_HEIGHT_FRACTION;
  const maxHeight = useWindowDimensions().height * heightFraction;
  const height = Math.round(Math.min(width / sizes.photoAspectRatio, maxHeight));
  const paddingHorizontal = useContentPadding();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [isPhotoScrolledAway, setIsPhotoScrolledAway] = useState(false);

  return (
    <View style={styles.fill}>
      <DetailHeader {...headerProps} isOverPhoto={!isPhotoScrolledAway} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsPhotoScrolledAway(nativeEvent.contentOffset.y > height - HEADER_HEIGHT)
        }
      >
        <View style={styles.topPhoto}>{renderPhoto({ width, height, overlap: radii.sheet })}</View>
        <View style={[styles.details, styles.panel, { paddingHorizontal, paddingBottom }]}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

function LandscapeLayout({ renderPhoto, children, ...headerProps }: DetailLayoutProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingHorizontal = usePageGutter();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const height = useWindowDimensions().height - insets.top - spacing.md - paddingBottom;
  const maxWidth = useScreenWidth() * MAX_SIDE_PHOTO_WIDTH_FRACTION;
  const width = Math.round(Math.min(height * sizes.photoAspectRatio, maxWidth));

  return (
    <View style={[styles.fill, styles.columns]}>
      <View style={styles.sidePhoto}>
        <DetailHeader {...headerProps} isOverPhoto />
        {renderPhoto({ width, height, overlap: 0 })}
      </View>
      <ScrollView contentContainerStyle={[styles.details, { paddingHorizontal, paddingBottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

/** Places the photo above the details, or beside them in landscape. */
export function DetailLayout(props: DetailLayoutProps) {
  const { width, height } = useWindowDimensions();
  return (
    <Screen>
      {width > height ? <LandscapeLayout {...props} /> : <PortraitLayout {...props} />}
    </Screen>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    columns: { flexDirection: 'row' },
    topPhoto: {
      overflow: 'hidden',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    sidePhoto: {
      alignSelf: 'flex-start',
      overflow: 'hidden',
      marginTop: spacing.md,
      marginLeft: spacing.md,
      borderRadius: radii.sheet,
    },
    details: { gap: spacing.md, paddingTop: spacing.xl },
    panel: {
      marginTop: -radii.sheet,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
  });
