import type { Settings } from '../models/settings';
import type { SqlExecutor } from './sqlExecutor';

type SettingsRow = Omit<Settings, 'isShelfFloating' | 'seenHints'> & {
  isShelfFloating: number;
  seenHints: string;
};

export function createSettingsRepository({ execute, queryRows }: SqlExecutor) {
  return {
    async getSettings(): Promise<Settings> {
      const [row] = await queryRows<SettingsRow>(
        `SELECT default_grid_id AS defaultGridId,
           active_grid_id AS activeGridId, parallel_tasks AS parallelTasks,
           appearance, link_format AS linkFormat,
           is_shelf_floating AS isShelfFloating, seen_hints AS seenHints
         FROM settings`
      );
      if (!row) throw new Error('The settings table has no row');
      return {
        ...row,
        isShelfFloating: row.isShelfFloating === 1,
        seenHints: JSON.parse(row.seenHints),
      };
    },

    saveSettings: (settings: Settings) =>
      execute(
        `REPLACE INTO settings (id, default_grid_id, active_grid_id,
           parallel_tasks, appearance, link_format, is_shelf_floating, seen_hints)
         VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
        [
          settings.defaultGridId,
          settings.activeGridId,
          settings.parallelTasks,
          settings.appearance,
          settings.linkFormat,
          Number(settings.isShelfFloating),
          JSON.stringify(settings.seenHints),
        ]
      ),
  };
}
