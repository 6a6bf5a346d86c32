import type { Theme } from '@vitrine/theme';

/** Returns three bar colours, from the most contrast with a card to the least. */
export function getChartColors({ colors, isDark }: Theme) {
  return {
    strong: colors.primary,
    medium: isDark ? colors.shelfTop : colors.shelfEdge,
    faint: isDark ? colors.shelfEdge : colors.shelfTop,
  };
}
