import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import type { Task } from '../../models/task';

export type TaskListRow = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'active'; taskId: string }
  | { type: 'ended'; task: Task }
);

function describeDay(date: Date): string {
  if (isToday(date)) return i18n.t('tasks.sections.today');
  if (isYesterday(date)) return i18n.t('tasks.sections.yesterday');
  return formatDate(date.getTime());
}

/** Lists the active tasks, then the ended ones under a header for each day. */
export function buildTaskListRows(
  activeTaskIds: readonly string[],
  endedTasks: readonly Task[]
): TaskListRow[] {
  const rows: TaskListRow[] = [];
  if (activeTaskIds.length > 0) {
    const title = i18n.t('tasks.sections.active');
    rows.push({ type: 'header', key: 'active', title });
  }
  for (const taskId of activeTaskIds) {
    rows.push({ type: 'active', key: `active-${taskId}`, taskId });
  }

  let previousDate: Date | null = null;
  for (const task of endedTasks) {
    const date = new Date(task.endedAt ?? task.createdAt);
    if (!previousDate || !isSameDay(date, previousDate)) {
      const title = describeDay(date);
      rows.push({ type: 'header', key: `day-${task.id}`, title });
    }
    rows.push({ type: 'ended', key: `ended-${task.id}`, task });
    previousDate = date;
  }
  return rows;
}
