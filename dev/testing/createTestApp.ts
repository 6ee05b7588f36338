import { getAction } from '@tiledrop/mobile/src/actions/registry';
import type { InputItem } from '@tiledrop/mobile/src/models/inputItem';
import type { Step } from '@tiledrop/mobile/src/models/step';
import type { Tile } from '@tiledrop/mobile/src/models/tile';
import { createRuntime } from '@tiledrop/mobile/src/runtime/createRuntime';
import type { Notice } from '@tiledrop/mobile/src/runtime/notice';
import { createStores } from '@tiledrop/mobile/src/stores/createStores';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { DeviceState } from '../fakes/deviceState';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { createTestImage, type TestImageOptions } from './createTestImage';

const WAIT_TIMEOUT_MS = 20_000;

type StepSettings = Partial<Step> & Pick<Step, 'type'>;

const disposers = new Set<() => void>();

afterEach(() => disposers.forEach((dispose) => dispose()));

export async function waitUntil(isSatisfied: () => unknown) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline)
      throw new Error(`Timed out waiting for ${isSatisfied}`);
    await yieldToEventLoop();
  }
}

/** Starts the runtime and the stores on `services`, until the test ends. */
export async function startTestApp(services: FakeServices) {
  const runtime = createRuntime(services);
  const stores = createStores(runtime);
  const notices: Notice[] = [];
  runtime.onNotice((notice) => notices.push(notice));

  function kill() {
    disposers.delete(dispose);
    services.process.kill();
    void runtime.stop();
  }

  function dispose() {
    kill();
    services.dispose();
  }

  disposers.add(dispose);
  await stores.startup.getState().start();
  const gridId = stores.settings.getState().activeGridId;

  async function waitForTask(taskId: string) {
    await runtime.waitUntilIdle();
    return {
      ...(await runtime.database.tasks.findTask(taskId)),
      items: await stores.history.getState().loadItemResults(taskId),
    };
  }

  async function submitItems(tile: Tile, items: InputItem[]) {
    const result = await runtime.submitItems(tile, items);
    if (result.type !== 'submitted') {
      throw new Error(`submitItems returned ${JSON.stringify(result)}`);
    }
    return result.taskId;
  }

  return {
    services,
    files: services.files,
    device: services.device,
    runtime,
    stores,
    notices,
    /** The grid that was active at the start. */
    gridId,
    dispose,
    submitItems,
    /** Waits until the queue is idle, and returns the task with its results. */
    waitForTask,

    runTask: async (tile: Tile, items: InputItem[]) =>
      waitForTask(await submitItems(tile, items)),

    /** Adds an action tile. Each step has its defaults unless they are given. */
    async addTile(...settings: StepSettings[]) {
      const { createTile, saveTile } = stores.tiles.getState();
      const references = {
        ...stores.presets.getState(),
        ...stores.destinations.getState(),
      };
      const steps = settings.map((step) => ({
        ...getAction(step.type).createStep(references),
        ...step,
      }));
      const id = await createTile(gridId, {
        kind: 'action',
        actionType: steps[0].type,
      });
      await saveTile(id, {
        ...(await runtime.database.tiles.findTile(id)),
        steps,
      });
      return runtime.database.tiles.findTile(id);
    },

    /** Adds a photo as the photo picker would. */
    addPhoto: async (name = 'photo.jpg', options?: TestImageOptions) =>
      services.files.addTemporaryCopy({
        name,
        content: await createTestImage(options),
      }),

    /** Lists the contents of a shelf in the order of adding. */
    async listShelf(shelfGridId = gridId) {
      const { getInputItems, listItemIds } = stores.shelf.getState();
      return getInputItems(await listItemIds(shelfGridId));
    },

    /** Kills the process and starts the app again on the same phone. */
    restart(state?: Partial<DeviceState>) {
      kill();
      return startTestApp(services.restart(state));
    },
  };
}

/** Starts the app on a new phone. */
export function createTestApp(
  options?: Parameters<typeof createFakeServices>[0]
) {
  return startTestApp(createFakeServices(options));
}
