import type { ResizePreset } from '../models/preset';
import type { SqlExecutor } from './sqlExecutor';

type PresetRow = Omit<ResizePreset, 'keepAspect'> & { keepAspect: number };

export function createPresetRepository({ execute, queryRows }: SqlExecutor) {
  return {
    async listPresets(): Promise<ResizePreset[]> {
      const rows = await queryRows<PresetRow>(
        `SELECT id, name, width, height, keep_aspect AS keepAspect
         FROM presets ORDER BY rowid`
      );
      return rows.map((row) => ({ ...row, keepAspect: row.keepAspect === 1 }));
    },

    savePreset: ({ id, name, width, height, keepAspect }: ResizePreset) =>
      execute(
        `INSERT INTO presets (id, name, width, height, keep_aspect)
         VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name,
           width = excluded.width, height = excluded.height,
           keep_aspect = excluded.keep_aspect`,
        [id, name, width, height, Number(keepAspect)]
      ),

    deletePreset: (id: string) =>
      execute('DELETE FROM presets WHERE id = ?', [id]),
  };
}
