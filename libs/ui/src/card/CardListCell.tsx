import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import { Divider } from '../divider/Divider';

interface CardListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row of a virtualized list as a part of a `CardList`. */
export function CardListCell({ isFirst, isLast, children }: CardListCellProps) {
  const topRadius = isFirst ? 'card' : undefined;
  const bottomRadius = isLast ? 'card' : undefined;
  return (
    <Box
      backgroundColor="surface"
      paddingHorizontal="l"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Divider />}
      {children}
    </Box>
  );
}
