import type { Repositories } from '../database/database';
import { createDestination, type Destination } from '../models/destination';
import type { ResizePreset } from '../models/preset';
import { findShortcutConflict } from '../models/shortcut';
import type { Step } from '../models/step';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  type Backup,
} from './backupFile';

export interface ImportSummary {
  gridIds: string[];
  tileCount: number;
  /** Leaves out the presets that the phone had already. */
  presetCount: number;
  destinationCount: number;
}

/** A directory grant holds only on the phone that it was given on. */
function removeDirectory(step: Step): Step {
  return 'targetUri' in step ? { ...step, targetUri: null } : step;
}

export async function buildBackup(repositories: Repositories): Promise<Backup> {
  const grids = [];
  for (const { id, name } of await repositories.grids.listGrids()) {
    const tiles = await repositories.tiles.listGridTiles(id);
    grids.push({
      name,
      tiles: tiles.map((tile) => ({
        ...tile,
        steps: tile.steps.map(removeDirectory),
      })),
    });
  }
  const destinations = await repositories.destinations.listDestinations();
  // Parsing drops every field that the format does not list.
  return backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    presets: await repositories.presets.listPresets(),
    destinations: destinations.map((destination) => ({
      ...destination,
      accessKeyId: '',
    })),
    grids,
  });
}

function getPresetKey({
  name,
  width,
  height,
  keepAspect,
}: ResizePreset): string {
  return JSON.stringify([name, width, height, keepAspect]);
}

/** Returns the presets by their ID in the file, reusing identical ones. */
async function importPresets(
  backup: Backup,
  { presets }: Repositories,
  generateUuid: () => string
) {
  const existingPresets = await presets.listPresets();
  const presetsByKey = new Map(
    existingPresets.map((preset) => [getPresetKey(preset), preset])
  );
  const presetsByFileId = new Map<string | null, ResizePreset>();
  let presetCount = 0;
  for (const entry of backup.presets) {
    let preset = presetsByKey.get(getPresetKey(entry));
    if (!preset) {
      preset = { ...entry, id: generateUuid() };
      await presets.savePreset(preset);
      presetCount += 1;
    }
    presetsByFileId.set(entry.id, preset);
  }
  return { presetsByFileId, presetCount };
}

/** Adds a backup's contents under new IDs. Call it in a transaction. */
export async function applyBackup(
  backup: Backup,
  transaction: Repositories,
  generateUuid: () => string
): Promise<ImportSummary> {
  const { presetsByFileId, presetCount } = await importPresets(
    backup,
    transaction,
    generateUuid
  );
  const destinationsByFileId = new Map<string | null, Destination>();
  for (const { id, ...config } of backup.destinations) {
    const destination = createDestination(generateUuid(), config, false);
    await transaction.destinations.saveDestination(destination);
    destinationsByFileId.set(id, destination);
  }

  function relinkStep(step: Step): Step {
    if ('presetId' in step) {
      return {
        ...step,
        presetId: presetsByFileId.get(step.presetId)?.id ?? null,
      };
    }
    if ('destinationId' in step) {
      return {
        ...step,
        destinationId: destinationsByFileId.get(step.destinationId)?.id ?? null,
      };
    }
    return removeDirectory(step);
  }

  const shortcutTiles = await transaction.tiles.listShortcutTiles();
  const takenShortcuts = new Set(shortcutTiles.map(({ shortcut }) => shortcut));
  const summary: ImportSummary = {
    gridIds: [],
    destinationCount: backup.destinations.length,
    presetCount,
    tileCount: 0,
  };

  for (const { name, tiles } of backup.grids) {
    const gridId = generateUuid();
    await transaction.grids.appendGrid(gridId, name);
    summary.gridIds.push(gridId);
    for (const { shortcut, ...draft } of tiles) {
      const steps = draft.steps.map(relinkStep);
      const isShortcutFree =
        shortcut &&
        !takenShortcuts.has(shortcut) &&
        !findShortcutConflict(shortcut, [], null);
      takenShortcuts.add(shortcut);
      await transaction.tiles.appendTile({
        ...draft,
        id: generateUuid(),
        gridId,
        steps,
        shortcut: isShortcutFree ? shortcut : null,
      });
      summary.tileCount += 1;
    }
  }
  return summary;
}
