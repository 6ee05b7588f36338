import type { Tile, TileDraft } from '../models/tile';
import type { SqlValue } from '../services/sqlConnection';
import type { SqlExecutor } from './sqlExecutor';

type TileRow = Omit<Tile, 'steps'> & { steps: string };

function listDraftValues(draft: TileDraft): SqlValue[] {
  return [
    draft.kind,
    draft.label,
    draft.iconColor,
    draft.iconSymbol,
    draft.iconEmoji,
    JSON.stringify(draft.steps),
    draft.linkFormat,
  ];
}

export function createTileRepository({ execute, queryRows }: SqlExecutor) {
  async function queryTiles(condition: string, parameters: SqlValue[] = []) {
    const rows = await queryRows<TileRow>(
      `SELECT id, grid_id AS gridId, position, kind, label,
         icon_color AS iconColor, icon_symbol AS iconSymbol,
         icon_emoji AS iconEmoji, steps, link_format AS linkFormat, shortcut
       FROM tiles WHERE ${condition} ORDER BY grid_id, position`,
      parameters
    );
    return rows.map((row): Tile => ({ ...row, steps: JSON.parse(row.steps) }));
  }

  return {
    listTiles: () => queryTiles('TRUE'),

    listGridTiles: (gridId: string) => queryTiles('grid_id = ?', [gridId]),

    listShortcutTiles: () => queryTiles('shortcut IS NOT NULL'),

    async findTile(id: string | null) {
      const [tile] = await queryTiles('id = ?', [id]);
      return tile ?? null;
    },

    /** Lists the tiles that started the latest tasks. */
    listRecentTiles: (limit: number) =>
      queryRows<Pick<Tile, 'id' | 'label'>>(
        `SELECT id, label FROM tiles WHERE last_used_at IS NOT NULL
         ORDER BY last_used_at DESC LIMIT ?`,
        [limit]
      ),

    async listTargetUris() {
      const rows = await queryRows<{ uri: string }>(
        `SELECT DISTINCT step.value ->> 'targetUri' AS uri
         FROM tiles, json_each(tiles.steps) AS step WHERE uri IS NOT NULL`
      );
      return rows.map(({ uri }) => uri);
    },

    appendTile: (tile: Omit<Tile, 'position'>) =>
      execute(
        `INSERT INTO tiles (kind, label, icon_color, icon_symbol, icon_emoji,
           steps, link_format, id, grid_id, shortcut, position)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?,
           coalesce((SELECT max(position) FROM tiles WHERE grid_id = ?) + 1, 0))`,
        [
          ...listDraftValues(tile),
          tile.id,
          tile.gridId,
          tile.shortcut,
          tile.gridId,
        ]
      ),

    updateTile: (id: string, draft: TileDraft) =>
      execute(
        `UPDATE tiles SET kind = ?, label = ?, icon_color = ?, icon_symbol = ?,
           icon_emoji = ?, steps = ?, link_format = ?
         WHERE id = ?`,
        [...listDraftValues(draft), id]
      ),

    setShortcut: (id: string, shortcut: string | null) =>
      execute('UPDATE tiles SET shortcut = ? WHERE id = ?', [shortcut, id]),

    setLastUsedAt: (id: string, time: number) =>
      execute('UPDATE tiles SET last_used_at = ? WHERE id = ?', [time, id]),

    setPositions: (orderedIds: readonly string[]) =>
      execute(
        `UPDATE tiles SET position = list.key
         FROM json_each(?) AS list WHERE tiles.id = list.value`,
        [JSON.stringify(orderedIds)]
      ),

    deleteTile: (id: string) => execute('DELETE FROM tiles WHERE id = ?', [id]),
  };
}
