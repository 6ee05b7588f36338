import type { Destination } from '../models/destination';
import type { SqlExecutor } from './sqlExecutor';

interface DestinationRow {
  id: string;
  config: string;
  secretRef: string;
  hasSecret: number;
}

const SELECT_DESTINATIONS = `
  SELECT id, config, secret_ref AS secretRef, has_secret AS hasSecret
  FROM destinations`;

function parseRow({ config, ...row }: DestinationRow): Destination {
  return { ...JSON.parse(config), ...row, hasSecret: row.hasSecret === 1 };
}

export function createDestinationRepository({
  execute,
  queryRows,
}: SqlExecutor) {
  return {
    async listDestinations() {
      const rows = await queryRows<DestinationRow>(
        `${SELECT_DESTINATIONS} ORDER BY rowid`
      );
      return rows.map(parseRow);
    },

    async findDestination(id: string | null) {
      const [row] = await queryRows<DestinationRow>(
        `${SELECT_DESTINATIONS} WHERE id = ?`,
        [id]
      );
      return row ? parseRow(row) : null;
    },

    saveDestination: ({ id, secretRef, hasSecret, ...config }: Destination) =>
      execute(
        `INSERT INTO destinations (id, config, secret_ref, has_secret)
         VALUES (?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE
         SET config = excluded.config, has_secret = excluded.has_secret`,
        [id, JSON.stringify(config), secretRef, Number(hasSecret)]
      ),

    deleteDestination: (id: string) =>
      execute('DELETE FROM destinations WHERE id = ?', [id]),
  };
}
