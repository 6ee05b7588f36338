import { createContext, type ReactNode } from 'react';

export const MAX_FONT_SCALE = 2;
const COMPACT_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits text growth in an area that cannot scroll, such as a header. */
export function CompactText({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
