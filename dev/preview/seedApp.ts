import type { StepReferences } from '@tiledrop/mobile/src/actions/action';
import { getAction } from '@tiledrop/mobile/src/actions/registry';
import {
  buildTileDraft,
  suggestTileLabel,
} from '@tiledrop/mobile/src/actions/tileDefaults';
import {
  createDestination,
  type DestinationConfig,
  type DestinationSecret,
} from '@tiledrop/mobile/src/models/destination';
import type { Settings } from '@tiledrop/mobile/src/models/settings';
import { isShelfContent } from '@tiledrop/mobile/src/models/shelfItem';
import {
  type ActionType,
  type Step,
  stepSchema,
} from '@tiledrop/mobile/src/models/step';
import type { TileDraft } from '@tiledrop/mobile/src/models/tile';
import type { Runtime } from '@tiledrop/mobile/src/runtime/createRuntime';
import { writeDestinationSecret } from '@tiledrop/mobile/src/storage/destinationSecrets';

import { SAMPLE_APPS } from '../fakes/sampleApps';
import type { ItemDescription, PreviewControls } from './previewControls';

/** Refers to a preset and a destination by name, and to a directory by path. */
type StepSeed =
  | ActionType
  | (Partial<Step> & {
      type: ActionType;
      preset?: string;
      destination?: string;
      directory?: string;
    });

type TileSeed = Partial<Omit<TileDraft, 'steps'>> & { shortcut?: string } & (
    | { steps: [StepSeed, ...StepSeed[]] }
    | { directory: string }
    | { app: string }
  );

interface GridSeed {
  name?: string;
  tiles?: TileSeed[];
  shelf?: ItemDescription[];
}

/** Without `secret`, the destination is as an import leaves it. */
export type DestinationSeed = DestinationConfig & {
  secret?: DestinationSecret;
};

export interface AppSeed {
  /** The first entry fills the grid that a first launch creates. */
  grids?: GridSeed[];
  destinations?: DestinationSeed[];
  settings?: Partial<Settings>;
}

function getByField<Item>(
  items: readonly Item[],
  field: keyof Item,
  value: string
): Item {
  const item = items.find((candidate) => candidate[field] === value);
  if (!item) {
    throw new Error(
      `"${value}" is not among: ${items.map((candidate) => candidate[field]).join(', ')}`
    );
  }
  return item;
}

function buildStep(
  seed: StepSeed,
  references: StepReferences,
  controls: PreviewControls
): Step {
  if (typeof seed === 'string') return getAction(seed).createStep(references);
  const { preset, destination, directory } = seed;
  return stepSchema.parse({
    ...getAction(seed.type).createStep(references),
    ...seed,
    ...(preset && {
      presetId: getByField(references.presets, 'name', preset).id,
    }),
    ...(destination && {
      destinationId: getByField(references.destinations, 'name', destination)
        .id,
    }),
    ...(directory && { targetUri: controls.addDirectory(directory).uri }),
  });
}

function buildDraft(
  seed: TileSeed,
  references: StepReferences,
  controls: PreviewControls
): TileDraft {
  if ('directory' in seed)
    return buildTileDraft(controls.addDirectory(seed.directory), references);
  if ('app' in seed)
    return buildTileDraft(
      { kind: 'app', ...getByField(SAMPLE_APPS, 'label', seed.app) },
      references
    );

  const firstStep = buildStep(seed.steps[0], references, controls);
  return {
    ...buildTileDraft(
      { kind: 'action', actionType: firstStep.type },
      references
    ),
    label: suggestTileLabel(firstStep, references),
    steps: seed.steps.map((step) => buildStep(step, references, controls)),
  };
}

/** Stores what a flow starts from. Call it before the stores load. */
export async function seedApp(
  runtime: Runtime,
  controls: PreviewControls,
  seed: AppSeed
): Promise<void> {
  const { database, services, storage } = runtime;
  await runtime.start();

  for (const { secret, ...config } of seed.destinations ?? []) {
    const destination = createDestination(
      services.generateUuid(),
      config,
      Boolean(secret)
    );
    if (secret)
      await writeDestinationSecret(services.secrets, destination, secret);
    await database.destinations.saveDestination(destination);
  }

  const settings = await database.settings.getSettings();
  const seededSettings = { ...settings, ...seed.settings };
  await database.settings.saveSettings(seededSettings);
  runtime.queue.setParallelTasks(seededSettings.parallelTasks);
  const references = {
    presets: await database.presets.listPresets(),
    destinations: await database.destinations.listDestinations(),
  };

  for (const [index, grid] of (seed.grids ?? []).entries()) {
    const { name = `Grid ${index + 1}`, tiles = [], shelf = [] } = grid;
    const gridId =
      index === 0 ? settings.defaultGridId : services.generateUuid();
    if (index === 0) await database.grids.renameGrid(gridId, name);
    else await database.grids.appendGrid(gridId, name);

    for (const tile of tiles) {
      const draft = buildDraft(tile, references, controls);
      await database.tiles.appendTile({
        ...draft,
        shortcut: null,
        ...tile,
        steps: draft.steps,
        id: services.generateUuid(),
        gridId,
      });
    }
    for (const item of controls.createItems(shelf).filter(isShelfContent)) {
      await storage.shelf.addItem(services.generateUuid(), gridId, item, {});
      if (item.kind === 'file')
        await services.files.discardTemporaryCopy(item.uri);
    }
  }
}
