import { Children, type ReactNode } from 'react';

import { useIsLargeText } from '../accessibility/useIsLargeText';
import { Box } from '../box/Box';

/** Lays buttons out at equal widths, or in a column when text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <Box flexDirection={isLargeText ? 'column' : 'row'} gap="s">
      {Children.map(
        children,
        (child) =>
          child && (
            <Box flex={isLargeText ? undefined : 1} justifyContent="center">
              {child}
            </Box>
          )
      )}
    </Box>
  );
}
