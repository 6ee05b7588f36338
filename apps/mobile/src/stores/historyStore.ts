import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { i18n } from '../i18n';
import { formatLinks, type Link, type LinkFormat } from '../models/link';
import { replaceTargetUri } from '../models/step';
import { adoptTileStep, type Task } from '../models/task';
import { listLinks, type ItemResult } from '../models/taskItem';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';
import type { ClearSummary } from '../tasks/taskHistory';
import { loadItemResults } from '../tasks/taskResults';
import type { DestinationStore } from './destinationStore';
import type { TileStore } from './tileStore';

const PAGE_SIZE = 30;

export interface HistoryState {
  /** Holds the loaded ended tasks that match `query`, latest first. */
  tasks: Task[];
  query: string;
  hasMoreTasks: boolean;
  /** Matches titles, file names and links. An empty query matches all. */
  searchTasks(query: string): Promise<void>;
  loadMoreTasks(): Promise<void>;
  loadItemResults(taskId: string): Promise<ItemResult[]>;
  retryTask(taskId: string): Promise<void>;
  /** Asks for a directory, gives it to the task and its tile, and retries. */
  chooseDirectoryAndRetry(task: Task): Promise<void>;
  trustHostKeyAndRetry(task: Task): Promise<void>;
  /** Both copy functions show a notice. */
  copyLinks(links: readonly Link[], format: LinkFormat): Promise<void>;
  copyTaskLinks(task: Task, format?: LinkFormat): Promise<void>;
  /** Opens the share sheet with the task's files and links. */
  shareOutputs(task: Task): Promise<void>;
  /** Deletes the short links and hosted images of one item, or of all. */
  deleteLinks(taskId: string, itemId?: string): Promise<void>;
  getClearSummary(): Promise<ClearSummary>;
  clearEndedTasks(options: { keepDeletable: boolean }): Promise<void>;
}

export function createHistoryStore(
  runtime: Runtime,
  { destinations, tiles }: { destinations: DestinationStore; tiles: TileStore }
) {
  const { database, history, services, storage } = runtime;
  const serializeReads = pLimit(1);

  return createStore<HistoryState>((set, get) => {
    /** Replaces the tasks from `offset` on with the next `count` matches. */
    async function loadTasks(offset: number, count: number) {
      const page = await database.tasks.listEndedTasks(
        get().query,
        count + 1,
        offset
      );
      const tasks = [...get().tasks.slice(0, offset), ...page.slice(0, count)];
      set({ tasks, hasMoreTasks: page.length > count });
    }

    const reloadTasks = () =>
      serializeReads(() =>
        loadTasks(0, Math.max(PAGE_SIZE, get().tasks.length))
      );

    const listOtherTasks = (taskId: string) =>
      get().tasks.filter(({ id }) => id !== taskId);

    async function retryTask(taskId: string, steps?: Task['steps']) {
      await runtime.retryTask(taskId, steps);
      set({ tasks: listOtherTasks(taskId) });
    }

    runtime.queue.onTaskEnded((task) => {
      if (get().query) reloadTasks().catch(logUnexpectedError);
      else set({ tasks: [task, ...listOtherTasks(task.id)] });
    });

    return {
      tasks: [],
      query: '',
      hasMoreTasks: false,

      searchTasks(query) {
        set({ query });
        return serializeReads(loadTasks, 0, PAGE_SIZE);
      },

      loadMoreTasks: () =>
        serializeReads(async () => {
          if (get().hasMoreTasks)
            await loadTasks(get().tasks.length, PAGE_SIZE);
        }),

      loadItemResults: (taskId) => loadItemResults(database, taskId),

      async retryTask(taskId) {
        const task = await database.tasks.findTask(taskId);
        const needsDestination = task?.failure?.code === 'destinationMissing';
        const tile =
          needsDestination && (await database.tiles.findTile(task.tileId));
        await retryTask(
          taskId,
          tile ? adoptTileStep(task, tile.steps) : undefined
        );
      },

      async chooseDirectoryAndRetry({ id, tileId, steps, stepIndex }) {
        const step = steps[stepIndex];
        if (!step || !('targetUri' in step)) return;
        const directory = await services.pickers.pickDirectory();
        if (!directory) return;

        const tile = await database.tiles.findTile(tileId);
        if (tile) {
          const tileSteps = replaceTargetUri(
            tile.steps,
            step.targetUri,
            directory.uri
          );
          await tiles
            .getState()
            .saveTile(tile.id, { ...tile, steps: tileSteps });
        }
        await retryTask(
          id,
          replaceTargetUri(steps, step.targetUri, directory.uri)
        );
      },

      async trustHostKeyAndRetry({ id, failure }) {
        if (!failure?.hostKeyChallenge) return;
        await destinations.getState().trustHostKey(failure.hostKeyChallenge);
        await retryTask(id);
      },

      async copyLinks(links, format) {
        await services.clipboard.writeText(formatLinks(links, format));
        runtime.showNotice({
          tone: 'success',
          message: i18n.t('notifications.linksCopied', { count: links.length }),
        });
      },

      async copyTaskLinks(task, format = task.linkFormat) {
        await get().copyLinks(
          listLinks(await get().loadItemResults(task.id)),
          format
        );
      },

      async shareOutputs(task) {
        const results = await get().loadItemResults(task.id);
        await storage.sharing.shareItems([
          ...results.flatMap(({ file }) => file ?? []),
          ...listLinks(results).map(({ url }) => ({
            kind: 'url' as const,
            url,
          })),
        ]);
      },

      deleteLinks: (taskId, itemId) =>
        history.deleteHostedResources(taskId, itemId).finally(reloadTasks),

      getClearSummary: history.getClearSummary,

      clearEndedTasks: (options) =>
        history.clearEndedTasks(options).finally(reloadTasks),
    };
  });
}
