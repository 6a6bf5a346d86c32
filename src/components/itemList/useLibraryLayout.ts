import { useIsFocused } from '@react-navigation/native';
import { sizes, spacing, typography } from '@vitrine/theme';
import { clamp, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePageGutter, useScreenWidth } from '../ContentColumn';
import { MAX_FONT_SCALE } from '../Text';

export const TILE_GAP = spacing.lg;
const MIN_TABLET_EDGE = 600;
const PREFERRED_PHOTO_WIDTH = { phone: 104, tablet: 136 };
const CAPTION_HEIGHT = 2 * typography.dollCaption.lineHeight + typography.caption.lineHeight;

export interface LibraryLayout {
  width: number;
  columnCount: number;
  gutter: number;
  photoWidth: number;
  photoHeight: number;
  captionHeight: number;
}

function useWindowLayout(): LibraryLayout {
  const window = useWindowDimensions();
  const gutter = usePageGutter();
  const width = useScreenWidth();
  const rowWidth = width - 2 * gutter + TILE_GAP;
  const fontScale = clamp(window.fontScale, 1, MAX_FONT_SCALE);
  const device = Math.min(window.width, window.height) >= MIN_TABLET_EDGE ? 'tablet' : 'phone';
  // Larger text gets wider tiles, so that a caption keeps about the same number of letters.
  const preferredWidth = PREFERRED_PHOTO_WIDTH[device] * fontScale;
  const columnCount = Math.max(2, Math.round(rowWidth / (preferredWidth + TILE_GAP)));
  const photoWidth = rowWidth / columnCount - TILE_GAP;
  return {
    width,
    columnCount,
    gutter,
    photoWidth,
    photoHeight: Math.round(photoWidth / sizes.photoAspectRatio),
    captionHeight: Math.ceil(CAPTION_HEIGHT * fontScale),
  };
}

/** Follows the window only while the screen is focused: a covered list cannot be scrolled. */
export function useLibraryLayout(): LibraryLayout {
  const windowLayout = useWindowLayout();
  const isFocused = useIsFocused();
  const [layout, setLayout] = useState(windowLayout);
  if (isFocused && !isEqual(layout, windowLayout)) setLayout(windowLayout);
  return layout;
}
