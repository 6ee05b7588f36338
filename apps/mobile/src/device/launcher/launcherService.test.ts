import {
  getApplicationIconAsync,
  openApplication,
  startActivityAsync,
} from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { openShareSheet } from '../sharing/openShareSheet';
import { createLauncherService } from './launcherService';

const mockApps = {
  listApps: jest.fn(),
  isAppInstalled: jest.fn(),
  sendToApp: jest.fn(),
};
const mockPreview = jest.fn();

jest.mock('../../../modules/tiledrop-system/apps', () => ({
  getAppsModule: () => mockApps,
}));
jest.mock('../files/platformUris', () => {
  const resolveUri = async (uri) => uri.replace('storage://', 'file:///');
  return { resolvePlatformUri: resolveUri, resolveReadableUri: resolveUri };
});
jest.mock('../files/storageUris', () => ({}));
jest.mock('../sharing/openShareSheet', () => ({ openShareSheet: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'app.tiledrop' }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.contentUri = uri.replace('file://', 'content://app.tiledrop.files');
    this.preview = (options) => mockPreview(uri, options);
  },
}));
jest.mock('expo-intent-launcher', () => ({
  getApplicationIconAsync: jest.fn(),
  openApplication: jest.fn(),
  startActivityAsync: jest.fn(),
}));

const appNotFound = { code: 'appNotFound' };

function createPayload(...mimeTypes) {
  return {
    files: mimeTypes.map((mimeType, index) => ({
      uri: `storage://cache/${index}`,
      mimeType,
    })),
    text: null,
  };
}

let launcher;

beforeEach(() => {
  jest.resetAllMocks();
  launcher = createLauncherService();
});

test('opens a custom URL as an app', async () => {
  await launcher.openApp('notes://new');

  expect(Linking.openURL).toHaveBeenCalledWith('notes://new');
});

test('reports a URL that no app opens', async () => {
  Linking.openURL.mockRejectedValue(new Error('Could not open URL'));

  await expect(launcher.openApp('notes://new')).rejects.toMatchObject(
    appNotFound
  );
});

test('assumes that the app of a custom URL is installed', async () => {
  Linking.canOpenURL.mockRejectedValue(
    new Error('Add notes to LSApplicationQueriesSchemes')
  );

  expect(await launcher.isAppInstalled('notes://new')).toBe(true);
});

test('previews a file under its display name', async () => {
  await launcher.previewFile({
    uri: 'storage://documents/1',
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(mockPreview).toHaveBeenCalledWith('file:///documents/1', {
    title: 'a.pdf',
    mimeType: 'application/pdf',
  });
});

test('reports a file type that no app previews', async () => {
  mockPreview.mockRejectedValue({ code: 'ERR_FILE_PREVIEW_UNSUPPORTED' });

  await expect(
    launcher.previewFile({ uri: 'storage://documents/1' })
  ).rejects.toMatchObject(appNotFound);
});

test('reports previewing a missing file', async () => {
  mockPreview.mockRejectedValue(new Error('File does not exist'));

  await expect(
    launcher.previewFile({ uri: 'storage://documents/1' })
  ).rejects.toMatchObject({ code: 'fileNotFound' });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    launcher = createLauncherService();
    mockApps.isAppInstalled.mockResolvedValue(true);
    mockApps.sendToApp.mockResolvedValue(true);
  });

  test('leaves Tiledrop out of the list of apps', async () => {
    const otherApp = { appPackage: 'org.zip', label: 'Zip' };
    mockApps.listApps.mockResolvedValue([
      otherApp,
      { appPackage: 'app.tiledrop', label: 'Tiledrop' },
    ]);

    expect(await launcher.listApps()).toEqual([otherApp]);
  });

  test('has no icon when the library cannot draw one', async () => {
    getApplicationIconAsync.mockResolvedValue('');

    expect(await launcher.getAppIconUri('org.mail')).toBeNull();
  });

  test('has no icon for an uninstalled app', async () => {
    getApplicationIconAsync.mockRejectedValue(new Error('Package not found'));

    expect(await launcher.getAppIconUri('org.mail')).toBeNull();
  });

  test('reports opening an uninstalled app', async () => {
    openApplication.mockImplementation(() => {
      throw new Error('Package not found');
    });

    await expect(launcher.openApp('org.mail')).rejects.toMatchObject(
      appNotFound
    );
  });

  test('reports sending to an uninstalled app', async () => {
    mockApps.isAppInstalled.mockResolvedValue(false);

    await expect(
      launcher.sendToApp('org.mail', createPayload())
    ).rejects.toMatchObject(appNotFound);
  });

  test('sends files as content URIs', async () => {
    await launcher.sendToApp('org.mail', createPayload('image/png'));

    expect(mockApps.sendToApp).toHaveBeenCalledWith(
      'org.mail',
      ['content://app.tiledrop.files/cache/0'],
      'image/png',
      null
    );
  });

  test.each([
    [[], 'text/plain'],
    [['image/png', 'image/png'], 'image/png'],
    [['image/png', 'image/jpeg'], 'image/*'],
    [['image/png', 'application/pdf'], '*/*'],
  ])('sends files of the types %j as %s', async (mimeTypes, expectedType) => {
    await launcher.sendToApp('org.mail', createPayload(...mimeTypes));

    expect(mockApps.sendToApp.mock.lastCall[2]).toBe(expectedType);
  });

  test('opens the share sheet when the app does not accept the items', async () => {
    mockApps.sendToApp.mockResolvedValue(false);

    await launcher.sendToApp('org.clock', createPayload('image/png'));

    expect(openShareSheet).toHaveBeenCalledWith(createPayload('image/png'));
  });

  test("opens a directory in the file manager's own task", async () => {
    await launcher.openDirectory('content://docs/tree/1/document/1');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      {
        data: 'content://docs/tree/1/document/1',
        type: 'vnd.android.document/directory',
        flags: 0x10000000,
      }
    );
  });

  test('reports that no file manager opens a directory', async () => {
    startActivityAsync.mockRejectedValue(new Error('No Activity found'));

    await expect(
      launcher.openDirectory('content://docs/tree/1/document/1')
    ).rejects.toMatchObject(appNotFound);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    launcher = createLauncherService();
  });

  test('lists only the installed apps of the catalogue', async () => {
    Linking.canOpenURL.mockImplementation(async (url) => url === 'maps://');

    expect(await launcher.listApps()).toEqual([
      { appPackage: 'maps://', label: 'Maps' },
    ]);
  });

  test('sends through the share sheet', async () => {
    openShareSheet.mockResolvedValue('dismissed');

    expect(
      await launcher.sendToApp('maps://', createPayload('image/png'))
    ).toBe('dismissed');
  });

  test('opens a directory in the Files app', async () => {
    await launcher.openDirectory('file:///Shared/Tax%20%231/');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'shareddocuments:///Shared/Tax%20%231/'
    );
  });
});
