import type { LauncherService } from '@tiledrop/mobile/src/services/launcherService';
import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';

import { recordLaunch } from './deviceState';
import type { FakeContext } from './fakeContext';
import type { FakeShareService } from './fakeShareService';
import { getEntry } from './files/fileUris';
import { SAMPLE_APPS } from './sampleApps';

const isUrl = (appPackage: string) => appPackage.includes(':');

export function createFakeLauncherService(
  { device, disk }: FakeContext,
  sharing: FakeShareService
): LauncherService {
  const isAndroid = device.getState().platform === 'android';

  const listInstalledApps = () =>
    SAMPLE_APPS.filter(
      ({ appPackage }) =>
        !device.getState().uninstalledAppPackages.includes(appPackage)
    );
  const findApp = (appPackage: string) =>
    listInstalledApps().find((app) => app.appPackage === appPackage);
  const isInstalled = (appPackage: string) =>
    isUrl(appPackage) || findApp(appPackage) !== undefined;

  function assertInstalled(appPackage: string) {
    if (!isInstalled(appPackage)) {
      throw new ServiceError('appNotFound', `${appPackage} is not installed`);
    }
  }

  return {
    listApps: async () =>
      listInstalledApps().map(({ appPackage, label }) => ({
        appPackage: isAndroid ? appPackage : `${label.toLowerCase()}://`,
        label,
      })),
    isAppInstalled: async (appPackage) => isInstalled(appPackage),
    getAppIconUri: async (appPackage) => findApp(appPackage)?.iconUri ?? null,
    async openApp(appPackage) {
      assertInstalled(appPackage);
      await recordLaunch(device, 'app', appPackage);
    },
    async sendToApp(appPackage, payload) {
      assertInstalled(appPackage);
      return sharing.sendPayload(
        isUrl(appPackage) ? null : appPackage,
        payload
      );
    },
    async openDirectory(directoryUri) {
      const { path } = getEntry(disk, directoryUri, 'directory');
      await recordLaunch(
        device,
        'directory',
        path.slice(path.indexOf('/') + 1)
      );
    },
    openUrl: (url) => recordLaunch(device, 'url', url),
    async previewFile(file) {
      getEntry(disk, file.uri, 'file');
      await recordLaunch(device, 'file', file.name);
    },
  };
}
