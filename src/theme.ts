import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const darkColors = {
  screen: '#121212',
  card: '#1E1E1E',
  raised: '#2A2A2C',
  outline: '#2C2C2E',
  text: '#ECEDEE',
  secondary: '#9BA1A6',
  onAccent: '#0A0A0A',
  accent: '#4F9DF5',
  birthdays: '#F0679A',
  todos: '#F5A03C',
  calls: '#34C3A5',
  car: '#A98BF0',
  error: '#F26B68',
  success: '#34C3A5',
  warning: '#F5A03C',
  switchTrack: '#48484C',
  switchThumb: '#FFFFFF',
  shadow: '#00000066',
};

const lightColors: typeof darkColors = {
  screen: '#F5F6F8',
  card: '#FFFFFF',
  raised: '#E9EBEF',
  outline: '#E0E2E7',
  text: '#16181C',
  secondary: '#5F666E',
  onAccent: '#FFFFFF',
  accent: '#1668C9',
  birthdays: '#C2185B',
  todos: '#A35100',
  calls: '#007365',
  car: '#5E35B1',
  error: '#C62828',
  success: '#007365',
  warning: '#A35100',
  switchTrack: '#C4C8CF',
  switchThumb: '#FFFFFF',
  shadow: '#00000026',
};

export type ColorName = keyof typeof darkColors;
export type Theme = { isDark: boolean; colors: Record<ColorName, string> };

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, full: 999 } as const;
export const sizes = { touchTarget: 44, row: 46, rowInset: 14, rowGap: 12 } as const;
export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

/** Limits of the system text scale: `fixed` is for text inside grids, discs and other fixed shapes. */
export const maxFontScale = { flowing: 1.5, fixed: 1.1 } as const;

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const typography = {
  title: { fontSize: 24, fontWeight: '700', letterSpacing: -0.3 },
  subtitle: { fontSize: 20, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, fontWeight: '700' },
  rowTitle: { fontSize: 16, fontWeight: '600' },
  field: { fontSize: 16 },
  body: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 14, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  groupLabel: { fontSize: 12, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
  event: { fontSize: 12, fontWeight: '600', lineHeight: 15 },
  axis: { fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
