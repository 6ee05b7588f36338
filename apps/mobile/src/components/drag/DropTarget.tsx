import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useRuntime';
import type { InputItem } from '../../models/inputItem';
import type { DragOrigin } from './dragPayload';
import { useDragStore } from './DragProvider';
import type { TargetHandlers } from './measureDropLayout';
import { useDropTarget } from './useDropTarget';
import { useSystemDrop } from './useSystemDrop';

export interface DropTargetState {
  targetId: string;
  /** Is true under a drag from this app or from another. */
  isHovered: boolean;
  isSystemDragHovering: boolean;
}

interface DropTargetProps {
  acceptsItems: (items: readonly InputItem[], origin: DragOrigin) => boolean;
  /** Resolves to whether it took the items. */
  onDropItems: (items: readonly InputItem[]) => Promise<boolean>;
  /** Handles the drags that move or add a tile. */
  tileHandlers?: Omit<TargetHandlers, 'hint'>;
  hint?: string;
  /** A higher layer occludes the targets below it. Screens are layer 0. */
  layer?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: (state: DropTargetState) => ReactNode;
}

/** Takes items that are dragged inside the app or from another app. */
export function DropTarget({
  acceptsItems,
  onDropItems,
  tileHandlers,
  hint,
  layer,
  style,
  testID,
  children,
}: DropTargetProps) {
  const { SystemDropView } = useServices();
  const { id, isEnabled, viewProps } = useDropTarget(
    {
      hint,
      accepts: (payload) =>
        payload.kind === 'items'
          ? acceptsItems(payload.items, payload.origin)
          : (tileHandlers?.accepts(payload) ?? false),
      onHover: tileHandlers?.onHover,
      onDrop(payload) {
        if (payload.kind === 'items') void onDropItems(payload.items);
        else tileHandlers?.onDrop(payload);
      },
    },
    layer
  );
  const isHovered = useDragStore((state) => state.hoveredTargetId === id);
  const { isSystemDragHovering, ...systemDropHandlers } = useSystemDrop(
    onDropItems,
    isEnabled
  );

  return (
    <View {...viewProps} style={style}>
      <SystemDropView
        style={styles.content}
        testID={testID}
        {...systemDropHandlers}
      >
        {children({
          targetId: id,
          isHovered: isHovered || isSystemDragHovering,
          isSystemDragHovering,
        })}
      </SystemDropView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
