import { createBufferedEmitter } from '@tiledrop/mobile/src/services/createBufferedEmitter';
import type { EntryPointService } from '@tiledrop/mobile/src/services/entryPointService';

import type { DeviceStore } from './deviceState';

interface FakeEntryPointService extends EntryPointService {
  /** Brings the app to the foreground and delivers `deepLink`. */
  openDeepLink(deepLink: string): void;
}

export function createFakeEntryPointService(
  device: DeviceStore
): FakeEntryPointService {
  const deepLinks = createBufferedEmitter<string>();
  return {
    onDeepLink: deepLinks.subscribe,
    async setLauncherShortcuts(launcherShortcuts) {
      device.setState({ launcherShortcuts });
    },
    openDeepLink(deepLink) {
      device.setState({ isForeground: true });
      deepLinks.emit(deepLink);
    },
  };
}
