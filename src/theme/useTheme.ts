import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

/** Provided at the root. Camera screens provide `dark` again, whatever the user's theme. */
export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
