import type { ColorPair } from '../theme/colors';

export const badgeColors = {
  accent: { foreground: 'onAccent', background: 'accent' },
  neutral: { foreground: 'background', background: 'textSecondary' },
  success: { foreground: 'background', background: 'success' },
  warning: { foreground: 'background', background: 'warning' },
  error: { foreground: 'onError', background: 'error' },
} satisfies Record<string, ColorPair>;
