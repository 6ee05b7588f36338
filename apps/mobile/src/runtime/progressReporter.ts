import pLimit from 'p-limit';

import { i18n } from '../i18n';
import { describeQueue } from '../i18n/taskText';
import { buildDeepLink } from '../models/deepLink';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';
import type { TaskQueue } from '../tasks/taskQueue';

// Android drops the updates of an app that posts several in one second.
const MIN_UPDATE_INTERVAL_MS = 700;

/** Mirrors the queue in the progress notification and the background schedule. */
export function createProgressReporter(
  { lifecycle, notifications }: Services,
  queue: TaskQueue,
  waitUntilResultsReported: () => Promise<void>
) {
  const serialize = pLimit(1);
  // Null means unknown: an earlier process may have left either one set.
  let isScheduled: boolean | null = null;
  let isVisible: boolean | null = null;
  let shownTitle = '';
  let shownAt = 0;

  async function updateNotification() {
    if (!queue.isBusy()) {
      if (isVisible === false) return;
      // Hiding the notification gives up the right to run in the background.
      await waitUntilResultsReported();
      await notifications.hideProgress();
      isVisible = false;
      return;
    }
    const summary = queue.getSummary();
    const { title, body } = describeQueue(summary);
    const isRecent = Math.abs(Date.now() - shownAt) < MIN_UPDATE_INTERVAL_MS;
    if (isVisible && isRecent && title === shownTitle) return;

    isVisible = true;
    shownTitle = title;
    shownAt = Date.now();
    await notifications.showProgress({
      title,
      body,
      progress: summary.fraction,
      cancelLabel: i18n.t('notifications.cancel'),
      deepLink: buildDeepLink({ target: 'tasks' }),
    });
  }

  async function updateSchedule() {
    const hasTasks = queue.listActiveTasks().length > 0;
    if (hasTasks === isScheduled) return;
    isScheduled = hasTasks;
    await lifecycle.setBackgroundWorkScheduled(hasTasks);
  }

  return {
    reportProgress() {
      // An update that is waiting reads the latest state when it runs.
      if (serialize.pendingCount > 0) return;
      void serialize(async () => {
        await updateSchedule().catch(logUnexpectedError);
        await updateNotification().catch(logUnexpectedError);
      });
    },
    waitUntilReported: () => serialize(() => undefined),
  };
}
