import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { i18n } from '../../i18n';
import type { Task } from '../../models/task';

export type TaskListRow = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'active'; taskId: string }
  | { type: 'ended'; task: Task }
);

const dayFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

function describeDay(timestamp: number): string {
  if (isToday(timestamp)) return i18n.t('tasks.sections.today');
  if (isYesterday(timestamp)) return i18n.t('tasks.sections.yesterday');
  return dayFormat.format(timestamp);
}

/** Lists the active tasks, then the ended ones under a header for each day. */
export function buildTaskListRows(
  activeTaskIds: readonly string[],
  endedTasks: readonly Task[]
): TaskListRow[] {
  const rows: TaskListRow[] = [];
  let sectionTitle: string | null = null;

  function appendRow(title: string, row: TaskListRow) {
    if (title !== sectionTitle) {
      rows.push({ type: 'header', key: `header-${row.key}`, title });
      sectionTitle = title;
    }
    rows.push(row);
  }

  for (const taskId of activeTaskIds) {
    appendRow(i18n.t('tasks.sections.active'), {
      type: 'active',
      key: `active-${taskId}`,
      taskId,
    });
  }
  for (const task of endedTasks) {
    appendRow(describeDay(task.endedAt ?? task.createdAt), {
      type: 'ended',
      key: `ended-${task.id}`,
      task,
    });
  }
  return rows;
}
