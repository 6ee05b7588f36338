import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../box/Box';
import { useToastOffset } from '../toast/ToastProvider';
import { Footer } from './Footer';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useContentStyle } from './useContentStyle';
import { useOverflow } from './useOverflow';

// Keeps the focused field's border and error message visible below the caret.
const CARET_MARGIN = 56;
const COMPACT_CARET_MARGIN = 16;
// In a shorter window, such as a phone's in landscape, a footer above the
// keyboard would cover the focused field.
const MIN_STICKY_WINDOW_HEIGHT = 500;

interface FormScreenProps extends ScreenFrameProps {
  footer: ReactNode;
}

/** Renders a screen whose focused field and footer stay above the keyboard. */
export function FormScreen({
  footer,
  children,
  ...frameProps
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle({ hasFooter: true });
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollProps } = useOverflow();
  const isFooterSticky =
    useWindowDimensions().height >= MIN_STICKY_WINDOW_HEIGHT;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useToastOffset(footerHeight);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={
          isFooterSticky
            ? footerHeight - insets.bottom + CARET_MARGIN
            : COMPACT_CARET_MARGIN
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <Box gap="l">{children}</Box>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={isFooterSticky}
        offset={{ opened: insets.bottom }}
      >
        <Footer
          hasDivider={isOverflowing || isKeyboardVisible}
          onHeightChange={setFooterHeight}
        >
          {footer}
        </Footer>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
