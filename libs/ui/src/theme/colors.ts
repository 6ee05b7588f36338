import { palette } from './palette';

export const lightColors = {
  transparent: palette.transparent,
  scrim: palette.black,
  background: palette.white,
  surface: palette.gray50,
  surfaceRaised: palette.white,
  surfaceSelected: palette.white,
  track: palette.gray100,
  divider: palette.gray200,
  outline: palette.gray300,
  text: palette.gray900,
  textSecondary: palette.gray600,
  textMuted: palette.gray500,
  accent: palette.teal600,
  onAccent: palette.white,
  accentSurface: palette.teal50,
  error: palette.red600,
  onError: palette.white,
  errorSurface: palette.red50,
  success: palette.green600,
  successSurface: palette.green50,
  warning: palette.amber600,
  warningSurface: palette.amber50,
  onTile: palette.white,
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  transparent: palette.transparent,
  scrim: palette.black,
  background: palette.gray900,
  surface: palette.gray800,
  surfaceRaised: palette.gray750,
  surfaceSelected: palette.gray600,
  track: palette.gray700,
  divider: palette.gray650,
  outline: palette.gray400,
  text: palette.gray25,
  textSecondary: palette.gray200,
  textMuted: palette.gray300,
  accent: palette.teal300,
  onAccent: palette.teal900,
  accentSurface: palette.teal800,
  error: palette.red300,
  onError: palette.red900,
  errorSurface: palette.red800,
  success: palette.green300,
  successSurface: palette.green800,
  warning: palette.amber300,
  warningSurface: palette.amber800,
  onTile: palette.white,
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'track' },
  info: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof toneColors;
