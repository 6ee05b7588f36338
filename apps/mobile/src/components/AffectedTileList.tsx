import { CardList, ListRow, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useGridStore } from '../hooks/storeHooks';
import type { Tile } from '../models/tile';
import { TileIcon } from './TileIcon';

const MAX_ROW_COUNT = 3;

/** Names the tiles that depend on a record that is about to be deleted. */
export function AffectedTileList({ tiles }: { tiles: readonly Tile[] }) {
  const { t } = useTranslation();
  const grids = useGridStore((state) => state.grids);
  if (tiles.length === 0) return null;
  return (
    <CardList>
      {tiles.slice(0, MAX_ROW_COUNT).map((tile) => (
        <ListRow
          key={tile.id}
          leading={<TileIcon tile={tile} size={32} />}
          title={tile.label}
          value={grids.find(({ id }) => id === tile.gridId)?.name}
        />
      ))}
      {tiles.length > MAX_ROW_COUNT && (
        <Text variant="detail" paddingVertical="m">
          {t('settings.moreTiles', { count: tiles.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </CardList>
  );
}
