import {
  Box,
  Divider,
  Icon,
  KeyCaps,
  ListRow,
  sizes,
  useIsLargeText,
} from '@tiledrop/ui';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { useGridTiles, useShelfSummary } from '../../hooks/selectorHooks';
import { useSettingsStore } from '../../hooks/storeHooks';
import type { Grid } from '../../models/grid';
import { getGridShortcut, splitShortcut } from '../../models/shortcut';

interface GridRowProps {
  grid: Grid;
  onPress: (grid: Grid) => void;
}

export function GridRow({ grid, onPress }: GridRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tileCount = useGridTiles(grid.id).length;
  const { itemCount } = useShelfSummary(grid.id);
  const isDefault = useSettingsStore(
    (state) => state.defaultGridId === grid.id
  );
  const shortcut = getGridShortcut(grid.position);
  const details = [
    t('grids.tileCount', { count: tileCount }),
    itemCount > 0 && t('grids.shelfItemCount', { count: itemCount }),
    isDefault && t('grids.default'),
  ];

  return (
    <Box backgroundColor="surface" borderRadius="card">
      {/* Every row has a divider, so reordering changes no row's height. */}
      <Box marginHorizontal="l" opacity={grid.position === 0 ? 0 : 1}>
        <Divider />
      </Box>
      <Box flexDirection="row" paddingEnd="m">
        <Sortable.Handle style={styles.handle}>
          <Box testID="grid-drag-handle">
            <Icon icon={GripVertical} color="textMuted" />
          </Box>
        </Sortable.Handle>
        <Box flex={1}>
          <ListRow
            title={grid.name}
            subtitle={details.filter(Boolean).join(' · ')}
            onPress={() => onPress(grid)}
            trailing={
              <>
                {shortcut && !isLargeText ? (
                  <KeyCaps keys={[splitShortcut(shortcut).join(' ')]} />
                ) : null}
                <Icon icon={EllipsisVertical} />
              </>
            }
          />
        </Box>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
