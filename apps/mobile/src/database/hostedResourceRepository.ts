import { JSON_LIST, type SqlExecutor } from './sqlExecutor';

/** Identifies a short link or an image that the user can still delete. */
export interface HostedResource {
  /** The keychain key of the delete token. */
  secretRef: string;
  taskId: string;
  taskItemId: string;
  kind: 'link' | 'image';
  remoteId: string;
}

export function createHostedResourceRepository({
  execute,
  queryRows,
}: SqlExecutor) {
  return {
    listResources: (taskIds: readonly string[]) =>
      queryRows<HostedResource>(
        `SELECT secret_ref AS secretRef, task_id AS taskId,
           task_item_id AS taskItemId, kind, remote_id AS remoteId
         FROM hosted_resources WHERE task_id IN ${JSON_LIST} ORDER BY rowid`,
        [JSON.stringify(taskIds)]
      ),

    saveResource: ({
      secretRef,
      taskId,
      taskItemId,
      kind,
      remoteId,
    }: HostedResource) =>
      execute(
        `REPLACE INTO hosted_resources
           (secret_ref, task_id, task_item_id, kind, remote_id)
         VALUES (?, ?, ?, ?, ?)`,
        [secretRef, taskId, taskItemId, kind, remoteId]
      ),

    deleteResource: (secretRef: string) =>
      execute('DELETE FROM hosted_resources WHERE secret_ref = ?', [secretRef]),
  };
}
