import { XML } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listSubclasses } from './localModule';
import {
  localModuleDirectory,
  PROJECT_PATHS,
  setUpNativeProject,
} from './nativeProject';

const KOTLIN_DIRECTORY = 'android/src/main/java/app/tiledrop/system';

const getName = (element) => element.$['android:name'];
const getShortName = (element) => getName(element).split('.').pop();
const qualifyClassName = (name) => `app.tiledrop.system.${name}`;

/** Formats an intent filter or query, as in `SEND DEFAULT text/plain`. */
function formatIntent({ action, category = [], data = [] }) {
  const values = data.flatMap((element) => Object.values(element.$));
  return [...[...action, ...category].map(getShortName), ...values].join(' ');
}

describe.each(PROJECT_PATHS)('%s', (projectPath) => {
  const project = setUpNativeProject(projectPath, 'android');
  const isDevelopment = projectPath === 'dev';
  let manifests;

  beforeAll(async () => {
    const gradleDirectories = [
      project.resolvePath('android/app'),
      ...project.expoModules.flatMap(({ projects = [] }) =>
        projects.map(({ sourceDir }) => sourceDir)
      ),
      ...Object.values(project.reactNativeModules).map(
        ({ platforms }) => platforms.android.sourceDir
      ),
    ];
    const documents = await Promise.all(
      [...new Set(gradleDirectories)]
        .map((directory) =>
          path.join(directory, 'src/main/AndroidManifest.xml')
        )
        .filter(existsSync)
        .map((manifestPath) => XML.readXMLAsync({ path: manifestPath }))
    );
    manifests = documents.map(({ manifest }) => manifest);
  });

  const readText = (file) =>
    readFileSync(project.resolvePath(`android/${file}`), 'utf8');

  function listComponents(tag) {
    return manifests.flatMap(
      (manifest) => manifest.application?.[0][tag] ?? []
    );
  }

  function findComponent(tag, shortName) {
    return listComponents(tag).find(
      (element) => getShortName(element) === shortName
    );
  }

  test('requests only the permissions that a feature uses', () => {
    const requests = manifests.flatMap(
      (manifest) => manifest['uses-permission'] ?? []
    );
    const blockedNames = requests
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(getName);
    const mergedRequests = requests.filter(
      (request) => !blockedNames.includes(getName(request))
    );

    expect(new Set(mergedRequests.map(getShortName))).toEqual(
      new Set([
        'ACCESS_NETWORK_STATE',
        'BILLING',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_DATA_SYNC',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
        'WAKE_LOCK',
      ])
    );
  });

  test('needs Android 8, which flattening an image requires', () => {
    expect(readText('gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test('keeps the class names behind error codes in a release build', () => {
    expect(readText('app/proguard-rules.pro')).toContain(
      '-keepnames class * extends expo.modules.kotlin.exception.CodedException'
    );
  });

  test('opts out of backup and of transfer to a new device', () => {
    expect(manifests[0].application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('does not mirror the layout for a right-to-left system language', () => {
    expect(manifests[0].application[0].$['android:supportsRtl']).toBe('false');
  });

  test('does not register with Firebase', () => {
    const autoInit = findComponent(
      'meta-data',
      'firebase_messaging_auto_init_enabled'
    );

    expect(autoInit.$['android:value']).toBe('false');
    expect(
      existsSync(project.resolvePath('android/app/google-services.json'))
    ).toBe(false);
  });

  test('opens from the launcher, links and share menus', () => {
    const filters = findComponent('activity', 'MainActivity')['intent-filter'];

    expect(filters.map(formatIntent)).toEqual([
      'MAIN LAUNCHER',
      `VIEW DEFAULT BROWSABLE tiledrop${isDevelopment ? ' exp+tiledrop' : ''}`,
      'SEND DEFAULT */*',
      'SEND_MULTIPLE DEFAULT */*',
    ]);
  });

  test('keeps one main activity, in any orientation', () => {
    expect(findComponent('activity', 'MainActivity').$).toMatchObject({
      'android:launchMode': 'singleTask',
      'android:screenOrientation': 'unspecified',
    });
  });

  test('keeps the main activity when a keyboard connects', () => {
    const { $: attributes } = findComponent('activity', 'MainActivity');

    expect(attributes['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation'])
    );
  });

  test('discards a replayed intent before the libraries read it', () => {
    expect(readText('app/src/main/java/app/tiledrop/MainActivity.kt')).toMatch(
      /savedInstanceState != null.*makeMainActivity.*super\.onCreate/s
    );
  });

  test('offers "Shorten link" to the selection menu and not to links', () => {
    const activity = findComponent('activity', 'SelectedTextActivity');

    expect(activity.$['android:exported']).toBe('true');
    expect(activity['intent-filter'].map(formatIntent)).toEqual([
      'PROCESS_TEXT DEFAULT text/plain',
    ]);
  });

  test('has a Quick Settings tile that only the system can bind', () => {
    const service = findComponent('service', 'QuickSettingsTileService');

    expect(service.$['android:permission']).toBe(
      'android.permission.BIND_QUICK_SETTINGS_TILE'
    );
    expect(service['intent-filter'].map(formatIntent)).toEqual(['QS_TILE']);
  });

  test('runs tasks in a private data sync service', () => {
    expect(findComponent('service', 'ForegroundService').$).toMatchObject({
      'android:exported': 'false',
      'android:foregroundServiceType': 'dataSync',
    });
  });

  test('declares the service and receiver for background work', () => {
    expect(findComponent('service', 'TaskJobService')).toBeDefined();
    expect(findComponent('receiver', 'TaskBroadcastReceiver')).toBeDefined();
  });

  test('can see launchable apps', () => {
    const intents = manifests.flatMap(({ queries = [] }) =>
      queries.flatMap(({ intent = [] }) => intent)
    );

    expect(intents.map(formatIntent)).toContain('MAIN LAUNCHER');
  });

  test('gives each provider its own authority', () => {
    const authorities = listComponents('provider').map(
      ({ $ }) => $['android:authorities']
    );

    expect(authorities).toContain('${applicationId}.FileSystemFileProvider');
    expect(authorities).toEqual([...new Set(authorities)]);
  });

  test('links every Kotlin module of the local module', () => {
    const { projects } = project.expoModules.find(
      ({ packageName }) => packageName === 'tiledrop-system'
    );

    expect(
      projects[0].modules.map(({ classifier }) => classifier).sort()
    ).toEqual(
      listSubclasses(KOTLIN_DIRECTORY, ['Module']).map(qualifyClassName)
    );
  });

  test('declares every activity and service of the local module', () => {
    const names = [
      ...listComponents('activity'),
      ...listComponents('service'),
    ].map(getName);

    expect(
      names.filter((name) => name.startsWith('app.tiledrop.')).sort()
    ).toEqual(
      listSubclasses(KOTLIN_DIRECTORY, ['Activity', 'TileService']).map(
        qualifyClassName
      )
    );
  });
});

test.each([
  'tiledrop_progress',
  'tiledrop_shortcut_grid',
  'tiledrop_shortcut_shelf',
  'tiledrop_shortcut_tile',
])('ships the drawable %s, which JavaScript names', (name) => {
  expect(
    existsSync(
      path.join(
        localModuleDirectory,
        `android/src/main/res/drawable/${name}.xml`
      )
    )
  ).toBe(true);
});
