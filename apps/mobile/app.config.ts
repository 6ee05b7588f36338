import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

import iosAppCatalogue from './src/device/launcher/iosAppCatalogue.json';

const identifier = 'app.tiledrop';
const brandColor = '#037A7C';
const maxSharedItemCount = 1000;

/** Returns an absolute path, so that another project can extend this config. */
function resolvePath(relativePath: string): string {
  return path.join(__dirname, relativePath);
}

const config: ExpoConfig = {
  name: 'Tiledrop',
  slug: 'tiledrop',
  scheme: 'tiledrop',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: brandColor,
  icon: resolvePath('assets/icon.png'),
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/monochrome-icon.png'),
      backgroundColor: brandColor,
    },
  },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS 27 allows at most 25 schemes.
      LSApplicationQueriesSchemes: iosAppCatalogue.map(({ url }) =>
        url.slice(0, url.indexOf(':'))
      ),
    },
  },
  plugins: [
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: {
          // react-native-nitro-image fills a bitmap with an API 26 method.
          minSdkVersion: 26,
          // Expo derives an error's `code` from a class name that R8 renames.
          extraProguardRules:
            '-keepnames class * extends expo.modules.kotlin.exception.CodedException',
        },
      },
    ],
    'expo-iap',
    [
      'expo-image-picker',
      {
        photosPermission:
          'Tiledrop uses the photos that you choose to drop on a tile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    'expo-live-activity',
    [
      'expo-notifications',
      {
        icon: resolvePath('assets/notification-icon.png'),
        color: brandColor,
        enableRemoteNotifications: false,
      },
    ],
    // Its backup rules also keep the app's data out of Android's transfer to a
    // new device, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['*/*'],
        androidMultiIntentFilters: ['*/*'],
        iosShareExtensionDisplayName: 'Tiledrop',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsFileWithMaxCount: maxSharedItemCount,
          NSExtensionActivationSupportsImageWithMaxCount: maxSharedItemCount,
          NSExtensionActivationSupportsMovieWithMaxCount: maxSharedItemCount,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: {
          image: resolvePath('assets/splash-icon.png'),
          backgroundColor: '#212529',
        },
      },
    ],
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['dataSync'] } } },
    ],
    resolvePath('plugins/withHardwareKeyboard.ts'),
    resolvePath('plugins/withLeftToRightLayout.ts'),
    resolvePath('plugins/withoutHoistedDevClient.ts'),
    resolvePath('plugins/withoutReplayedIntents.ts'),
    resolvePath('plugins/withoutUnusedCapabilities.ts'),
  ],
};

export default config;
