import { useTranslation } from 'react-i18next';

import { AffectedTileList } from '../../components/AffectedTileList';
import { DeleteButton } from '../../components/DeleteButton';
import { useDestinationStore, useTileStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import type { Destination } from '../../models/destination';
import { usesDestination } from '../../models/tile';

interface DeleteDestinationButtonProps {
  destination: Destination;
  onDeleted: () => void;
}

export function DeleteDestinationButton({
  destination: { id, name },
  onDeleted,
}: DeleteDestinationButtonProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const deleteDestination = useDestinationStore(
    (state) => state.deleteDestination
  );
  const allTiles = useTileStore((state) => state.allTiles);
  const tiles = allTiles.filter((tile) => usesDestination(tile, id));

  async function confirmDeletion() {
    if (await runAction(() => deleteDestination(id))) onDeleted();
  }

  return (
    <DeleteButton
      name={name}
      message={t('destinations.delete.message', { count: tiles.length })}
      confirmLabel={t('destinations.delete.action')}
      onDelete={confirmDeletion}
    >
      <AffectedTileList tiles={tiles} />
    </DeleteButton>
  );
}
