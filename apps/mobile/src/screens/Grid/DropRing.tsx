import { motion, sizes, useTheme } from '@tiledrop/ui';
import type { ReactNode } from 'react';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { DropTargetState } from '../../components/drag/DropTarget';
import { useHoverProgress } from '../../components/drag/useHoverProgress';

const RING_OFFSET = 6;

interface DropRingProps {
  target: DropTargetState;
  iconSize: number;
  isEnabled: boolean;
  children: ReactNode;
}

/** Enlarges a tile's icon inside an accent ring while a drag is over it. */
export function DropRing({
  target,
  iconSize,
  isEnabled,
  children,
}: DropRingProps) {
  const { borderRadii, colors } = useTheme();
  const hoverProgress = useHoverProgress(target, isEnabled);
  const iconStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(
          hoverProgress.get(),
          [0, 1],
          [1, motion.dropTargetScale]
        ),
      },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: clamp(hoverProgress.get(), 0, 1),
  }));

  return (
    <Animated.View style={iconStyle}>
      <Animated.View
        style={[
          {
            position: 'absolute',
            inset: -RING_OFFSET,
            borderWidth: 3,
            borderColor: colors.accent,
            borderRadius:
              (borderRadii.tile * iconSize) / sizes.tile + RING_OFFSET,
          },
          ringStyle,
        ]}
      />
      {children}
    </Animated.View>
  );
}
