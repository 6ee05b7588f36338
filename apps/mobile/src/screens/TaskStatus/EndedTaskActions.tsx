import { IconButton } from '@tiledrop/ui';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useStores } from '../../hooks/useRuntime';
import { describeTaskTitle } from '../../i18n/taskText';
import { canRetryTask, type Task } from '../../models/task';
import type { TaskSheet } from './taskSheet';

interface EndedTaskActionsProps {
  task: Task;
  onRetry: (taskId: string) => void;
  onOpenSheet: (sheet: TaskSheet) => void;
}

export function EndedTaskActions({
  task,
  onRetry,
  onOpenSheet,
}: EndedTaskActionsProps) {
  const { t } = useTranslation();
  const { history } = useStores();
  const [runAction] = useRunExclusiveAction();
  const title = describeTaskTitle(task);
  const {
    linkCount = 0,
    fileCount = 0,
    deletableCount = 0,
    previewItems = [],
  } = task.result ?? {};
  const onlyLinkItem =
    linkCount === 1 ? previewItems.find(({ link }) => link) : undefined;

  function renderMainAction() {
    if (canRetryTask(task)) {
      return (
        <IconButton
          icon={RotateCw}
          label={t('tasks.retry', { title })}
          onPress={() => onRetry(task.id)}
        />
      );
    }
    if (onlyLinkItem) {
      return (
        <IconButton
          icon={QrCode}
          label={t('tasks.links.showQrCode')}
          onPress={() =>
            onOpenSheet({ type: 'qrCode', task, item: onlyLinkItem })
          }
        />
      );
    }
    return (
      linkCount > 0 && (
        <IconButton
          icon={Copy}
          label={t('tasks.links.copy.plain', { count: linkCount })}
          onPress={() =>
            runAction(() => history.getState().copyTaskLinks(task))
          }
        />
      )
    );
  }

  return (
    <>
      {renderMainAction()}
      {fileCount > 0 && (
        <IconButton
          icon={Share2}
          label={t('tasks.share', { title })}
          onPress={() => runAction(() => history.getState().shareOutputs(task))}
        />
      )}
      {(linkCount > 0 || deletableCount > 0) && (
        <IconButton
          icon={EllipsisVertical}
          label={t('tasks.linkOptions', { title })}
          onPress={() =>
            onOpenSheet({ type: 'linkMenu', task, item: onlyLinkItem })
          }
        />
      )}
    </>
  );
}
