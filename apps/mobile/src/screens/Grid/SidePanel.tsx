import { Box, CompactText, useTheme } from '@tiledrop/ui';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_PANEL_WIDTH } from './useGridLayout';

/** Holds the controls beside the tiles in a phone's landscape window. */
export function SidePanel({ children }: { children: ReactNode }) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Box width={SIDE_PANEL_WIDTH}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'flex-end',
          gap: spacing.s,
          paddingEnd: spacing.gutter,
          paddingBottom: insets.bottom + spacing.m,
        }}
      >
        <CompactText>{children}</CompactText>
      </ScrollView>
    </Box>
  );
}
