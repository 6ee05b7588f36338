import { ListRow, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import type { SetupProblem } from '../../actions/tileStatus';
import { TileIcon } from '../../components/TileIcon';
import { useGrid } from '../../hooks/selectorHooks';
import type { Step } from '../../models/step';
import type { Tile } from '../../models/tile';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface UnfinishedTileRowProps {
  tile: Tile;
  step: Step;
  problem: SetupProblem;
}

/** Opens the editor that supplies what an imported tile lacks. */
export function UnfinishedTileRow({
  tile,
  step,
  problem,
}: UnfinishedTileRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const grid = useGrid(tile.gridId);

  function openEditor() {
    if (
      'destinationId' in step &&
      step.destinationId &&
      problem !== 'needsDestination'
    ) {
      navigation.navigate('DestinationEditor', {
        destinationId: step.destinationId,
      });
    } else {
      navigation.navigate('TileEditor', { tileId: tile.id });
    }
  }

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
      onPress={openEditor}
    />
  );
}
