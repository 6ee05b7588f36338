import { useTheme } from '../theme/theme';
import { applyOpacity, lightenColor } from '../theme/tint';

/** Returns the current theme's fill and glyph colours for `hexColor`. */
export function useTint(hexColor: string) {
  const { backgroundOpacity, glyphWhiteRatio } = useTheme().tileTint;
  return {
    backgroundColor: applyOpacity(hexColor, backgroundOpacity),
    glyphColor: lightenColor(hexColor, glyphWhiteRatio),
  };
}
