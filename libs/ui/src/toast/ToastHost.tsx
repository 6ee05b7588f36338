import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasOpenOverlay } from '../overlay/OverlayProvider';
import { useFadeStyle } from '../overlay/useFadeStyle';
import { usePresentation } from '../overlay/usePresentation';
import { useRequiredContext } from '../provider/useRequiredContext';
import { useTheme } from '../theme/theme';
import { Toast } from './Toast';
import { ToastStateContext } from './ToastProvider';

interface ToastLayerProps {
  isVisible: boolean;
  children: ReactNode;
}

function ToastLayer({ isVisible, children }: ToastLayerProps) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const hasOpenOverlay = useHasOpenOverlay();
  const { bottomOffset } = useRequiredContext(ToastStateContext);
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const fadeStyle = useFadeStyle(isVisible);
  const offsetStyle = useAnimatedStyle(() => ({
    marginBottom:
      spacing.s +
      Math.max(bottomOffset?.get() ?? 0, insets.bottom + spacing.s) -
      keyboardOffset.get(),
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[
        styles.layer,
        { left: spacing.gutter, right: spacing.gutter },
        hasOpenOverlay ? { top: insets.top + spacing.s } : { bottom: 0 },
        offsetStyle,
        fadeStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * Draws the current toast above the screen's footer, or at the top of the
 * window while a sheet or dialog is open.
 */
export function ToastHost() {
  const { toast } = useRequiredContext(ToastStateContext);
  const element = useMemo(() => toast && <Toast {...toast} />, [toast]);
  const { content } = usePresentation(element);
  return (
    content && <ToastLayer isVisible={toast !== null}>{content}</ToastLayer>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
