import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { RingColor } from '../core/scoring';

const DARK_COLORS = {
  background: '#111111',
  surface: '#222222',
  border: '#555555',
  divider: '#363636',
  primary: '#2266CC',
  onPrimary: '#FFFFFF',
  secondary: '#444444',
  destructive: '#C62828',
  accent: '#6AA5FF',
  text: '#FFFFFF',
  mutedText: '#AAAAAA',
  error: '#FF6666',
  warning: '#FFB020',
  success: '#2FE08F',
};

export type Colors = typeof DARK_COLORS;

/** High contrast, for sunlight. */
const LIGHT_COLORS: Colors = {
  background: '#FFFFFF',
  surface: '#EFF0F2',
  border: '#767676',
  divider: '#D2D4D8',
  primary: '#1B55AD',
  onPrimary: '#FFFFFF',
  secondary: '#D7D9DD',
  destructive: '#B3261E',
  accent: '#174C9E',
  text: '#000000',
  mutedText: '#444444',
  error: '#B3261E',
  warning: '#7D4E00',
  success: '#00693A',
};

interface Theme {
  name: 'dark' | 'light';
  colors: Colors;
  /** For lines and bars, which need a contrast of only 3:1 and so can differ more in hue. */
  chartColors: Colors;
}

export const THEMES: Record<Theme['name'], Theme> = {
  dark: { name: 'dark', colors: DARK_COLORS, chartColors: DARK_COLORS },
  light: {
    name: 'light',
    colors: LIGHT_COLORS,
    chartColors: {
      ...LIGHT_COLORS,
      accent: '#2266CC',
      mutedText: '#70747B',
      warning: '#BF5700',
      success: '#00854A',
    },
  },
};

export interface Swatch {
  fill: string;
  /** For text and lines on `fill`. */
  foreground: string;
}

/** A target face has the same colours in both themes. */
export const RING_SWATCHES: Record<RingColor | 'miss', Swatch> = {
  gold: { fill: '#FFD52B', foreground: '#111111' },
  red: { fill: '#D62F2A', foreground: '#FFFFFF' },
  blue: { fill: '#2FA8E1', foreground: '#111111' },
  black: { fill: '#1A1A1A', foreground: '#FFFFFF' },
  white: { fill: '#FAFAF6', foreground: '#111111' },
  tan: { fill: '#C9A36B', foreground: '#111111' },
  miss: { fill: '#555555', foreground: '#FFFFFF' },
};

/** The lights of the shot timer, the same in both themes. */
export const SIGNAL_SWATCHES = {
  red: { fill: '#C81E1E', foreground: '#FFFFFF' },
  green: { fill: '#1FCB62', foreground: '#111111' },
  amber: { fill: '#FFB020', foreground: '#111111' },
} satisfies Record<string, Swatch>;

/** For layers drawn over a face or a video. */
export const OVERLAY_COLORS = {
  marker: '#FF6600',
  markerStroke: '#FFFFFF',
  guide: '#00FF88',
  outline: '#111111',
  trace: '#FFD52B',
  scrim: '#111111CC',
  backdrop: '#2A2F38',
};

/** From the lowest density to the highest. Purple keeps a heat map distinct from the rings. */
export const HEAT_MAP_COLORS = ['#4B2AA8', '#C2338F', '#FF6600', '#FFF6D6'];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { default: 8, chip: 6 };
export const MIN_TOUCH_SIZE = 44;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = StyleSheet.create({
  total: { fontFamily: FONTS.bold, fontSize: 34, ...TABULAR_FIGURES },
  figure: { fontFamily: FONTS.bold, fontSize: 22, ...TABULAR_FIGURES },
  number: { fontFamily: FONTS.bold, fontSize: 15, ...TABULAR_FIGURES },
  title: { fontFamily: FONTS.bold, fontSize: 22 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17 },
  button: { fontFamily: FONTS.semiBold, fontSize: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  stats: { fontFamily: FONTS.regular, fontSize: 14, ...TABULAR_FIGURES },
  chip: { fontFamily: FONTS.medium, fontSize: 13 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
});

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** `StyleSheet.create` for styles that depend on the theme. Returns a hook. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const getStyles = memoize((colors: Colors) =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
