import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../box/Box';
import { tileColors } from '../theme/palette';
import { useTint } from '../tile/useTint';

interface ThumbnailProps {
  icon?: LucideIcon;
  /** Has the form `#RRGGBB`. */
  color?: string;
  size?: number;
  /** Holds an image with `flex: 1`, which is drawn over `icon`. */
  children?: ReactNode;
}

/** Frames a file's image, or the tinted icon of its type. */
export function Thumbnail({
  icon: Glyph,
  color = tileColors.teal,
  size = 48,
  children,
}: ThumbnailProps) {
  const { backgroundColor, glyphColor } = useTint(color);
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      borderRadius="input"
      backgroundColor="background"
      overflow="hidden"
    >
      <Box
        flex={1}
        alignItems="center"
        justifyContent="center"
        style={{ backgroundColor }}
      >
        {Glyph && <Glyph color={glyphColor} size={Math.round(size * 0.44)} />}
      </Box>
      {children ? <Box style={StyleSheet.absoluteFill}>{children}</Box> : null}
    </Box>
  );
}
