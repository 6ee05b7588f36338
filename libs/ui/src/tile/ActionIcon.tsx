import type { LucideIcon } from 'lucide-react-native';

import { Box } from '../box/Box';
import { Emoji } from '../icon/Emoji';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useTint } from './useTint';

interface ActionIconProps {
  /** Has the form `#RRGGBB`. */
  color: string;
  icon?: LucideIcon;
  /** Takes precedence over `icon`. */
  emoji?: string | null;
  size?: number;
  /** Draws a white glyph on the full colour, as an app icon. */
  isFilled?: boolean;
}

export function ActionIcon({
  color,
  icon: Glyph,
  emoji,
  size = sizes.tile,
  isFilled = false,
}: ActionIconProps) {
  const { borderRadii, colors } = useTheme();
  const { backgroundColor, glyphColor } = useTint(color);
  const glyphSize = Math.round(size * 0.46);

  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      style={{
        borderRadius: (borderRadii.tile * size) / sizes.tile,
        backgroundColor: isFilled ? color : backgroundColor,
      }}
    >
      {emoji ? (
        <Emoji emoji={emoji} size={glyphSize} />
      ) : (
        Glyph && (
          <Glyph
            color={isFilled ? colors.onTile : glyphColor}
            size={glyphSize}
          />
        )
      )}
    </Box>
  );
}
