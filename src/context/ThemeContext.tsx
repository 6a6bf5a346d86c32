import { FREE_THEME_ID, type ThemeId } from '@vitrine/domain';
import { themes, type Theme } from '@vitrine/theme';
import { createContext, use, type PropsWithChildren } from 'react';

const ThemeContext = createContext<Theme>(themes[FREE_THEME_ID]);

export function ThemeProvider({ themeId, children }: PropsWithChildren<{ themeId: ThemeId }>) {
  return <ThemeContext value={themes[themeId]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

type StyleFactory<Styles> = (theme: Theme) => Styles;

const styleCache = new WeakMap<StyleFactory<unknown>, Partial<Record<ThemeId, unknown>>>();

function getStyles<Styles>(createStyles: StyleFactory<Styles>, theme: Theme): Styles {
  const stylesByThemeId = styleCache.get(createStyles) ?? {};
  styleCache.set(createStyles, stylesByThemeId);
  return (stylesByThemeId[theme.id] ??= createStyles(theme)) as Styles;
}

/** Runs `createStyles` once per theme for all instances, so it must be a module-level function. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return getStyles(createStyles, useTheme());
}
