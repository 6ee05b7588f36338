import { useIsFocused } from '@react-navigation/native';
import { Screen, useHasOpenOverlay } from '@tiledrop/ui';

import { useDragOrigin } from '../../components/drag/DragProvider';
import { DropZone } from '../../components/drag/DropZone';
import { ChooseItemsSheet } from './ChooseItemsSheet';
import { GridControls } from './GridControls';
import { GridHeader } from './GridHeader';
import { GridPager } from './GridPager';
import { SidePanelScreen } from './SidePanelScreen';
import { useEditMode } from './useEditMode';
import { useGridLayout } from './useGridLayout';
import { useUnseenFailures } from './useUnseenFailures';

export function GridScreen() {
  const layout = useGridLayout();
  const failures = useUnseenFailures();
  const isFocused = useIsFocused();
  const hasOpenOverlay = useHasOpenOverlay();
  const dragOrigin = useDragOrigin();
  // The shelf sheet is lowered during a drag from it; others cover the tiles.
  const isInteractive =
    isFocused && (!hasOpenOverlay || dragOrigin === 'shelfSheet');

  const { isEditing, startEditing, stopEditing } = useEditMode(isInteractive);

  const header = (
    <GridHeader
      isEditing={isEditing}
      onStartEditing={startEditing}
      onStopEditing={stopEditing}
    />
  );
  const controls = <GridControls isEditing={isEditing} failures={failures} />;
  const pager = (
    <GridPager
      isEditing={isEditing}
      layout={layout}
      onStartEditing={startEditing}
    />
  );

  return (
    <DropZone isEnabled={isInteractive}>
      {layout.hasSidePanel ? (
        <SidePanelScreen header={header} controls={controls}>
          {pager}
        </SidePanelScreen>
      ) : (
        <Screen isScrollable={false} header={header} footer={controls}>
          {pager}
        </Screen>
      )}
      <ChooseItemsSheet />
    </DropZone>
  );
}
