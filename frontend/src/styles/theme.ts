import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type ColorName } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { thumbnail: 12, field: 16, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = { button: 52, touchTarget: 44, chip: 36, pill: 24, listRow: 56, tabBar: 68, icon: 20 } as const;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Values for the boxShadow style property. */
  shadows: Record<'card' | 'actionBar' | 'button' | 'floating', string>;
}

const shadows = {
  card: '0 4px 16px #2A302C12',
  actionBar: '0 -4px 16px #2A302C12',
  button: '0 4px 12px #2A302C2E',
  floating: '0 8px 28px #2A302C2E',
};

export const lightTheme: Theme = { isDark: false, colors: lightColors, shadows };

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: { ...shadows, floating: '0 8px 28px #00000080' },
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
