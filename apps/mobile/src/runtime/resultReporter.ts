import pLimit from 'p-limit';

import type { ActionDependencies } from '../actions/action';
import { i18n } from '../i18n';
import { describeTaskEnding, describeTaskTitle } from '../i18n/taskText';
import { buildDeepLink } from '../models/deepLink';
import { formatLinks } from '../models/link';
import type { Task } from '../models/task';
import { listLinks } from '../models/taskItem';
import { logUnexpectedError } from '../services/failures';
import { loadItemResults } from '../tasks/taskResults';
import type { Notice } from './notice';

/** Reports ended tasks by toast or notification, and copies their links. */
export function createResultReporter(
  { services, database }: ActionDependencies,
  showNotice: (notice: Notice) => void
) {
  const { clipboard, lifecycle, notifications } = services;
  const serialize = pLimit(1);

  async function copyPendingLinks() {
    if (!lifecycle.isForeground()) return;
    const tasks = await database.tasks.listClipboardTasks();
    const texts = [];
    let count = 0;
    let skippedCount = 0;
    for (const task of tasks) {
      const links = listLinks(await loadItemResults(database, task.id));
      if (links.length > 0) texts.push(formatLinks(links, task.linkFormat));
      count += links.length;
      skippedCount += task.result?.skippedCount ?? 0;
    }
    if (count === 0) return;

    await clipboard.writeText(texts.join('\n'));
    await database.tasks.clearClipboardPending(tasks.map(({ id }) => id));
    const parts = [i18n.t('notifications.linksCopied', { count })];
    if (skippedCount > 0)
      parts.push(i18n.t('notifications.skipped', { count: skippedCount }));
    showNotice({
      tone: 'success',
      message: parts.join(' · '),
      taskId: tasks.at(-1)?.id,
    });
  }

  async function reportTask(task: Task) {
    if (task.state === 'cancelled') return;
    if (lifecycle.isForeground()) {
      if (task.isClipboardPending) await copyPendingLinks();
      if (task.failure || !task.isClipboardPending) {
        showNotice({
          tone: task.failure ? 'error' : 'success',
          message: describeTaskEnding(task, {
            areLinksCopied: task.isClipboardPending,
          }),
          taskId: task.id,
        });
      }
      return;
    }
    // After a share, the user is looking at the result in the other app.
    if (task.result?.previewItems[0]?.outcome === 'shared') return;
    await notifications.showResult({
      title: describeTaskTitle(task),
      body: describeTaskEnding(task),
      deepLink: buildDeepLink({ target: 'tasks' }),
    });
  }

  return {
    reportTask: (task: Task) =>
      serialize(reportTask, task).catch(logUnexpectedError),
    /** Copies the links of tasks that ended while the app was in the background. */
    copyPendingLinks: () =>
      serialize(copyPendingLinks).catch(logUnexpectedError),
    waitUntilReported: () => serialize(() => undefined),
  };
}
