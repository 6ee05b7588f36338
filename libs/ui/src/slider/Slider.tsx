import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Box } from '../box/Box';
import { Text } from '../text/Text';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Selects an integer by drag, tap or screen-reader adjustment. */
export function Slider({ label, value, min, max, onChange }: SliderProps) {
  const { colors, shadows } = useTheme();
  const travelWidth = useSharedValue(0);
  const dragFraction = useSharedValue<number | null>(null);
  const valueFraction = (value - min) / (max - min);

  const selectPosition = (x: number) => {
    'worklet';
    const fraction = clamp((x - THUMB_SIZE / 2) / travelWidth.get(), 0, 1);
    const selectedValue = Math.round(min + fraction * (max - min));
    if (selectedValue !== value) {
      scheduleOnRN(onChange, selectedValue);
    }
    return fraction;
  };

  const panGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: ({ x }) => {
      'worklet';
      dragFraction.set(selectPosition(x));
    },
    onFinalize: () => {
      'worklet';
      dragFraction.set(null);
    },
  });
  const tapGesture = useTapGesture({
    maxDistance: 12,
    onActivate: ({ x }) => {
      'worklet';
      selectPosition(x);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const fillStyle = useAnimatedStyle(() => ({
    width:
      THUMB_SIZE + (dragFraction.get() ?? valueFraction) * travelWidth.get(),
  }));

  const adjustValue = (actionName: string) => {
    const step = Math.ceil((max - min) / ACCESSIBILITY_STEP_COUNT);
    onChange(
      clamp(value + (actionName === 'increment' ? step : -step), min, max)
    );
  };

  return (
    <Box>
      <Box aria-hidden flexDirection="row" justifyContent="space-between">
        <Text variant="label" flexShrink={1}>
          {label}
        </Text>
        <Text variant="label" color="text">
          {value}
        </Text>
      </Box>
      <GestureDetector gesture={gesture}>
        <Box
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            adjustValue(nativeEvent.actionName)
          }
          onLayout={({ nativeEvent }) =>
            travelWidth.set(nativeEvent.layout.width - THUMB_SIZE)
          }
          height={sizes.touchTarget}
          justifyContent="center"
        >
          <Box
            height={TRACK_HEIGHT}
            borderRadius="full"
            backgroundColor="divider"
          >
            <Animated.View
              style={[
                {
                  height: TRACK_HEIGHT,
                  alignItems: 'flex-end',
                  justifyContent: 'center',
                  borderRadius: TRACK_HEIGHT / 2,
                  backgroundColor: colors.accent,
                },
                fillStyle,
              ]}
            >
              <Box
                width={THUMB_SIZE}
                height={THUMB_SIZE}
                borderRadius="full"
                backgroundColor="accent"
                style={{ boxShadow: shadows.raised }}
              />
            </Animated.View>
          </Box>
        </Box>
      </GestureDetector>
    </Box>
  );
}
