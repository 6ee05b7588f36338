import {
  createTextItem,
  type InputItem,
} from '@tiledrop/mobile/src/models/inputItem';

import type { DeviceState } from '../fakes/deviceState';
import type { FileDescription } from '../fakes/files/fileControls';
import type { PreviewServices } from './services/createPreviewServices';

const LAUNCH_INTENT_KEY = 'tiledrop-launch-intent';

/** A string stands for a text or a link. */
export type ItemDescription = FileDescription | string;

export type Intent<Item = ItemDescription> =
  | { deepLink: string }
  | { selectedText: string }
  | { sharedItems: Item[]; refusedCount?: number };

export type PreviewControls = ReturnType<typeof createPreviewControls>;

function deliverIntent(
  { entryPoints, sharing }: PreviewServices,
  intent: Intent<InputItem>
) {
  if ('deepLink' in intent) entryPoints.openDeepLink(intent.deepLink);
  else if ('selectedText' in intent)
    sharing.requestShorten(intent.selectedText);
  else sharing.receiveShare(intent.sharedItems, intent.refusedCount);
}

/** Delivers the intent that `prepareRestart` stored, before the app listens. */
export function deliverLaunchIntent(services: PreviewServices): void {
  const storedIntent = sessionStorage.getItem(LAUNCH_INTENT_KEY);
  sessionStorage.removeItem(LAUNCH_INTENT_KEY);
  if (storedIntent) deliverIntent(services, JSON.parse(storedIntent));
}

/**
 * Creates the controls that the panel and the flows share. Arguments and
 * results are serializable, because flows call them from another process.
 */
export function createPreviewControls(services: PreviewServices) {
  const { device, disk, files, sharing } = services;

  const createItems = (items: ItemDescription[]): InputItem[] =>
    items.map((item) =>
      typeof item === 'string'
        ? createTextItem(item)
        : files.addTemporaryCopy(item)
    );

  return {
    getState: device.getState,
    setState: (state: Partial<DeviceState>) => device.setState(state),
    setEntitlement: services.billing.setStatus,
    setAppInstalled(appPackage: string, isInstalled: boolean) {
      const otherPackages = device
        .getState()
        .uninstalledAppPackages.filter((name) => name !== appPackage);
      device.setState({
        uninstalledAppPackages: isInstalled
          ? otherPackages
          : [...otherPackages, appPackage],
      });
    },

    createItems,
    sendShare: (items: ItemDescription[], refusedCount?: number) =>
      sharing.receiveShare(createItems(items), refusedCount),
    requestShorten: sharing.requestShorten,
    openDeepLink: services.entryPoints.openDeepLink,
    cancelFromNotification: services.notifications.pressCancel,
    dismissBubble: services.overlay.dismissBubble,
    runBackgroundWork: services.lifecycle.runBackgroundWork,

    addDirectory: files.addDirectory,
    addFile: files.addFile,
    listDirectories: files.listDirectories,
    listFiles: files.listFiles,
    readBytes: files.readBytes,
    revokeGrant: files.revokeGrant,
    emptyCache: files.emptyCache,
    getFreeSpace: files.getFreeSpace,
    setFreeSpace: files.setFreeSpace,
    corruptNextWrite: files.corruptNextWrite,
    failNextWrite: files.failNextWrite,

    /** Kills the app. The next page load starts it with `intent`. */
    async prepareRestart(intent?: Intent) {
      services.process.kill();
      if (intent) {
        const storedIntent =
          'sharedItems' in intent
            ? { ...intent, sharedItems: createItems(intent.sharedItems) }
            : intent;
        sessionStorage.setItem(LAUNCH_INTENT_KEY, JSON.stringify(storedIntent));
      }
      await disk.flush();
    },
  };
}
