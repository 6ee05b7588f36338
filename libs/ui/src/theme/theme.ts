import { createTheme, useTheme as useRestyleTheme } from '@shopify/restyle';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './fonts';

const { heading, regular, strong } = fontFamilies;

export const lightTheme = createTheme({
  colors: lightColors,
  spacing: {
    none: 0,
    xxs: 2,
    xs: 4,
    s: 8,
    m: 12,
    l: 16,
    gutter: 20,
    xl: 24,
    xxl: 32,
    // Aligns the glyph of an icon or text button with the container's edge.
    outset: -12,
  },
  borderRadii: {
    checkbox: 6,
    tag: 8,
    input: 10,
    button: 12,
    card: 14,
    tile: 19,
    sheet: 20,
    full: 999,
  },
  textVariants: {
    defaults: {
      color: 'text',
      fontFamily: regular,
      fontSize: 15,
      lineHeight: 22,
    },
    display: { fontFamily: heading, fontSize: 28, lineHeight: 36 },
    title: { fontFamily: heading, fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: heading, fontSize: 18, lineHeight: 24 },
    overline: {
      color: 'textMuted',
      fontFamily: heading,
      fontSize: 11,
      lineHeight: 16,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
    body: {},
    bodyStrong: { fontFamily: strong },
    control: { fontFamily: strong, fontSize: 14, lineHeight: 20 },
    detail: { color: 'textMuted', fontSize: 13, lineHeight: 18 },
    label: {
      color: 'textSecondary',
      fontFamily: strong,
      fontSize: 13,
      lineHeight: 18,
    },
    caption: { color: 'textSecondary', fontSize: 12, lineHeight: 16 },
    captionStrong: {
      color: 'textSecondary',
      fontFamily: strong,
      fontSize: 12,
      lineHeight: 16,
    },
  },
  shadows: {
    raised: '0 1px 3px rgba(0, 0, 0, 0.2)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.2)',
  },
  tileTint: { backgroundOpacity: 0.15, glyphWhiteRatio: 0 },
});

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  colors: darkColors,
  shadows: {
    raised: '0 1px 3px rgba(0, 0, 0, 0.3)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.45)',
  },
  tileTint: { backgroundOpacity: 0.24, glyphWhiteRatio: 0.36 },
};

/** Returns the theme of the nearest `UiProvider`. */
export function useTheme(): Theme {
  return useRestyleTheme<Theme>();
}
