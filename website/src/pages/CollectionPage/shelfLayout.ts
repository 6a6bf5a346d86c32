import { sizes, spacing } from '@vitrine/theme';

const COMPACT_WIDTH_REM = 36;
const SPACIOUS_WIDTH_REM = 76;
/** The shelf, two lines of title, the brand and the gap to the next row. */
const CAPTION_HEIGHT_REM = 5.5;
const ACTION_HEIGHT_REM = 3;

function getSpacing(widthRem: number) {
  if (widthRem < COMPACT_WIDTH_REM) return { gutter: spacing.lg, gap: 14, minTileWidthRem: 6 };
  const minTileWidthRem = widthRem < SPACIOUS_WIDTH_REM ? 7.75 : 9.5;
  return { gutter: spacing.xxxl, gap: spacing.xxl, minTileWidthRem };
}

/** Fits equal tiles into `width`. Every length is in pixels. */
export function computeShelfLayout(width: number, remSize: number, hasActions: boolean) {
  const { gutter, gap, minTileWidthRem } = getSpacing(width / remSize);
  const rowWidth = width - 2 * gutter + gap;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minTileWidthRem * remSize + gap)));
  const columnWidth = rowWidth / columnCount;
  const tileWidth = columnWidth - gap;
  const photoHeight = tileWidth / sizes.photoAspectRatio;
  const captionHeight = (CAPTION_HEIGHT_REM + (hasActions ? ACTION_HEIGHT_REM : 0)) * remSize;
  const rowHeight = Math.round(photoHeight + captionHeight);
  return { gutter, columnCount, columnWidth, tileWidth, photoHeight, rowHeight };
}
