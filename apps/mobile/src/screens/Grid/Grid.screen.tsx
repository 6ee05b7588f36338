import { useIsFocused } from '@react-navigation/native';
import { Box, Screen, useBackPress, useHasOpenOverlay } from '@tiledrop/ui';
import { useCallback, useState } from 'react';

import { useDragOrigin } from '../../components/drag/DragProvider';
import { DropZone } from '../../components/drag/DropZone';
import { ChooseItemsSheet } from './ChooseItemsSheet';
import { GridControls } from './GridControls';
import { GridHeader } from './GridHeader';
import { GridPager } from './GridPager';
import { SidePanel } from './SidePanel';
import { useGridLayout } from './useGridLayout';
import { useUnseenFailures } from './useUnseenFailures';

export function GridScreen() {
  const layout = useGridLayout();
  const failures = useUnseenFailures();
  const isFocused = useIsFocused();
  const hasOpenOverlay = useHasOpenOverlay();
  const dragOrigin = useDragOrigin();
  // The shelf sheet is lowered during a drag from it; others cover the tiles.
  const isExposed =
    isFocused && (!hasOpenOverlay || dragOrigin === 'shelfSheet');

  const [isEditing, setIsEditing] = useState(false);
  const startEditing = useCallback(() => setIsEditing(true), []);
  const stopEditing = useCallback(() => setIsEditing(false), []);
  // Items dragged from the floating shelf need the tiles' drop feedback.
  if (isEditing && dragOrigin !== null && isFocused) setIsEditing(false);
  useBackPress(isEditing && isExposed, stopEditing);

  const controls = <GridControls isEditing={isEditing} failures={failures} />;

  return (
    <DropZone isEnabled={isExposed}>
      <Screen
        isScrollable={false}
        header={
          <GridHeader
            isEditing={isEditing}
            onStartEditing={startEditing}
            onStopEditing={stopEditing}
          />
        }
        footer={!layout.hasSidePanel && controls}
      >
        <Box flex={1} flexDirection="row">
          <Box flex={1}>
            <GridPager
              isEditing={isEditing}
              layout={layout}
              onStartEditing={startEditing}
            />
          </Box>
          {layout.hasSidePanel && <SidePanel>{controls}</SidePanel>}
        </Box>
      </Screen>
      <ChooseItemsSheet />
    </DropZone>
  );
}
