import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Box } from '../box/Box';
import { useToastOffset } from '../toast/ToastProvider';
import { Footer } from './Footer';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useContentStyle } from './useContentStyle';
import { useOverflow } from './useOverflow';

interface ScreenProps extends ScreenFrameProps {
  footer?: ReactNode;
  /** When false, `children` fill the full width and do their own scrolling. */
  isScrollable?: boolean;
}

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...frameProps
}: ScreenProps) {
  const hasFooter = Boolean(footer);
  const contentStyle = useContentStyle({ hasFooter });
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollProps } = useOverflow();
  useToastOffset(hasFooter ? footerHeight : 0);

  return (
    <ScreenFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView {...scrollProps} contentContainerStyle={contentStyle}>
          {children}
        </ScrollView>
      ) : (
        <Box flex={1}>{children}</Box>
      )}
      {hasFooter && (
        <Footer hasDivider={isOverflowing} onHeightChange={setFooterHeight}>
          {footer}
        </Footer>
      )}
    </ScreenFrame>
  );
}
