import { isTaskActive } from '@tiledrop/mobile/src/models/task';

import { createFaultInjector, isInjectedError } from './faultInjector';
import { FaultyPhone } from './faultyPhone';
import { INTERFERENCES } from './interferences';
import { listOrphans, listTasks, listUserData } from './phoneState';
import type { Scenario } from './scenarios';
import type { Schedule } from './schedule';

const getContent = (entry: string) => entry.slice(entry.indexOf(':'));

/** Removes one occurrence from `entries` for each of `removedEntries`. */
function subtractEntries(entries: string[], removedEntries: string[]) {
  const remainingEntries = [...entries];
  for (const entry of removedEntries) {
    const index = remainingEntries.indexOf(entry);
    if (index >= 0) remainingEntries.splice(index, 1);
  }
  return remainingEntries;
}

function assertEmpty(description: string, violations: unknown[]) {
  if (violations.length === 0) return;
  throw new Error(`${description}: ${JSON.stringify(violations)}`);
}

async function retryFailedTasks({ stores }: FaultyPhone) {
  const { tasks, retryTask } = stores.history.getState();
  for (const { id, state } of tasks) {
    if (state === 'failed') await retryTask(id);
  }
}

/** A kill can come before a task has taken hold of a dropped file. */
function hasLostOnlyUnretainedInput({ items }) {
  const failedItems = items.filter(({ state }) => state === 'failed');
  return (
    failedItems.length > 0 && failedItems.every(({ isRetained }) => !isRetained)
  );
}

async function assertInvariants(
  phone: FaultyPhone,
  { expected, taskCount, isRepeatable }: Scenario,
  { faults, interference }: Schedule,
  initial: string[]
) {
  const discards = INTERFERENCES[interference?.name]?.discards;
  const isProtected = (entry: string) =>
    discards !== 'shelf' || !entry.startsWith('shelf:');
  const actual = await listUserData(phone);
  const tasks = await listTasks(phone);
  const unfinishedTasks = tasks.filter(({ state }) => state !== 'succeeded');

  assertEmpty(
    'Lost or overwritten data',
    initial
      .filter(isProtected)
      .filter((entry) => expected.map(getContent).includes(getContent(entry)))
      .filter((entry) => !actual.map(getContent).includes(getContent(entry)))
  );
  const additions = subtractEntries(actual, initial);
  assertEmpty(
    'Partial or duplicate outputs',
    subtractEntries(additions, subtractEntries(expected, initial))
  );
  assertEmpty('Stuck tasks', tasks.filter(isTaskActive));
  assertEmpty(
    'Tasks that a retry does not finish',
    unfinishedTasks
      .filter(({ state }) => state === 'failed' || discards !== 'tasks')
      .filter((task) => !hasLostOnlyUnretainedInput(task))
  );

  // A kill can come between a failure and its message. An earlier kill can
  // cause that failure, by ending a grant that was not yet persisted.
  const mayHideError =
    faults.length > 1 && faults.some(({ kind }) => kind === 'kill');
  const looksFinished =
    taskCount > 0
      ? tasks.length === taskCount && unfinishedTasks.length === 0
      : additions.length > 0 && !phone.hasReportedError && !mayHideError;
  if (looksFinished || isRepeatable) {
    assertEmpty(
      'Missing outputs',
      subtractEntries(expected, actual).filter(isProtected)
    );
    // A move that loses its grant keeps the original, and has to say so.
    const keptOriginals = tasks
      .flatMap(({ items }) => items)
      .filter(({ notes }) => notes.includes('originalUnreachable'));
    assertEmpty(
      'Remaining sources',
      subtractEntries(actual, expected).slice(keptOriginals.length)
    );
  }

  // A failed task keeps its files until it is cleared.
  if (tasks.some(({ state }) => state === 'failed')) {
    await phone.runtime.history.clearEndedTasks({ keepDeletable: false });
  }
  assertEmpty('Orphans', await listOrphans(phone));
  assertEmpty(
    'Unexpected errors',
    phone.loggedErrors
      .filter((error) => error.name !== 'AppError' && !isInjectedError(error))
      .map(({ stack }) => stack)
  );
}

/**
 * Runs `scenario` under `schedule`, then restarts and retries without faults.
 * Rejects if an invariant is broken, and else returns the number of steps.
 */
export async function runSchedule(scenario: Scenario, schedule: Schedule) {
  const phone = await FaultyPhone.start();
  const injector = createFaultInjector(phone, schedule);
  const runAction = (action: (phone: FaultyPhone) => Promise<unknown>) => {
    phone.runUserAction(action);
    return phone.runUntilIdle();
  };

  try {
    const action = await scenario.prepare(phone);
    await phone.runUntilIdle();
    const initial = await listUserData(phone);

    phone.interceptor = injector.intercept;
    await runAction(action);
    injector.freeDiskSpace();
    await runAction(retryFailedTasks);
    assertEmpty('Stuck tasks', phone.runtime.queue.listActiveTasks());

    phone.interceptor = null;
    await runAction(() => phone.killProcess());
    await runAction(scenario.isRepeatable ? action : retryFailedTasks);
    await assertInvariants(phone, scenario, schedule, initial);
    return injector.getStepCount();
  } catch (cause) {
    const report = [
      cause.message,
      JSON.stringify(schedule),
      injector.describeSteps(),
    ];
    throw new Error(report.join('\n'), { cause });
  } finally {
    phone.dispose();
  }
}
