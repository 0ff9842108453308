import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { textSize } from './platform/textSize';

const darkColors = {
  background: '#0D1220',
  surface: '#171E31',
  sunken: '#252D44',
  line: '#2B3550',
  outline: '#6B7896',
  text: '#EEF1F8',
  muted: '#A3ADC4',
  accent: '#F2C469',
  onAccent: '#1B1503',
  accentSoft: '#2E2A1F',
  danger: '#FFC3A3',
  dangerSoft: '#4A2B1E',
  positive: '#B5D6FF',
  positiveSoft: '#1D3558',
  scrim: '#000000',
};

const lightColors: typeof darkColors = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  sunken: '#ECE9E1',
  line: '#E2DED3',
  outline: '#858A99',
  text: '#171B28',
  muted: '#5A6072',
  accent: '#7A5200',
  onAccent: '#FFFFFF',
  accentSoft: '#F8EBCB',
  danger: '#8F3408',
  dangerSoft: '#FCE1D0',
  positive: '#164A94',
  positiveSoft: '#D9E8FB',
  scrim: '#171B28',
};

/** A diverging scale. Blue and orange stay apart for colour-blind readers. */
export type ScaleStep = 'strongPositive' | 'positive' | 'neutral' | 'negative' | 'strongNegative';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof darkColors;
  scale: Record<ScaleStep, { fill: string; glyph: string }>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  dark: {
    scheme: 'dark',
    colors: darkColors,
    scale: {
      strongPositive: { fill: '#7DB8FF', glyph: '#071527' },
      positive: { fill: darkColors.positiveSoft, glyph: darkColors.positive },
      neutral: { fill: darkColors.sunken, glyph: darkColors.muted },
      negative: { fill: darkColors.dangerSoft, glyph: darkColors.danger },
      strongNegative: { fill: '#FF9A62', glyph: '#261003' },
    },
  },
  light: {
    scheme: 'light',
    colors: lightColors,
    scale: {
      strongPositive: { fill: '#1D5BB5', glyph: '#FFFFFF' },
      positive: { fill: lightColors.positiveSoft, glyph: lightColors.positive },
      neutral: { fill: lightColors.sunken, glyph: lightColors.muted },
      negative: { fill: lightColors.dangerSoft, glyph: lightColors.danger },
      strongNegative: { fill: '#B4430C', glyph: '#FFFFFF' },
    },
  },
};

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'positive';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 9, md: 12, lg: 14, sheet: 22, round: 999 } as const;
export const size = { target: 44, control: 48, column: 640 } as const;
export const PRESSED_OPACITY = 0.65;
/** Keeps content to a readable width, in the middle of a wide screen. */
export const readableColumn = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
} as const;
export const fonts = { serif: 'Fraunces600', regular: 'Inter400', strong: 'Inter600' } as const;

/** In points, at the usual text size. */
export const typeScale = {
  display: { size: 30, line: 38 },
  title: { size: 21, line: 27 },
  heading: { size: 17, line: 23 },
  // Safari zooms the page when a field's text is under 16 px.
  input: { size: 16, line: 22 },
  body: { size: 15, line: 21 },
  small: { size: 13, line: 18 },
  caption: { size: 12, line: 16 },
} as const;

function typeStyle(fontFamily: string, type: { size: number; line: number }): TextStyle {
  return { fontFamily, fontSize: textSize(type.size), lineHeight: textSize(type.line) };
}

export const typography = {
  display: typeStyle(fonts.serif, typeScale.display),
  title: typeStyle(fonts.serif, typeScale.title),
  heading: typeStyle(fonts.strong, typeScale.heading),
  input: typeStyle(fonts.regular, typeScale.input),
  body: typeStyle(fonts.regular, typeScale.body),
  small: typeStyle(fonts.regular, typeScale.small),
  caption: typeStyle(fonts.regular, typeScale.caption),
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets: Partial<Record<Theme['scheme'], T>> = {};
  const sheetFor = (theme: Theme): T => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): T {
    'use no memo';
    return sheetFor(useTheme());
  };
}
