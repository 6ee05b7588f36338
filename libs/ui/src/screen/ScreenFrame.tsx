import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../box/Box';
import { useColumnStyle } from './useContentStyle';

export interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function ScreenFrame({ header, children, testID }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  return (
    <Box
      flex={1}
      backgroundColor="background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
      testID={testID}
    >
      <Box style={columnStyle}>{header}</Box>
      {children}
    </Box>
  );
}
