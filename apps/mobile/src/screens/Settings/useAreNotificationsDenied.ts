import { useEffect, useState } from 'react';

import { useSettingsStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useRuntime';
import { logUnexpectedError } from '../../services/failures';
import type { NotificationPermission } from '../../services/notificationService';

/** Reads the permission on mount, and after a visit to the system settings. */
export function useAreNotificationsDenied(): boolean {
  const { lifecycle, notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  const wasDenied = useSettingsStore(({ seenHints }) =>
    seenHints.includes('notificationsDenied')
  );

  useEffect(() => {
    const readPermission = () =>
      void notifications
        .getPermission()
        .then(setPermission, logUnexpectedError);
    readPermission();
    return lifecycle.onForegroundChange(readPermission);
  }, [lifecycle, notifications]);

  // Android reports a single denial as `undetermined`, and the app asks once.
  return (
    permission === 'denied' || (permission === 'undetermined' && wasDenied)
  );
}
