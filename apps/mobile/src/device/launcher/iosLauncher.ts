import { Linking } from 'react-native';

import { resolvePlatformUri } from '../files/platformUris';
import { openShareSheet } from '../sharing/openShareSheet';
import iosAppCatalogue from './iosAppCatalogue.json';
import { openUrl, type PlatformLauncher } from './platformLauncher';

// iOS answers only for LSApplicationQueriesSchemes, which app.config.ts builds
// from the same catalogue.
async function isAppInstalled(appPackage: string): Promise<boolean> {
  const isInCatalogue = iosAppCatalogue.some(({ url }) => url === appPackage);
  return !isInCatalogue || Linking.canOpenURL(appPackage);
}

export const iosLauncher: PlatformLauncher = {
  isAppInstalled,
  getAppIconUri: async () => null,
  openApp: openUrl,
  sendToApp: (_appPackage, payload) => openShareSheet(payload),

  async listApps() {
    const installedFlags = await Promise.all(
      iosAppCatalogue.map(({ url }) => isAppInstalled(url))
    );
    return iosAppCatalogue
      .filter((_app, index) => installedFlags[index])
      .map(({ label, url }) => ({ appPackage: url, label }));
  },

  async openDirectory(directoryUri) {
    const fileUri = await resolvePlatformUri(directoryUri);
    // This scheme opens the Files app at a path.
    await openUrl(fileUri.replace('file://', 'shareddocuments://'));
  },
};
