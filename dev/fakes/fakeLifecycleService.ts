import type { LifecycleService } from '@tiledrop/mobile/src/services/lifecycleService';

import { type DeviceStore, observeField } from './deviceState';

interface FakeLifecycleService extends LifecycleService {
  /** Runs the defined work, as the system does when it wakes the app. */
  runBackgroundWork(): Promise<void>;
}

export function createFakeLifecycleService(
  device: DeviceStore
): FakeLifecycleService {
  let backgroundWork: (() => Promise<void>) | null = null;
  return {
    isForeground: () => device.getState().isForeground,
    onForegroundChange: observeField(device, 'isForeground'),
    defineBackgroundWork(work) {
      backgroundWork = work;
    },
    async setBackgroundWorkScheduled(isBackgroundWorkScheduled) {
      device.setState({ isBackgroundWorkScheduled });
    },
    hideSplashScreen: () => device.setState({ isSplashScreenVisible: false }),
    async runBackgroundWork() {
      if (!backgroundWork)
        throw new Error('defineBackgroundWork was not called');
      await backgroundWork();
    },
  };
}
