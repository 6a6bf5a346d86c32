import { radii, shadows, sizes, spacing, typography, type Theme } from '@vitrine/theme';
import { kebabCase } from 'es-toolkit';

export type CssVariables = Record<`--${string}`, string | number>;

const ROOT_FONT_SIZE_PIXELS = 16;
const FONT_STACKS: Record<string, string> = {
  Inter: 'Inter, system-ui, sans-serif',
  PlayfairDisplay: '"Playfair Display", Georgia, serif',
};

/** Sizes in rem follow the browser's text size setting. */
function convertToRem(pixels: number): string {
  return `${pixels / ROOT_FONT_SIZE_PIXELS}rem`;
}

function createVariables<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  formatToken: (token: Token) => string,
): CssVariables {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [
      `--${prefix}-${kebabCase(name)}`,
      formatToken(token),
    ]),
  );
}

/** Returns the `font` shorthand of a type token, whose family reads like "Inter_600SemiBold". */
function formatFont(token: { fontFamily: string; fontSize: number; lineHeight: number }): string {
  const [family = '', weight = ''] = token.fontFamily.split('_');
  const size = `${convertToRem(token.fontSize)}/${convertToRem(token.lineHeight)}`;
  return `${parseInt(weight)} ${size} ${FONT_STACKS[family]}`;
}

/** The variables that are equal in every theme. */
export const TOKEN_VARIABLES: CssVariables = {
  ...createVariables('space', spacing, (pixels) => `${pixels}px`),
  ...createVariables('radius', radii, (pixels) => `${pixels}px`),
  ...createVariables('font', typography, formatFont),
  ...createVariables('tracking', typography, (token) => `${token.letterSpacing}px`),
  ...createVariables(
    'shadow',
    shadows,
    ({ offsetX, offsetY, blurRadius, color, opacity }) =>
      `${offsetX}px ${offsetY}px ${blurRadius}px rgb(from ${color} r g b / ${opacity})`,
  ),
  '--size-touch-target': convertToRem(sizes.touchTarget),
  '--size-button': convertToRem(sizes.button),
  '--size-shelf-top': `${sizes.shelfTop}px`,
  '--size-shelf-edge': `${sizes.shelfEdge}px`,
  '--photo-aspect-ratio': sizes.photoAspectRatio,
};

export function createColorVariables(theme: Theme): CssVariables {
  return {
    ...createVariables('color', { ...theme.colors }, String),
    '--color-scheme': theme.isDark ? 'dark' : 'light',
  };
}
