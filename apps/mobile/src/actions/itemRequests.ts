import type { RequestOptions } from '../api/apiClient';
import type { HostedResource } from '../database/hostedResourceRepository';
import { getItemName } from '../models/itemKind';
import { renderNameTemplate } from '../models/nameTemplate';
import type { TaskItem } from '../models/taskItem';
import type { ActionContext } from './action';

// The last group of a version 4 UUID is entirely random.
const RANDOM_TEXT_LENGTH = 12;

/** Returns options whose idempotency key is the same on every attempt. */
export function getRequestOptions(
  item: TaskItem,
  { task, signal, onProgress }: ActionContext
): RequestOptions {
  const idempotencyKey = `${task.id}.${item.id}.${item.stepIndex}`;
  return { idempotencyKey, signal, onProgress };
}

/** Renders `template` with values that are the same on every attempt. */
export function renderItemPath(
  template: string,
  item: TaskItem,
  { task }: ActionContext
) {
  return renderNameTemplate(template, {
    fileName: getItemName(item.current),
    date: new Date(task.createdAt),
    randomText: item.id.slice(-RANDOM_TEXT_LENGTH),
  });
}

/** Records how to delete a link or image. The token goes to the keychain. */
export async function saveDeleteToken(
  resource: Pick<HostedResource, 'kind' | 'remoteId'>,
  token: string,
  item: TaskItem,
  { task, database, services }: ActionContext
): Promise<void> {
  const secretRef = `deleteToken.${item.id}.${item.stepIndex}`;
  // The row comes first, because a keychain's entries cannot be listed.
  await database.hostedResources.saveResource({
    ...resource,
    secretRef,
    taskId: task.id,
    taskItemId: item.id,
  });
  await services.secrets.setSecret(secretRef, token);
}
