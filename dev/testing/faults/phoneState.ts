import { getItemText } from '@tiledrop/mobile/src/models/itemKind';
import { strFromU8, unzipSync } from 'fflate';
import path from 'node:path';

import type { FaultyPhone } from './faultyPhone';

function readContent({ services: { files } }: FaultyPhone, uri: string) {
  const text = files.readText(uri);
  if (!text.startsWith('PK')) return text;
  const contents = Object.values(unzipSync(files.readBytes(uri)));
  return `zip of ${contents.map((bytes) => strFromU8(bytes)).join(', ')}`;
}

async function listShelfContents({ runtime: { database } }: FaultyPhone) {
  const contents = [];
  for (const { id } of await database.grids.listGrids()) {
    const items = await database.shelfItems.listItems(id, -1);
    contents.push(...items.map(({ content }) => content));
  }
  return contents;
}

/** Lists all of the user's data, in the form of a scenario's `expected`. */
export async function listUserData(phone: FaultyPhone): Promise<string[]> {
  const files = phone.services.files.listFiles('shared');
  const shelfContents = await listShelfContents(phone);
  return [
    ...files.map(
      (file) =>
        `${path.posix.dirname(file.path)}: ${readContent(phone, file.uri)}`
    ),
    ...shelfContents.map(
      (item) => `shelf: ${getItemText(item) ?? readContent(phone, item.uri)}`
    ),
    ...phone.server.listContents().map((content) => `server: ${content}`),
  ];
}

/** Lists the stored tasks, ended or not, with their items. */
export async function listTasks({ runtime: { database } }: FaultyPhone) {
  const tasks = [
    ...(await database.tasks.listActiveTasks()),
    ...(await database.tasks.listEndedTasks('', -1, 0)),
  ];
  return Promise.all(
    tasks.map(async (task) => ({
      ...task,
      items: await database.taskItems.listItems(task.id),
    }))
  );
}

/** Lists the app's files, file grants and secrets that no row accounts for. */
export async function listOrphans(phone: FaultyPhone): Promise<string[]> {
  const { device, files } = phone.services;
  const { destinations, hostedResources, tasks } = phone.runtime.database;
  const owners = [
    ...(await listShelfContents(phone)),
    ...(await destinations.listDestinations()),
    ...(await hostedResources.listResources(await tasks.listEndedTaskIds())),
    ...phone.stores.input.getState().items,
  ];
  const ownedKeys = owners.map(({ uri, secretRef }) => uri ?? secretRef);
  return [
    ...[...files.listFiles('documents'), ...files.listFiles('cache')].map(
      ({ uri }) => uri
    ),
    ...files.listPersistedGrants().filter((grant) => path.extname(grant)),
    ...Object.keys(device.getState().secrets),
  ].filter((key) => !ownedKeys.includes(key));
}
