import { motion } from '@tiledrop/ui';
import { useEffect } from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  clamp,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { logUnexpectedError } from '../../services/failures';
import type { DragPayload } from './dragPayload';
import { useDragContext } from './DragProvider';
import { findTarget, type Point, type Rect } from './dropGeometry';

export const DRAG_LONG_PRESS_MS = 350;
/** Keeps a resting finger from dropping on a tile that a sheet uncovers. */
const MIN_DROP_DISTANCE = 24;
/** Keeps a drop on a large target near the finger. */
const MAX_SNAP_DISTANCE = 64;
const DROP_TIMING = { duration: motion.overlayDuration };

const ACTIVATIONS = {
  immediate: { minDistance: 8 },
  longPress: { activateAfterLongPress: DRAG_LONG_PRESS_MS },
  // `activeOffsetY` is below a scroll view's touch slop, so a diagonal drag wins.
  // Android keeps a pan alive while its list scrolls, so it must fail by itself.
  vertical: { activeOffsetY: [-5, 5], failOffsetX: [-16, 16] },
} satisfies Record<string, PanGestureConfig>;

type Activation = keyof typeof ACTIVATIONS;

// The worklets Babel plugin rejects a spread in a gesture hook's argument.
function addActivation(activation: Activation, config: PanGestureConfig) {
  return { ...ACTIVATIONS[activation], ...config };
}

interface DragSourceOptions {
  /** Runs once, when the drag starts. */
  getPayload: () => DragPayload | Promise<DragPayload>;
  /** Use `longPress` in a vertical list, and `vertical` in a horizontal one. */
  activation: Activation;
  onStart?: () => void;
  testID?: string;
}

function getDropPoint(target: Rect, { x, y }: Point): Point {
  'worklet';
  return {
    x: clamp(
      target.x + target.width / 2,
      x - MAX_SNAP_DISTANCE,
      x + MAX_SNAP_DISTANCE
    ),
    y: clamp(
      target.y + target.height / 3,
      y - MAX_SNAP_DISTANCE,
      y + MAX_SNAP_DISTANCE
    ),
  };
}

/** Returns the gesture that drags a payload, for a `GestureDetector`. */
export function useDragSource({
  getPayload,
  activation,
  onStart,
  testID,
}: DragSourceOptions) {
  const { store, values } = useDragContext();
  const { pointer, startPoint, previewX, previewY, previewScale } = values;
  const { layout, scrollOffset, activeHandlerTag } = values;
  const { startDrag, endDrag, hidePreview } = store.getState();

  function handleStart() {
    onStart?.();
    startDrag(getPayload()).catch(logUnexpectedError);
  }

  function movePointer(point: Point) {
    'worklet';
    const { x, y } = startPoint.get();
    const distance = Math.hypot(point.x - x, point.y - y);
    if (pointer.get() || distance >= MIN_DROP_DISTANCE) pointer.set(point);
    previewX.set(point.x);
    previewY.set(point.y);
  }

  function shrinkPreview(delay: number) {
    'worklet';
    const animation = withTiming(0, DROP_TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(hidePreview);
    });
    previewScale.set(withDelay(delay, animation));
  }

  const gesture = usePanGesture(
    addActivation(activation, {
      testID,
      onActivate: ({ absoluteX: x, absoluteY: y, handlerTag }) => {
        'worklet';
        // A second finger must not replace the payload of a drag in progress.
        if (activeHandlerTag.get() !== null) return;
        activeHandlerTag.set(handlerTag);
        startPoint.set({ x, y });
        movePointer({ x, y });
        previewScale.set(withSpring(1, motion.spring));
        scheduleOnRN(handleStart);
      },
      onUpdate: ({ absoluteX: x, absoluteY: y, handlerTag }) => {
        'worklet';
        if (handlerTag === activeHandlerTag.get()) movePointer({ x, y });
      },
      onDeactivate: ({ canceled, handlerTag }) => {
        'worklet';
        if (handlerTag !== activeHandlerTag.get()) return;
        const point = canceled ? null : pointer.get();
        const target =
          point && findTarget(layout.get(), point, scrollOffset.get());
        activeHandlerTag.set(null);
        pointer.set(null);
        scheduleOnRN(endDrag, target ? target.id : null);

        if (point && target) {
          const dropPoint = getDropPoint(target, point);
          previewX.set(withTiming(dropPoint.x, DROP_TIMING));
          previewY.set(withTiming(dropPoint.y, DROP_TIMING));
          shrinkPreview(0);
        } else {
          previewX.set(withSpring(startPoint.get().x, motion.spring));
          previewY.set(withSpring(startPoint.get().y, motion.spring));
          shrinkPreview(motion.transitionDuration);
        }
      },
    })
  );

  // A source that unmounts during its drag gets no final event.
  const ownHandlerTag = gesture.handlerTag;
  useEffect(
    () => () => {
      if (activeHandlerTag.get() !== ownHandlerTag) return;
      activeHandlerTag.set(null);
      pointer.set(null);
      previewScale.set(0);
      endDrag(null);
      hidePreview();
    },
    [
      activeHandlerTag,
      endDrag,
      hidePreview,
      ownHandlerTag,
      pointer,
      previewScale,
    ]
  );

  return gesture;
}
