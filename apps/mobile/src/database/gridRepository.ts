import type { Grid } from '../models/grid';
import type { SqlExecutor } from './sqlExecutor';

export function createGridRepository({ execute, queryRows }: SqlExecutor) {
  return {
    listGrids: () =>
      queryRows<Grid>(
        `SELECT id, name, position, created_at AS createdAt
         FROM grids ORDER BY position`
      ),

    async hasGrid(id: string) {
      const rows = await queryRows('SELECT 1 FROM grids WHERE id = ?', [id]);
      return rows.length > 0;
    },

    appendGrid: (id: string, name: string) =>
      execute(
        `INSERT INTO grids (id, name, position, created_at)
         VALUES (?, ?, (SELECT count(*) FROM grids), ?)`,
        [id, name, Date.now()]
      ),

    renameGrid: (id: string, name: string) =>
      execute('UPDATE grids SET name = ? WHERE id = ?', [name, id]),

    setPositions: (orderedIds: readonly string[]) =>
      execute(
        `UPDATE grids SET position = list.key
         FROM json_each(?) AS list WHERE grids.id = list.value`,
        [JSON.stringify(orderedIds)]
      ),

    deleteGrid: (id: string) => execute('DELETE FROM grids WHERE id = ?', [id]),
  };
}
