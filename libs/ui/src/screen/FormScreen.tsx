import { useState, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../box/Box';
import { useToastOffset } from '../toast/ToastProvider';
import { Footer } from './Footer';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useContentStyle } from './useContentStyle';

// Keeps the focused field's border and error message visible below the caret.
const CARET_MARGIN = 56;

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
  useToastOffset(footerHeight);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <Box gap="l">{children}</Box>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
