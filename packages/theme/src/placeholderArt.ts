import { mixColors } from './colors';
import { SILHOUETTE_PATHS } from './silhouettes';
import type { Theme } from './themes';

/** In colour wheel order, so that neighbouring entries go together. */
export const PLACEHOLDER_TINTS = [
  '#C9A23F',
  '#6F9A58',
  '#3F9A8C',
  '#4A8BC0',
  '#6F78C8',
  '#A066B8',
  '#C9527F',
  '#D4645A',
  '#D08A45',
] as const;
const TINT_COUNT_PER_BRAND = 3;
const SILHOUETTES = Object.values(SILHOUETTE_PATHS);

export interface PlaceholderArt {
  topColor: string;
  bottomColor: string;
  archColor: string;
  lineColor: string;
  figureColor: string;
  labelColor: string;
  silhouettePath: string;
}

/** FNV-1a, without its low bits, which vary little between similar strings. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 8;
}

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  return elements[index % elements.length] as Element;
}

/**
 * Returns the picture of a doll without a photo. `brand` selects a family of tints; `title` selects
 * one of them and the silhouette, so that a collection of a single brand is still varied.
 */
export function getPlaceholderArt(
  { colors, isDark }: Theme,
  { brand, title }: { brand: string; title: string },
): PlaceholderArt {
  const titleHash = hashText(title);
  const tintIndex = hashText(brand.toLowerCase()) + (titleHash % TINT_COUNT_PER_BRAND);
  // The shelf's colour mutes the tint towards the theme.
  const tint = mixColors(getCyclicElement(PLACEHOLDER_TINTS, tintIndex), colors.shelfEdge, 0.15);
  return {
    topColor: mixColors(colors.surface, tint, 0.18),
    bottomColor: mixColors(colors.surface, tint, isDark ? 0.24 : 0.3),
    archColor: mixColors(colors.surface, tint, isDark ? 0.1 : 0.07),
    lineColor: mixColors(colors.surface, tint, isDark ? 0.8 : 0.55),
    figureColor: isDark
      ? mixColors(tint, colors.text, 0.35)
      : mixColors(colors.surface, tint, 0.72),
    labelColor: mixColors(colors.text, tint, 0.3),
    silhouettePath: getCyclicElement(SILHOUETTES, titleHash),
  };
}
