import { Box, Icon, sizes } from '@tiledrop/ui';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useRuntime';
import type { InputItem } from '../../models/inputItem';

/** Drags `item` into other apps. Share is its screen-reader equivalent. */
export function SystemDragHandle({ item }: { item: InputItem }) {
  const { SystemDragView } = useServices();
  return (
    <Box
      aria-hidden
      width={sizes.touchTarget}
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={GripVertical} color="textMuted" />
      <SystemDragView
        item={item}
        style={StyleSheet.absoluteFill}
        testID="system-drag-handle"
      />
    </Box>
  );
}
