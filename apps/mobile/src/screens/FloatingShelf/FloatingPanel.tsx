import { Box, CompactText, useTheme } from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { DropTarget } from '../../components/drag/DropTarget';
import {
  useActiveGridId,
  useGrid,
  useShelfSummary,
} from '../../hooks/selectorHooks';
import { useCommands } from '../../hooks/useRuntime';
import { isShelfContent } from '../../models/shelfItem';
import { PanelButtons } from './PanelButtons';
import { PanelHandle } from './PanelHandle';
import { getItemListWidth, PanelItemList } from './PanelItemList';
import { usePanelPosition } from './usePanelPosition';

const BORDER_WIDTH = 1;

export function FloatingPanel() {
  const { t } = useTranslation();
  const { shadows, spacing } = useTheme();
  const { dropOnShelf } = useCommands();
  const gridId = useActiveGridId();
  const gridName = useGrid(gridId)?.name;
  const { itemCount } = useShelfSummary(gridId);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { moveGesture, positionStyle, measurePanel, moveToEdge } =
    usePanelPosition();
  const expandedWidth =
    getItemListWidth(itemCount) + 2 * (spacing.s + BORDER_WIDTH);

  const content = (
    <CompactText>
      <GestureDetector gesture={moveGesture}>
        <Box flexDirection="row" collapsable={false}>
          <PanelHandle
            title={t('shelf.title', { gridName })}
            isTitleVisible={!isCollapsed}
            onMoveToEdge={moveToEdge}
          />
          <PanelButtons
            gridId={gridId}
            isCollapsed={isCollapsed}
            onCollapsedChange={setIsCollapsed}
          />
        </Box>
      </GestureDetector>
      {!isCollapsed && <PanelItemList key={gridId} gridId={gridId} />}
    </CompactText>
  );

  return (
    <Animated.View
      onLayout={measurePanel}
      style={[styles.panel, positionStyle]}
    >
      <DropTarget
        layer={1}
        acceptsItems={(items, origin) =>
          origin === 'inputBar' && items.some(isShelfContent)
        }
        onDropItems={(items) => dropOnShelf(gridId, items)}
        hint={t('grid.dropHints.shelf')}
        testID="floating-shelf"
      >
        {({ isHovered }) => (
          <Box
            role="region"
            aria-label={t('shelf.floating.label')}
            width={isCollapsed ? undefined : expandedWidth}
            borderRadius="sheet"
            borderWidth={BORDER_WIDTH}
            borderColor={isHovered ? 'accent' : 'divider'}
            backgroundColor={isHovered ? 'accentSurface' : 'surfaceRaised'}
            style={{ boxShadow: shadows.floating }}
          >
            {content}
          </Box>
        )}
      </DropTarget>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', right: 0, bottom: 0 },
});
