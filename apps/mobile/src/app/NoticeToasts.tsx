import { ToastHost, useShowToast } from '@tiledrop/ui';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigationStore } from '../hooks/storeHooks';
import { useRuntime } from '../hooks/useRuntime';
import { navigationRef } from '../navigation/navigationRef';
import type { Notice } from '../runtime/notice';

const isTaskStatusVisible = () =>
  navigationRef.isReady() &&
  navigationRef.getCurrentRoute()?.name === 'TaskStatus';

/** Draws toasts, and shows one for each notice of the runtime. */
export function NoticeToasts() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const requestNavigation = useNavigationStore(
    (state) => state.requestNavigation
  );

  const showNotice = useEffectEvent(({ tone, message, taskId }: Notice) => {
    const viewAction = {
      label: t('common.view'),
      onPress: () => requestNavigation({ target: 'tasks' }),
    };
    if (tone !== 'info') runtime.services.playHaptic(tone);
    showToast({
      tone,
      message,
      action: taskId && !isTaskStatusVisible() ? viewAction : undefined,
    });
  });

  useEffect(() => runtime.onNotice((notice) => showNotice(notice)), [runtime]);

  return <ToastHost />;
}
