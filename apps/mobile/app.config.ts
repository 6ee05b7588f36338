import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

import iosAppCatalogue from './src/device/launcher/iosAppCatalogue.json';

const identifier = 'app.tiledrop';
const brandColor = '#037A7C';
const maxSharedItemCount = 1000;

/** Returns an absolute path, so that another project can extend this config. */
function resolveAsset(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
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
  icon: resolveAsset('icon.png'),
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: brandColor,
    },
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: iosAppCatalogue.map(({ url }) =>
        url.slice(0, url.indexOf(':'))
      ),
    },
  },
  plugins: [
    'expo-background-task',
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
        icon: resolveAsset('notification-icon.png'),
        color: brandColor,
        enableRemoteNotifications: false,
      },
    ],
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
        image: resolveAsset('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: {
          image: resolveAsset('splash-icon.png'),
          backgroundColor: '#212529',
        },
      },
    ],
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['dataSync'] } } },
    ],
  ],
};

export default config;
