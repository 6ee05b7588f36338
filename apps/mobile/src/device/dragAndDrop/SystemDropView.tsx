import { Platform, StyleSheet, View } from 'react-native';

import {
  type DroppedItem,
  DropTargetView,
  type DropTargetViewProps,
} from '../../../modules/tiledrop-system/dragAndDrop';
import type { SystemDropViewProps } from '../../services/nativeComponents';
import type { IncomingItems } from '../../services/shareService';
import { createIncomingItems } from '../incomingItems';

async function convertDroppedItems(
  droppedItems: DroppedItem[]
): Promise<IncomingItems> {
  const { items, refusedCount } = await createIncomingItems(
    droppedItems.filter((item) => item.kind === 'file'),
    droppedItems.filter((item) => item.kind === 'text').map(({ text }) => text)
  );
  const unreadableCount = droppedItems.filter(
    ({ kind }) => kind === 'unreadable'
  ).length;
  return { items, refusedCount: refusedCount + unreadableCount };
}

export function SystemDropView({
  onDrop,
  onHoverChange,
  children,
  style,
  testID,
}: SystemDropViewProps) {
  const targetProps: DropTargetViewProps = {
    testID,
    onHoverChanged: ({ nativeEvent }) => onHoverChange(nativeEvent.isHovering),
    onItemsDropped: ({ nativeEvent }) => {
      void convertDroppedItems(nativeEvent.items).then(onDrop);
    },
  };

  // Android's view is a LinearLayout, which would move its children. It gets
  // drags from behind them instead.
  if (Platform.OS === 'android') {
    return (
      <View style={style}>
        <DropTargetView {...targetProps} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    );
  }
  return (
    <DropTargetView {...targetProps} style={style}>
      {children}
    </DropTargetView>
  );
}
