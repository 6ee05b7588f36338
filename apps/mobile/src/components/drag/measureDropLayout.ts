import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

import type { DragPayload } from './dragPayload';
import type { DropLayout, Rect } from './dropGeometry';

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

export interface TargetHandlers {
  accepts: (payload: DragPayload) => boolean;
  onDrop: (payload: DragPayload) => void;
  onHover?: (payload: DragPayload) => void;
  /** Says what releasing will do. */
  hint?: string;
}

export interface RegisteredTarget {
  id: string;
  viewRef: ViewRef;
  layer: number;
  isScrolling: boolean;
  getHandlers: () => TargetHandlers;
}

export interface ScrollArea {
  viewportRef: ViewRef;
  /** Marks the top left corner of the scrolling content. */
  contentOriginRef: ViewRef;
}

function measureView(viewRef: ViewRef | undefined) {
  return new Promise<Rect | null>((resolve) => {
    if (!viewRef?.current) return resolve(null);
    viewRef.current.measureInWindow((x, y, width, height) =>
      resolve({ x, y, width, height })
    );
  });
}

/**
 * Measures every target for a drag of `payload`. Scrolling targets are taken
 * relative to their content, so the result holds at any scroll offset.
 */
export async function measureDropLayout(
  targets: RegisteredTarget[],
  scrollArea: ScrollArea | null,
  payload: DragPayload
): Promise<DropLayout> {
  const [viewport, contentOrigin, rects] = await Promise.all([
    measureView(scrollArea?.viewportRef),
    measureView(scrollArea?.contentOriginRef),
    Promise.all(targets.map(({ viewRef }) => measureView(viewRef))),
  ]);

  const removeScrollOffset = (rect: Rect): Rect =>
    viewport && contentOrigin
      ? {
          ...rect,
          x: viewport.x + rect.x - contentOrigin.x,
          y: viewport.y + rect.y - contentOrigin.y,
        }
      : rect;

  return {
    viewport,
    targets: targets.flatMap(
      ({ id, layer, isScrolling, getHandlers }, index) => {
        const rect = rects[index];
        if (!rect) return [];
        return {
          ...(isScrolling ? removeScrollOffset(rect) : rect),
          id,
          layer,
          isScrolling,
          isAccepting: getHandlers().accepts(payload),
        };
      }
    ),
  };
}
