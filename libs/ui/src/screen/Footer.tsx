import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../box/Box';
import { CompactText } from '../text/CompactText';
import { useTheme } from '../theme/theme';
import { useColumnStyle } from './useContentStyle';

interface FooterProps {
  children: ReactNode;
  /** Draws a line between the footer and content that scrolls behind it. */
  hasDivider?: boolean;
  onHeightChange?: (height: number) => void;
}

/** Holds the controls at the bottom of a screen or sheet, above the home bar. */
export function Footer({
  children,
  hasDivider = false,
  onHeightChange,
}: FooterProps) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  return (
    <Box
      borderTopWidth={1}
      borderTopColor={hasDivider ? 'divider' : 'background'}
      backgroundColor="background"
      onLayout={({ nativeEvent }) =>
        onHeightChange?.(nativeEvent.layout.height)
      }
    >
      <Box
        gap="s"
        paddingTop="s"
        style={[columnStyle, { paddingBottom: insets.bottom + spacing.m }]}
      >
        <CompactText>{children}</CompactText>
      </Box>
    </Box>
  );
}
