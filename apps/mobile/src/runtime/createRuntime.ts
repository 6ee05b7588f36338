import type { ActionDependencies } from '../actions/action';
import { createImageProcessor } from '../actions/images/imageProcessor';
import { createApiClient } from '../api/apiClient';
import { createDatabase } from '../database/database';
import { createEmitter } from '../services/createEmitter';
import type { Unsubscribe } from '../services/events';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';
import { createStorage } from '../storage/storage';
import { createQueueConditions } from '../tasks/queueConditions';
import { createTaskHistory } from '../tasks/taskHistory';
import { createTaskQueue } from '../tasks/taskQueue';
import { createTaskSubmitter } from '../tasks/taskSubmitter';
import { createEntitlementCache } from './entitlementCache';
import type { Notice } from './notice';
import { createProgressReporter } from './progressReporter';
import { createResultReporter } from './resultReporter';
import { seedDatabase } from './seedDatabase';

/**
 * Builds all that runs without a screen, and starts it. Call it while the
 * entry point loads, so that a background start finds its handlers.
 */
export function createRuntime(services: Services) {
  const { billing, lifecycle, network, notifications } = services;
  const database = createDatabase(() => services.openDatabase());
  const storage = createStorage(services, database);
  const dependencies: ActionDependencies = {
    services,
    database,
    storage,
    api: createApiClient(services),
    imageProcessor: createImageProcessor(services),
  };
  const notices = createEmitter<Notice>();
  const entitlement = createEntitlementCache(billing, database);
  const conditions = createQueueConditions(services, entitlement);
  const queue = createTaskQueue(dependencies, conditions);
  const results = createResultReporter(dependencies, notices.emit);
  const progress = createProgressReporter(
    services,
    queue,
    results.waitUntilReported
  );
  const subscriptions: Unsubscribe[] = [];
  let startup: Promise<void> | null = null;

  function handleForegroundChange(isForeground: boolean) {
    if (!isForeground) return;
    void results.copyPendingLinks();
    void entitlement.refreshEntitlement();
    storage.sharing.deleteExpiredFiles().catch(logUnexpectedError);
  }

  function handleOnlineChange(isOnline: boolean) {
    if (isOnline && !entitlement.isStoreReachable())
      void entitlement.refreshEntitlement();
  }

  async function runStartup() {
    await database.open();
    await seedDatabase(database, services.generateUuid);
    const [settings] = await Promise.all([
      database.settings.getSettings(),
      entitlement.loadEntitlement(),
      conditions.refreshConnectivity(),
    ]);
    await storage.recoverAfterKill();
    await queue.restoreTasks();

    subscriptions.push(
      ...conditions.watchChanges(),
      queue.onChange(progress.reportProgress),
      queue.onTaskEnded(results.reportTask),
      billing.onChange(entitlement.applyAnswer),
      network.onOnlineChange(handleOnlineChange),
      lifecycle.onForegroundChange(handleForegroundChange)
    );
    queue.setParallelTasks(settings.parallelTasks);
    void entitlement.refreshEntitlement();
    void results.copyPendingLinks();
  }

  /** Resolves once started. After a failure, the next call tries again. */
  function start(): Promise<void> {
    startup ??= runStartup().catch((error: unknown) => {
      startup = null;
      throw error;
    });
    return startup;
  }

  /** Resolves once no task can go on and every result has been reported. */
  async function waitUntilIdle() {
    await queue.waitUntilIdle();
    await results.waitUntilReported();
    await progress.waitUntilReported();
  }

  lifecycle.defineBackgroundWork(async () => {
    await start();
    await conditions.refreshConnectivity();
    await waitUntilIdle();
  });
  subscriptions.push(
    notifications.onCancelPressed(() =>
      start().then(queue.cancelAllTasks).catch(logUnexpectedError)
    )
  );
  start().catch(logUnexpectedError);

  return {
    ...dependencies,
    ...createTaskSubmitter(dependencies, queue, entitlement),
    history: createTaskHistory(dependencies),
    conditions,
    entitlement,
    queue,
    onNotice: notices.subscribe,
    showNotice: notices.emit,
    start,
    waitUntilIdle,

    /** Keeps subscriptions until the runtime stops. */
    addSubscriptions(...added: Unsubscribe[]) {
      subscriptions.push(...added);
    },

    /** Abandons all work as a kill would, and closes the database. */
    async stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      queue.stop();
      await database.close();
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
