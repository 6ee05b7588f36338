import { ConfirmSheet, IconButton } from '@tiledrop/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AffectedTileList } from '../../components/AffectedTileList';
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
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    setIsConfirming(false);
    if (await runAction(() => deleteDestination(id))) onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        iconSize={22}
        color="error"
        label={t('destinations.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        icon={Trash}
        title={t('destinations.delete.title', { name })}
        message={t('destinations.delete.message', { count: tiles.length })}
        confirmLabel={t('destinations.delete.action')}
        cancelLabel={t('destinations.delete.cancel')}
        onConfirm={confirmDeletion}
      >
        <AffectedTileList tiles={tiles} />
      </ConfirmSheet>
    </>
  );
}
