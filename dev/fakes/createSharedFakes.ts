import type { Appearance } from '@tiledrop/mobile/src/models/settings';
import type { HapticEffect } from '@tiledrop/mobile/src/services/services';

import { observeField } from './deviceState';
import { createFakeArchiveService } from './fakeArchiveService';
import { createFakeBillingService } from './fakeBillingService';
import { createFakeClipboardService } from './fakeClipboardService';
import type { FakeContext } from './fakeContext';
import { createFakeEntryPointService } from './fakeEntryPointService';
import { createFakeImageService, type ImageCodec } from './fakeImageService';
import { createFakeKeyboard } from './fakeKeyboard';
import { createFakeLauncherService } from './fakeLauncherService';
import { createFakeLifecycleService } from './fakeLifecycleService';
import { createFakeNotificationService } from './fakeNotificationService';
import { createFakeOverlayService } from './fakeOverlayService';
import { createFakeSecretService } from './fakeSecretService';
import {
  createFakeShareService,
  type ShareSheetPresenter,
} from './fakeShareService';
import {
  createFakeUploadService,
  type UploadTransport,
} from './fakeUploadService';
import { createFakeFileService } from './files/fakeFileService';

/** Holds the work that Node and a browser each do in their own way. */
export interface HostAdapters {
  imageCodec: ImageCodec;
  sendUpload: UploadTransport;
  presentShareSheet: ShareSheetPresenter;
}

/** Creates the services that are the same in Jest and in the preview. */
export function createSharedFakes(context: FakeContext, host: HostAdapters) {
  const { device, process, generateUuid } = context;
  const files = createFakeFileService(context);
  const sharing = createFakeShareService(context, host.presentShareSheet);

  return {
    device,
    process,
    platform: device.getState().platform,
    appVersion: '1.0.0',
    generateUuid,
    setAppearance: (appearance: Appearance) => device.setState({ appearance }),
    playHaptic: (effect: HapticEffect) =>
      device.setState(({ haptics }) => ({ haptics: [...haptics, effect] })),

    archives: createFakeArchiveService(context),
    billing: createFakeBillingService(device),
    clipboard: createFakeClipboardService(device, files),
    entryPoints: createFakeEntryPointService(device),
    files,
    images: createFakeImageService(context, host.imageCodec),
    launcher: createFakeLauncherService(context, sharing),
    lifecycle: createFakeLifecycleService(device),
    network: {
      isOnline: async () => device.getState().isOnline,
      onOnlineChange: observeField(device, 'isOnline'),
    },
    notifications: createFakeNotificationService(device),
    overlay: createFakeOverlayService(device),
    secrets: createFakeSecretService(context),
    sharing,
    uploads: createFakeUploadService(context, host.sendUpload),
    ...createFakeKeyboard(),
  };
}
