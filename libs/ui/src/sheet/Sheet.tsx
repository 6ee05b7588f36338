import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { SheetFrame } from './SheetFrame';
import type { SheetProps } from './sheetProps';
import { useScrollableProps } from './useScrollableProps';

/** Renders a sheet whose content scrolls between a fixed header and footer. */
export function Sheet({
  children,
  ...sheetProps
}: SheetProps & { children: ReactNode }) {
  const scrollableProps = useScrollableProps(sheetProps);
  return (
    <SheetFrame {...sheetProps}>
      <BottomSheetScrollView {...scrollableProps}>
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
