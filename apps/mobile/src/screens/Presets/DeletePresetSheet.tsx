import { useTranslation } from 'react-i18next';

import { AffectedTileList } from '../../components/AffectedTileList';
import { DeleteSheet } from '../../components/DeleteSheet';
import { usePresetStore, useTileStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import type { ResizePreset } from '../../models/preset';
import { usesPreset } from '../../models/tile';

interface DeletePresetSheetProps {
  /** The sheet is open while this is set. */
  preset: ResizePreset | null;
  onClose: () => void;
}

export function DeletePresetSheet({ preset, onClose }: DeletePresetSheetProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const deletePreset = usePresetStore((state) => state.deletePreset);
  const allTiles = useTileStore((state) => state.allTiles);
  const tiles = preset
    ? allTiles.filter((tile) => usesPreset(tile, preset.id))
    : [];

  return (
    <DeleteSheet
      isOpen={preset !== null}
      onClose={onClose}
      name={preset?.name}
      message={t('settings.presets.delete.message', { count: tiles.length })}
      confirmLabel={t('settings.presets.delete.confirm')}
      onDelete={() => preset && runAction(() => deletePreset(preset.id))}
    >
      <AffectedTileList tiles={tiles} />
    </DeleteSheet>
  );
}
