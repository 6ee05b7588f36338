import pLimit from 'p-limit';

import type { SqlConnection } from '../services/sqlConnection';
import { createDestinationRepository } from './destinationRepository';
import { createEntitlementRepository } from './entitlementRepository';
import { createGridRepository } from './gridRepository';
import { createHostedResourceRepository } from './hostedResourceRepository';
import { openConnection } from './openConnection';
import { createPendingOutputRepository } from './pendingOutputRepository';
import { createPendingReleaseRepository } from './pendingReleaseRepository';
import { createPresetRepository } from './presetRepository';
import { createSettingsRepository } from './settingsRepository';
import { createShelfItemRepository } from './shelfItemRepository';
import {
  createSqlExecutor,
  runInTransaction,
  type SqlExecutor,
} from './sqlExecutor';
import { createTaskItemRepository } from './taskItemRepository';
import { createTaskRepository } from './taskRepository';
import { createTileRepository } from './tileRepository';

function createRepositories(executor: SqlExecutor) {
  return {
    destinations: createDestinationRepository(executor),
    entitlement: createEntitlementRepository(executor),
    grids: createGridRepository(executor),
    hostedResources: createHostedResourceRepository(executor),
    pendingOutputs: createPendingOutputRepository(executor),
    pendingReleases: createPendingReleaseRepository(executor),
    presets: createPresetRepository(executor),
    settings: createSettingsRepository(executor),
    shelfItems: createShelfItemRepository(executor),
    taskItems: createTaskItemRepository(executor),
    tasks: createTaskRepository(executor),
    tiles: createTileRepository(executor),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;

export interface Database extends Repositories {
  open(): Promise<void>;
  close(): Promise<void>;
  /**
   * Runs `work` atomically. It must use the repositories that it is given,
   * because those of the database wait until the transaction ends.
   */
  runTransaction<Result>(
    work: (transaction: Repositories) => Promise<Result>
  ): Promise<Result>;
}

export function createDatabase(
  openDatabase: () => Promise<SqlConnection>
): Database {
  // On one connection, a concurrent statement would join an open transaction.
  const serialize = pLimit(1);
  let connection: SqlConnection | null = null;

  function getConnection(): SqlConnection {
    if (!connection) throw new DOMException('Database is closed', 'AbortError');
    return connection;
  }

  const transaction = createRepositories(
    createSqlExecutor(async (operation) => operation(getConnection()))
  );

  return {
    ...createRepositories(
      createSqlExecutor((operation) =>
        serialize(() => operation(getConnection()))
      )
    ),

    async open() {
      connection ??= await openConnection(openDatabase);
    },

    async close() {
      const closingConnection = connection;
      connection = null;
      await closingConnection?.close();
    },

    runTransaction: (work) =>
      serialize(() =>
        runInTransaction(getConnection(), () => work(transaction))
      ),
  };
}
