import { Box, CornerBadge, useTheme } from '@tiledrop/ui';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { InputItem } from '../../models/inputItem';
import { ItemThumbnail } from '../ItemThumbnail';
import { TileIcon } from '../TileIcon';
import { useDragContext, useDragStore } from './DragProvider';

const PREVIEW_SIZE = 56;
/** Holds the preview clear of the finger and of the icon under it. */
const POINTER_OFFSET = { x: 28, y: -58 };
const CARD_ANGLES = ['4deg', '-7deg', '13deg'];

function ItemStack({ items }: { items: readonly InputItem[] }) {
  const { shadows } = useTheme();
  const cards = CARD_ANGLES.flatMap((rotate, index) => {
    const item = items[index];
    return item ? [{ item, rotate }] : [];
  });
  return (
    <>
      {cards.reverse().map(({ item, rotate }, index) => (
        <Box
          key={rotate}
          position="absolute"
          borderRadius="input"
          style={[
            { transform: [{ rotate }] },
            index === 0 && { boxShadow: shadows.floating },
          ]}
        >
          <ItemThumbnail item={item} size={PREVIEW_SIZE} />
        </Box>
      ))}
      {items.length > 1 && <CornerBadge count={items.length} />}
    </>
  );
}

/** Draws the dragged payload. Its parent must start at the window's origin. */
export function DragPreview() {
  const { shadows } = useTheme();
  const { previewX, previewY, previewScale } = useDragContext().values;
  const payload = useDragStore((state) => state.previewPayload);
  const animatedStyle = useAnimatedStyle(() => {
    const scale = previewScale.get();
    return {
      transform: [
        { translateX: previewX.get() + POINTER_OFFSET.x * scale },
        { translateY: previewY.get() + POINTER_OFFSET.y * scale },
        { scale },
      ],
    };
  });

  // The view stays mounted, so that it is in position when the payload renders.
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[styles.preview, animatedStyle]}
    >
      {payload && (
        <Box flex={1} testID="drag-preview">
          {payload.kind === 'items' ? (
            <ItemStack items={payload.items} />
          ) : (
            <Box
              flex={1}
              alignItems="center"
              justifyContent="center"
              borderRadius="tile"
              backgroundColor="surfaceRaised"
              style={{ margin: -8, boxShadow: shadows.floating }}
            >
              <TileIcon tile={payload.tile} size={PREVIEW_SIZE} />
            </Box>
          )}
        </Box>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: -PREVIEW_SIZE / 2,
    left: -PREVIEW_SIZE / 2,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
  },
});
