import { getAction } from '@tiledrop/mobile/src/actions/registry';
import { buildTileDraft } from '@tiledrop/mobile/src/actions/tileDefaults';

import { createTestDestinationValues } from '../testDestination';
import type { FaultyPhone } from './faultyPhone';

/** Adds a file whose content is its name without the extension. */
export function addFile(
  { services }: FaultyPhone,
  path: string,
  content?: string
) {
  const [, directoryPath, name, stem] = /^(.+)\/(([^/]+)\.\w+)$/.exec(path);
  const file = { name, content: content ?? stem };
  return directoryPath === 'cache'
    ? services.files.addTemporaryCopy(file)
    : services.files.addFile({ ...file, directoryPath });
}

export async function addShelfFile(
  phone: FaultyPhone,
  name: string,
  gridId = phone.gridId
) {
  const { addShelfItems, getInputItems, listItemIds } =
    phone.stores.shelf.getState();
  await addShelfItems(gridId, [addFile(phone, `cache/${name}`)]);
  return (await getInputItems(await listItemIds(gridId))).at(-1);
}

export function addDestination(
  { stores }: FaultyPhone,
  type: 'cloud' | 'sftp'
) {
  return stores.destinations
    .getState()
    .saveDestination(null, createTestDestinationValues(type));
}

export function createTransferStep(
  { services }: FaultyPhone,
  type: 'copy' | 'move',
  path: string
) {
  return { type, targetUri: services.files.addDirectory(path).uri };
}

/** Puts `items` into the input bar, and returns their drop on a tile. */
export function prepareDrop({ stores, gridId }: FaultyPhone, settings, items) {
  const references = {
    ...stores.presets.getState(),
    ...stores.destinations.getState(),
  };
  const tile = {
    ...buildTileDraft(
      { kind: 'action', actionType: settings[0].type },
      references
    ),
    gridId,
    steps: settings.map((step) => ({
      ...getAction(step.type).createStep(references),
      ...step,
    })),
  };
  stores.input.getState().addItems(items);
  return () => stores.commands.dropOnTile(tile, items);
}
