import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorScheme, Theme } from './semantic/roles';
import { themes } from './semantic/themes';

const ThemeContext = createContext(themes.light);

/** Applies a colour scheme. Nest it to fix the scheme of one screen. */
export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactNode {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
  const getStyleSheet = (theme: Theme): Styles =>
    (styleSheets[theme.scheme] ??= StyleSheet.create(defineStyles(theme)));

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
