import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/playfair-display/600.css';
import type { Theme } from '@vitrine/theme';
import { useLayoutEffect } from 'react';
import './global.css';
import { createColorVariables, TOKEN_VARIABLES } from './themeVariables';

/** Sets the CSS variables of `theme` on the root element before the browser paints. */
export function useDocumentTheme(theme: Theme): void {
  useLayoutEffect(() => {
    const variables = { ...TOKEN_VARIABLES, ...createColorVariables(theme) };
    for (const [name, value] of Object.entries(variables)) {
      document.documentElement.style.setProperty(name, String(value));
    }
  }, [theme]);
}
