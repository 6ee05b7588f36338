import type { StoreEntitlement } from '@tiledrop/mobile/src/models/entitlement';
import type { Appearance } from '@tiledrop/mobile/src/models/settings';
import type { PurchaseOutcome } from '@tiledrop/mobile/src/services/billingService';
import type { LauncherShortcut } from '@tiledrop/mobile/src/services/entryPointService';
import type { Subscribe } from '@tiledrop/mobile/src/services/events';
import type {
  NotificationContent,
  NotificationPermission,
  ProgressNotification,
} from '@tiledrop/mobile/src/services/notificationService';
import type { OverlayBubble } from '@tiledrop/mobile/src/services/overlayService';
import type {
  HapticEffect,
  Services,
} from '@tiledrop/mobile/src/services/services';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FileContent {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

export interface SentShare {
  /** Null if the items went through the share sheet. */
  appPackage: string | null;
  text: string | null;
  files: FileContent[];
}

interface Launch {
  kind: 'app' | 'directory' | 'url' | 'file' | 'settings';
  /** A package name, a display path, a URL, a file name or a settings page. */
  target: string;
}

/** Holds what survives a restart of the app. */
interface PersistentState {
  platform: Services['platform'];
  isOnline: boolean;
  /** `stalled` holds every upload at 50% until the value changes. */
  uploadSpeed: 'normal' | 'slow' | 'stalled';
  /** Names an operation, such as `database.open`, that always fails. */
  failingOperationName: string | null;
  entitlement: StoreEntitlement;
  hasUsedTrial: boolean;
  billingMode: 'normal' | 'slow' | 'failing';
  purchaseOutcome: PurchaseOutcome;
  /** The user's answer to the notification and overlay permission prompts. */
  permissionAnswer: 'granted' | 'denied';
  notificationPermission: NotificationPermission;
  hasOverlayPermission: boolean;
  uninstalledAppPackages: string[];
  secrets: Record<string, string>;
  clipboardText: string | null;
  resultNotifications: NotificationContent[];
  launcherShortcuts: readonly LauncherShortcut[];
  isBackgroundWorkScheduled: boolean;
}

/** Holds what a restart of the app resets. */
interface ProcessState {
  isForeground: boolean;
  isSplashScreenVisible: boolean;
  clipboardImage: FileContent | null;
  progressNotification: ProgressNotification | null;
  overlayBubble: OverlayBubble | null;
  sentShares: SentShare[];
  launches: Launch[];
  haptics: HapticEffect[];
  appearance: Appearance;
}

export type DeviceState = PersistentState & ProcessState;
export type DeviceStore = StoreApi<DeviceState>;

const INITIAL_PERSISTENT_STATE: PersistentState = {
  platform: 'android',
  isOnline: true,
  uploadSpeed: 'normal',
  failingOperationName: null,
  entitlement: { status: 'none', trialEndsAt: null, expiresAt: null },
  hasUsedTrial: false,
  billingMode: 'normal',
  purchaseOutcome: 'purchased',
  permissionAnswer: 'granted',
  notificationPermission: 'undetermined',
  hasOverlayPermission: false,
  uninstalledAppPackages: [],
  secrets: {},
  clipboardText: null,
  resultNotifications: [],
  launcherShortcuts: [],
  isBackgroundWorkScheduled: false,
};

const INITIAL_PROCESS_STATE: ProcessState = {
  isForeground: true,
  isSplashScreenVisible: true,
  clipboardImage: null,
  progressNotification: null,
  overlayBubble: null,
  sentShares: [],
  launches: [],
  haptics: [],
  appearance: 'system',
};

export function createDeviceStore(state: Partial<DeviceState>): DeviceStore {
  return createStore(() => ({
    ...INITIAL_PERSISTENT_STATE,
    ...INITIAL_PROCESS_STATE,
    ...state,
  }));
}

export function getStateAfterRestart(state: DeviceState): DeviceState {
  return { ...state, ...INITIAL_PROCESS_STATE };
}

export async function recordLaunch(
  device: DeviceStore,
  kind: Launch['kind'],
  target: string
): Promise<void> {
  device.setState(({ launches }) => ({
    launches: [...launches, { kind, target }],
  }));
}

/** Returns an event source for the changes of one field. */
export function observeField<Key extends keyof DeviceState>(
  device: DeviceStore,
  key: Key
): Subscribe<DeviceState[Key]> {
  return (listener) =>
    device.subscribe((state, previousState) => {
      if (state[key] !== previousState[key]) listener(state[key]);
    });
}
