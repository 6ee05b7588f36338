import plist from '@expo/plist';
import { readFileSync } from 'node:fs';

import iosAppCatalogue from '../../mobile/src/device/launcher/iosAppCatalogue.json';
import { listSubclasses } from './localModule';
import { PROJECT_PATHS, setUpNativeProject } from './nativeProject';

const APP_GROUP_ENTITLEMENTS = {
  'com.apple.security.application-groups': ['group.app.tiledrop'],
};

describe.each(PROJECT_PATHS)('%s', (projectPath) => {
  const project = setUpNativeProject(projectPath, 'ios');
  const isDevelopment = projectPath === 'dev';

  const readText = (file) =>
    readFileSync(project.resolvePath(`ios/${file}`), 'utf8');
  const readPlist = (file) => plist.parse(readText(file));
  const readInfoPlist = () => readPlist('Tiledrop/Info.plist');

  test('has a usage string only for what it accesses', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription')
    );

    expect(keys).toEqual([
      ...(isDevelopment ? ['NSLocalNetworkUsageDescription'] : []),
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has the app group as its only entitlement', () => {
    expect(readPlist('Tiledrop/Tiledrop.entitlements')).toEqual(
      APP_GROUP_ENTITLEMENTS
    );
  });

  test('shares the app group with the share extension', () => {
    expect(readPlist('ShareExtension/ShareExtension.entitlements')).toEqual(
      APP_GROUP_ENTITLEMENTS
    );
  });

  test('registers its URL schemes', () => {
    const schemes = readInfoPlist().CFBundleURLTypes.flatMap(
      (type) => type.CFBundleURLSchemes
    );

    expect(schemes).toEqual([
      'tiledrop',
      'app.tiledrop',
      ...(isDevelopment ? ['exp+tiledrop'] : []),
    ]);
  });

  test('may query every app in the catalogue', () => {
    const protocols = readInfoPlist().LSApplicationQueriesSchemes.map(
      (scheme) => `${scheme}:`
    );

    expect(protocols).toEqual(
      iosAppCatalogue.map(({ url }) => new URL(url).protocol)
    );
  });

  test('queries no more than the 25 schemes that iOS 27 allows', () => {
    expect(
      readInfoPlist().LSApplicationQueriesSchemes.length
    ).toBeLessThanOrEqual(25);
  });

  test('declares only the background processing task', () => {
    expect(readInfoPlist()).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: [
        'com.expo.modules.backgroundtask.processing',
      ],
    });
  });

  test('can share the screen with the app that a drag comes from', () => {
    expect(readInfoPlist().UIRequiresFullScreen).toBe(false);
    expect(
      readInfoPlist()['UISupportedInterfaceOrientations~ipad']
    ).toHaveLength(4);
  });

  test('follows the system appearance', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });

  test('supports Live Activities', () => {
    expect(readInfoPlist().NSSupportsLiveActivities).toBe(true);
  });

  test('opens the complete deep link from the Live Activity', () => {
    expect(readText('LiveActivity/View+applyWidgetURL.swift')).toContain(
      'widgetURL(URL(string: string))'
    );
  });

  test.each(['share-extension', 'LiveActivity'])(
    'builds the target app.tiledrop.%s',
    (suffix) => {
      expect(readText('Tiledrop.xcodeproj/project.pbxproj')).toContain(
        `PRODUCT_BUNDLE_IDENTIFIER = "app.tiledrop.${suffix}"`
      );
    }
  );

  test('accepts shared text, links, files, images and videos', () => {
    const { NSExtension } = readPlist(
      'ShareExtension/ShareExtension-Info.plist'
    );

    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual(
      {
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsFileWithMaxCount: 1000,
        NSExtensionActivationSupportsImageWithMaxCount: 1000,
        NSExtensionActivationSupportsMovieWithMaxCount: 1000,
      }
    );
  });

  test('leaves the notification delegate to expo-notifications', () => {
    expect(project.expoModules.map(({ packageName }) => packageName)).toContain(
      'expo-notifications'
    );
    expect(Object.keys(project.reactNativeModules)).not.toContain(
      'react-native-notify-kit'
    );
  });

  test('links every Swift module of the local module', () => {
    const { modules } = project.expoModules.find(
      ({ packageName }) => packageName === 'tiledrop-system'
    );

    expect(modules.map((module) => module.class).sort()).toEqual(
      listSubclasses('ios', ['Module'])
    );
  });
});
