import {
  ActionIcon,
  Box,
  CornerBadge,
  PressableBox,
  sizes,
  Spinner,
  Text,
  tileColors,
} from '@tiledrop/ui';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { acceptsItems } from '../../actions/chain';
import { TileButton, TileLabel } from '../../components/TileButton';
import { useActiveGridId, useGridTiles } from '../../hooks/selectorHooks';
import { useShelfStore } from '../../hooks/storeHooks';
import type { InputItem } from '../../models/inputItem';
import { isShelfContent } from '../../models/shelfItem';
import type { Tile } from '../../models/tile';

const COLUMN_WIDTH = '25%';
const ICON_WIDTH_RATIO = 0.175;

interface ShareTargetsProps {
  items: readonly InputItem[];
  isLocked: boolean;
  onChoose: (target: Tile | { shelfGridId: string }) => void;
}

/** Shows the active grid's shelf, and those of its tiles that accept `items`. */
export function ShareTargets({ items, isLocked, onChoose }: ShareTargetsProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const gridId = useActiveGridId();
  const gridTiles = useGridTiles(gridId);
  const isAdding = useShelfStore((state) =>
    Boolean(state.addingCounts[gridId])
  );
  const tiles = useMemo(
    () => gridTiles.filter(({ steps }) => acceptsItems(steps, items)),
    [gridTiles, items]
  );
  const iconSize = Math.min(sizes.tile, Math.round(width * ICON_WIDTH_RATIO));

  const renderIcon = (icon: ReactNode) => (
    <Box>
      {icon}
      {isLocked && <CornerBadge icon={Lock} tone="neutral" corner="bottom" />}
    </Box>
  );

  return (
    <Box gap="l">
      <Box
        flexDirection="row"
        flexWrap="wrap"
        rowGap="gutter"
        marginHorizontal="outset"
      >
        {items.some(isShelfContent) && (
          <PressableBox
            aria-label={t('shelf.name')}
            aria-busy={isAdding}
            feedback="scale"
            width={COLUMN_WIDTH}
            alignItems="center"
            onPress={() => onChoose({ shelfGridId: gridId })}
          >
            {isAdding ? (
              <Box height={iconSize} justifyContent="center">
                <Spinner />
              </Box>
            ) : (
              renderIcon(
                <ActionIcon
                  color={tileColors.teal}
                  icon={Layers}
                  size={iconSize}
                />
              )
            )}
            <TileLabel label={t('shelf.name')} />
          </PressableBox>
        )}
        {tiles.map((tile) => (
          <TileButton
            key={tile.id}
            tile={tile}
            items={items}
            iconSize={iconSize}
            renderIcon={renderIcon}
            width={COLUMN_WIDTH}
            onPress={() => onChoose(tile)}
          />
        ))}
      </Box>
      {tiles.length === 0 && (
        <Text variant="detail">
          {t('shelf.shareEntry.noTiles', { count: items.length })}
        </Text>
      )}
    </Box>
  );
}
