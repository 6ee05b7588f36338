import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../box/Box';
import { CompactText } from '../text/CompactText';
import { useTheme } from '../theme/theme';
import { useColumnStyle } from './useContentStyle';

interface FooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** Holds the controls at the bottom of a screen or sheet, above the home bar. */
export function Footer({ children, onHeightChange }: FooterProps) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  return (
    <Box
      gap="s"
      paddingTop="s"
      backgroundColor="background"
      style={[columnStyle, { paddingBottom: insets.bottom + spacing.m }]}
      onLayout={({ nativeEvent }) =>
        onHeightChange?.(nativeEvent.layout.height)
      }
    >
      <CompactText>{children}</CompactText>
    </Box>
  );
}
