import { JSON_LIST, type SqlExecutor } from './sqlExecutor';

/** Names something outside the database that a row no longer needs. */
export interface Release {
  kind: 'grant' | 'temporaryCopy' | 'secret';
  /** A file's URI or a keychain key. */
  key: string;
}

export function createPendingReleaseRepository({
  execute,
  queryRows,
}: SqlExecutor) {
  return {
    listReleases: () =>
      queryRows<Release & { id: number }>(
        'SELECT id, kind, key FROM pending_releases WHERE is_deferred = 0'
      ),

    /** A deferred release is not listed until `activateDeferredReleases`. */
    insertReleases: (
      releases: readonly Release[],
      { isDeferred = false } = {}
    ) =>
      execute(
        `INSERT INTO pending_releases (kind, key, is_deferred)
         SELECT value ->> 'kind', value ->> 'key', ? FROM json_each(?)`,
        [Number(isDeferred), JSON.stringify(releases)]
      ),

    activateDeferredReleases: () =>
      execute('UPDATE pending_releases SET is_deferred = 0'),

    deleteDeferredReleases: () =>
      execute('DELETE FROM pending_releases WHERE is_deferred = 1'),

    deleteReleases: (ids: readonly number[]) =>
      execute(`DELETE FROM pending_releases WHERE id IN ${JSON_LIST}`, [
        JSON.stringify(ids),
      ]),
  };
}
