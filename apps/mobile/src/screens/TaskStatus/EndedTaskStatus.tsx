import { Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { describeItemCount } from '../../i18n/itemText';
import type { Task } from '../../models/task';

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
const NO_BREAK_SPACE = '\u00A0';

/** Renders a line such as `2 items · Done, 1 skipped · 9:38`. */
export function EndedTaskStatus({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { succeededCount = 0, skippedCount = 0 } = task.result ?? {};
  const endDate = new Date(task.endedAt ?? task.createdAt);
  const didSucceed = task.state === 'succeeded';
  const hasOnlyLinks =
    task.steps[0]?.type === 'shortenUrl' && skippedCount === 0;

  return (
    <Text variant="detail">
      {hasOnlyLinks
        ? t('tasks.links.count', { count: task.itemCount })
        : describeItemCount(task.itemCount)}
      {' · '}
      <Text variant="detail" color={didSucceed ? 'success' : 'textMuted'}>
        {t(`actions.taskStates.${task.state}`)}
      </Text>
      {didSucceed
        ? skippedCount > 0 && t('tasks.skippedCount', { count: skippedCount })
        : succeededCount > 0 &&
          t('tasks.succeededCount', { count: succeededCount })}
      {' · '}
      {endDate
        .toLocaleTimeString(undefined, TIME_FORMAT)
        .replace(' ', NO_BREAK_SPACE)}
    </Text>
  );
}
