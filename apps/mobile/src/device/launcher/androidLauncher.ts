import { applicationId } from 'expo-application';
import {
  getApplicationIconAsync,
  openApplication,
  startActivityAsync,
} from 'expo-intent-launcher';

import { getAppsModule } from '../../../modules/tiledrop-system/apps';
import { ServiceError } from '../../services/serviceError';
import { DIRECTORY_MIME_TYPE } from '../files/documentUris';
import { resolvePlatformUri } from '../files/platformUris';
import { convertToSharedUri } from '../files/sharedUris';
import { openShareSheet } from '../sharing/openShareSheet';
import { openUrl, type PlatformLauncher } from './platformLauncher';

const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

function isUrl(appPackage: string): boolean {
  return appPackage.includes(':');
}

/** Returns the narrowest type that covers all of `mimeTypes`. */
function findCommonMimeType(mimeTypes: readonly string[]): string {
  const [firstType = 'text/plain'] = mimeTypes;
  if (mimeTypes.every((type) => type === firstType)) {
    return firstType;
  }
  const prefix = firstType.slice(0, firstType.indexOf('/') + 1);
  return mimeTypes.every((type) => type.startsWith(prefix))
    ? `${prefix}*`
    : '*/*';
}

export const androidLauncher: PlatformLauncher = {
  async listApps() {
    const apps = await getAppsModule().listApps();
    return apps.filter(({ appPackage }) => appPackage !== applicationId);
  },

  async isAppInstalled(appPackage) {
    return isUrl(appPackage) || getAppsModule().isAppInstalled(appPackage);
  },

  async getAppIconUri(appPackage) {
    // The library rejects for an unknown package, and returns an empty string
    // for an icon that it cannot draw.
    const iconUri = await getApplicationIconAsync(appPackage).catch(() => '');
    return iconUri || null;
  },

  async openApp(appPackage) {
    if (isUrl(appPackage)) {
      return openUrl(appPackage);
    }
    try {
      openApplication(appPackage);
    } catch (cause) {
      throw new ServiceError(
        'appNotFound',
        `appPackage "${appPackage}" has no launch activity`,
        { cause }
      );
    }
  },

  async sendToApp(appPackage, payload) {
    if (isUrl(appPackage)) {
      return openShareSheet(payload);
    }
    const apps = getAppsModule();
    if (!(await apps.isAppInstalled(appPackage))) {
      throw new ServiceError(
        'appNotFound',
        `appPackage "${appPackage}" is not installed`
      );
    }
    const platformUris = await Promise.all(
      payload.files.map(({ uri }) => resolvePlatformUri(uri))
    );
    const isAccepted = await apps.sendToApp(
      appPackage,
      platformUris.map(convertToSharedUri),
      findCommonMimeType(payload.files.map(({ mimeType }) => mimeType)),
      payload.text
    );
    return isAccepted ? 'shared' : openShareSheet(payload);
  },

  async openDirectory(directoryUri) {
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: await resolvePlatformUri(directoryUri),
        type: DIRECTORY_MIME_TYPE,
        flags: FLAG_ACTIVITY_NEW_TASK,
      });
    } catch (cause) {
      throw new ServiceError(
        'appNotFound',
        `no app opens directoryUri "${directoryUri}"`,
        { cause }
      );
    }
  },
};
