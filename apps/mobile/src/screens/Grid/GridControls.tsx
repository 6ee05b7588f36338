import { Box, Text, useTheme } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useActiveGridId, useGridTiles } from '../../hooks/selectorHooks';
import { AddArea } from './AddArea';
import { InputArea } from './InputArea';
import { NewTileStrip } from './NewTileStrip';
import { NotificationHint } from './NotificationHint';
import { ShelfTile } from './ShelfTile';
import { TaskStrip } from './TaskStrip';
import { useGridLayout } from './useGridLayout';
import type { UnseenFailures } from './useUnseenFailures';

interface GridControlsProps {
  isEditing: boolean;
  failures: UnseenFailures;
}

/** Stacks the controls that stay in view while the tiles scroll. */
export function GridControls({ isEditing, failures }: GridControlsProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const gridId = useActiveGridId();
  const hasTiles = useGridTiles(gridId).length > 0;
  const { hasCompactControls } = useGridLayout();
  const minHeight = hasCompactControls ? 64 : 80;

  if (isEditing) {
    return (
      <>
        {hasTiles && (
          <Text variant="detail" textAlign="center">
            {t('grid.editMode.hint')}
          </Text>
        )}
        <NewTileStrip gridId={gridId} />
        <AddArea
          gridId={gridId}
          isSuggested
          isSingleLine
          style={{ minHeight: minHeight - spacing.l }}
        />
      </>
    );
  }
  return (
    <>
      <NotificationHint />
      <TaskStrip {...failures} />
      <Box flexDirection="row" gap="s" minHeight={minHeight}>
        <ShelfTile gridId={gridId} />
        <AddArea
          gridId={gridId}
          isSuggested={!hasTiles}
          style={{ width: '32%', minWidth: 96 }}
        />
      </Box>
      <InputArea />
    </>
  );
}
