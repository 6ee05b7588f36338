import { Box, type BoxProps } from '../box/Box';
import { SurfaceColorContext } from './surfaceColor';

export function Card({ children, ...boxProps }: BoxProps) {
  return (
    <Box
      backgroundColor="surface"
      borderRadius="card"
      padding="l"
      {...boxProps}
    >
      <SurfaceColorContext value="track">{children}</SurfaceColorContext>
    </Box>
  );
}
