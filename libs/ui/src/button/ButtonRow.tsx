import { createContext, type ReactNode } from 'react';

import { useIsLargeText } from '../accessibility/useIsLargeText';
import { Box } from '../box/Box';

export const IsInButtonRowContext = createContext(false);

/** Lays buttons out at equal widths, or in a column when text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isRow = !useIsLargeText();
  return (
    <Box flexDirection={isRow ? 'row' : 'column'} gap="s">
      <IsInButtonRowContext value={isRow}>{children}</IsInButtonRowContext>
    </Box>
  );
}
