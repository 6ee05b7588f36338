import { ListRow, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import type { SetupProblem } from '../../actions/tileStatus';
import { TileIcon } from '../../components/TileIcon';
import { useGrid } from '../../hooks/selectorHooks';
import { useCommands } from '../../hooks/useRuntime';
import type { Tile } from '../../models/tile';

interface UnfinishedTileRowProps {
  tile: Tile;
  problem: SetupProblem;
}

/** Opens the editor that supplies what an imported tile lacks. */
export function UnfinishedTileRow({ tile, problem }: UnfinishedTileRowProps) {
  const { t } = useTranslation();
  const commands = useCommands();
  const grid = useGrid(tile.gridId);

  return (
    <ListRow
      leading={<TileIcon tile={tile} size={40} />}
      title={tile.label}
      subtitle={
        <Text variant="detail" color="warning">
          {t(`actions.tileStatus.${problem}`)}
        </Text>
      }
      value={grid?.name}
      onPress={() => commands.openTileSetup(tile)}
    />
  );
}
