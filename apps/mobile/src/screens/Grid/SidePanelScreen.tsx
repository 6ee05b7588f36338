import { Box, CompactText, Screen, useTheme } from '@tiledrop/ui';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_PANEL_WIDTH } from './useGridLayout';

interface SidePanelScreenProps {
  header: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** Puts the controls beside the tiles, for a phone's landscape window. */
export function SidePanelScreen({
  header,
  controls,
  children,
}: SidePanelScreenProps) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen isScrollable={false}>
      <Box
        flex={1}
        flexDirection="row"
        style={{ paddingBottom: insets.bottom }}
      >
        <Box flex={1}>
          <Box paddingHorizontal="gutter">{header}</Box>
          {children}
        </Box>
        <Box width={SIDE_PANEL_WIDTH}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: 'flex-end',
              gap: spacing.s,
              paddingEnd: spacing.gutter,
              paddingVertical: spacing.m,
            }}
          >
            <CompactText>{controls}</CompactText>
          </ScrollView>
        </Box>
      </Box>
    </Screen>
  );
}
