import type { ComponentType } from 'react';

import type { Appearance } from '../models/settings';
import type { ArchiveService } from './archiveService';
import type { BillingService } from './billingService';
import type { ClipboardService } from './clipboardService';
import type { EntryPointService } from './entryPointService';
import type { FileService } from './fileService';
import type { ImageService } from './imageService';
import type { LauncherService } from './launcherService';
import type { LifecycleService } from './lifecycleService';
import type {
  KeyListenerProps,
  SystemDragViewProps,
  SystemDropViewProps,
} from './nativeComponents';
import type { NetworkService } from './networkService';
import type { NotificationService } from './notificationService';
import type { OverlayService } from './overlayService';
import type { PickerService } from './pickerService';
import type { SecretService } from './secretService';
import type { ShareService } from './shareService';
import type { SqlConnection } from './sqlConnection';
import type { UploadService } from './uploadService';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

/** Lists all that the app needs from the device. An entry point supplies it. */
export interface Services {
  platform: 'android' | 'ios';
  appVersion: string;
  /** The base URL of the Tiledrop server, without a trailing slash. */
  apiUrl: string;

  openDatabase: () => Promise<SqlConnection>;
  /** Returns a cryptographically random version 4 UUID. */
  generateUuid: () => string;
  playHaptic: (effect: HapticEffect) => void;
  /** Applies the setting to the keyboard, pickers and other system views. */
  setAppearance: (appearance: Appearance) => void;

  archives: ArchiveService;
  billing: BillingService;
  clipboard: ClipboardService;
  entryPoints: EntryPointService;
  files: FileService;
  images: ImageService;
  launcher: LauncherService;
  lifecycle: LifecycleService;
  network: NetworkService;
  notifications: NotificationService;
  overlay: OverlayService;
  pickers: PickerService;
  secrets: SecretService;
  sharing: ShareService;
  uploads: UploadService;

  KeyListener: ComponentType<KeyListenerProps>;
  SystemDragView: ComponentType<SystemDragViewProps>;
  SystemDropView: ComponentType<SystemDropViewProps>;
}
