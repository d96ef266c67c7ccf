import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, GRADIENTS, type Gradients } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  gradients: Gradients;
  /** Values for the boxShadow style. */
  shadows: { card: string; primaryButton: string; shelf: string; thumb: string };
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: COLORS.light,
    gradients: GRADIENTS.light,
    shadows: {
      card: '0 4px 16px #6F5AE012',
      primaryButton: '0 8px 18px #9A4CB74D',
      shelf: '0 8px 10px #2B254724',
      thumb: '0 1px 4px #2B254726',
    },
  },
  dark: {
    scheme: 'dark',
    colors: COLORS.dark,
    gradients: GRADIENTS.dark,
    shadows: {
      card: '0 4px 16px #05030F26',
      primaryButton: '0 8px 18px #9A4CB733',
      shelf: '0 8px 10px #05030F40',
      thumb: '0 1px 4px #05030F66',
    },
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per appearance and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
