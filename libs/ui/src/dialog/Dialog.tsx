import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../box/Box';
import {
  Overlay,
  useIsOverlayClosing,
  type OverlayControlProps,
} from '../overlay/Overlay';
import { Scrim } from '../overlay/Scrim';
import { useFadeStyle } from '../overlay/useFadeStyle';
import { Text } from '../text/Text';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface DialogProps extends OverlayControlProps {
  title: string;
  /**
   * Must own the state of its text fields: a value passed from outside crosses
   * the portal one render late, which moves the caret.
   */
  children: ReactNode;
}

function DialogPanel({ title, children }: DialogProps) {
  const { shadows, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const fadeStyle = useFadeStyle(!useIsOverlayClosing());
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: spacing.s + Math.max(insets.bottom, -keyboardOffset.get()),
  }));

  return (
    <Animated.View
      style={[
        styles.container,
        { paddingTop: insets.top + spacing.s, paddingHorizontal: spacing.l },
        fadeStyle,
        keyboardStyle,
      ]}
    >
      {/* A tap beside the panel must not discard the form. */}
      <Scrim onPress={Keyboard.dismiss} isAccessible={false} />
      <Box
        flexShrink={1}
        width="100%"
        maxWidth={sizes.maxDialogWidth}
        borderRadius="sheet"
        backgroundColor="background"
        style={{ boxShadow: shadows.floating }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <Box gap="l" padding="gutter">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </Box>
        </ScrollView>
      </Box>
    </Animated.View>
  );
}

/** Centres a short form, with its own Cancel button, above the keyboard. */
export function Dialog(props: DialogProps) {
  const { isOpen, onClose, title, testID } = props;
  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={title} testID={testID}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
