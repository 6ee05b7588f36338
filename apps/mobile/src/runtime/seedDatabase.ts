import type { Database } from '../database/database';
import { i18n } from '../i18n';
import { DEFAULT_PRESET_SIZES, formatSize } from '../models/preset';
import { createDefaultSettings } from '../models/settings';

/** Gives a first launch its empty grid, settings and resize presets. */
export async function seedDatabase(
  database: Database,
  generateUuid: () => string
): Promise<void> {
  if ((await database.grids.listGrids()).length > 0) return;

  await database.runTransaction(async ({ grids, settings, presets }) => {
    const gridId = generateUuid();
    await grids.appendGrid(gridId, i18n.t('actions.gridName', { number: 1 }));
    await settings.saveSettings(createDefaultSettings(gridId));
    for (const size of DEFAULT_PRESET_SIZES) {
      await presets.savePreset({
        ...size,
        id: generateUuid(),
        name: formatSize(size),
        keepAspect: true,
      });
    }
  });
}
