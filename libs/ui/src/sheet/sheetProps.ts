import { createContext, type ReactNode } from 'react';

import type { OverlayControlProps } from '../overlay/Overlay';

export interface SheetProps extends OverlayControlProps {
  title?: string;
  subtitle?: string;
  /** Names a sheet without `title` for screen readers. */
  label?: string;
  headerAction?: ReactNode;
  hasCloseButton?: boolean;
  footer?: ReactNode;
  /**
   * `content` fits the content. `half` does too, but leaves the upper part of
   * the screen visible. `tall` always has the maximum height.
   */
  size?: 'content' | 'half' | 'tall';
  /** Slides the sheet away but keeps it mounted, so a drag from it continues. */
  isLowered?: boolean;
}

// BottomSheet takes its handle, footer and backdrop as component types. They
// read the props from context because a new type would remount them.
export const SheetPropsContext = createContext<SheetProps | null>(null);
