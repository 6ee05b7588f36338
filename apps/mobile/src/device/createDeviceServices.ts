import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '../services/services';
import { archiveService } from './archiveService';
import { createBillingService } from './billing/billingService';
import { clipboardService } from './clipboardService';
import { SystemDragView } from './dragAndDrop/SystemDragView';
import { SystemDropView } from './dragAndDrop/SystemDropView';
import { createEntryPointService } from './entryPoints/entryPointService';
import { fileService } from './files/fileService';
import { imageService } from './images/imageService';
import { KeyListener } from './keys/KeyListener';
import { createLauncherService } from './launcher/launcherService';
import { createLifecycleService } from './lifecycle/lifecycleService';
import { createNetworkService } from './networkService';
import { createNotificationService } from './notifications/notificationService';
import { openDatabase } from './openDatabase';
import { createOverlayService } from './overlay/overlayService';
import { pickerService } from './pickerService';
import { playHaptic } from './playHaptic';
import { secretService } from './secretService';
import { setAppearance } from './setAppearance';
import { createShareService } from './sharing/shareService';
import { uploadService } from './uploadService';

/** Creates the phone's services. Call it once: it adds native listeners. */
export function createDeviceServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: nativeApplicationVersion ?? '',
    apiUrl,

    openDatabase,
    generateUuid: randomUUID,
    playHaptic,
    setAppearance,

    archives: archiveService,
    billing: createBillingService(),
    clipboard: clipboardService,
    entryPoints: createEntryPointService(),
    files: fileService,
    images: imageService,
    launcher: createLauncherService(),
    lifecycle: createLifecycleService(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    overlay: createOverlayService(),
    pickers: pickerService,
    secrets: secretService,
    sharing: createShareService(),
    uploads: uploadService,

    KeyListener,
    SystemDragView,
    SystemDropView,
  };
}
