import type { ColorPair } from '../theme/colors';

export const buttonColors = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'accent', background: 'accentSurface' },
  neutral: { foreground: 'text', background: 'surface' },
  text: { foreground: 'accent', background: 'transparent' },
  destructive: { foreground: 'onError', background: 'error' },
  destructiveNeutral: { foreground: 'error', background: 'surface' },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof buttonColors;
