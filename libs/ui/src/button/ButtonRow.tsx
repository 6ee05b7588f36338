import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box, type BoxProps } from '../box/Box';

type ButtonLayout = Pick<BoxProps, 'flex' | 'flexGrow' | 'paddingHorizontal'>;

const equalWidthLayout: ButtonLayout = { flex: 1, paddingHorizontal: 'xs' };
const wrappingLayout: ButtonLayout = { flexGrow: 1, paddingHorizontal: 's' };

export const ButtonLayoutContext = createContext<ButtonLayout>({});

/** Lays buttons out at equal widths, and wraps them when text is enlarged. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      <ButtonLayoutContext
        value={fontScale > 1 ? wrappingLayout : equalWidthLayout}
      >
        {children}
      </ButtonLayoutContext>
    </Box>
  );
}
