import type { FileItem } from '../models/inputItem';
import type { SharePayload } from './shareService';

export interface InstalledApp {
  /** A package name on Android; a URL such as `mailto:` on iOS. */
  appPackage: string;
  label: string;
}

/** Opens other apps. Rejects with `ServiceError` code `appNotFound`. */
export interface LauncherService {
  /** Lists launchable apps on Android and the URL scheme catalogue on iOS. */
  listApps(): Promise<InstalledApp[]>;
  /** Returns true if the platform cannot tell, as for a custom URL. */
  isAppInstalled(appPackage: string): Promise<boolean>;
  /** Returns a URI for an image view, or null if the platform has no icon. */
  getAppIconUri(appPackage: string): Promise<string | null>;
  /** Opens `appPackage` as a URL if it contains a colon, on both platforms. */
  openApp(appPackage: string): Promise<void>;
  /** Uses the share sheet where the platform cannot address one app. */
  sendToApp(
    appPackage: string,
    payload: SharePayload
  ): Promise<'shared' | 'dismissed'>;
  openDirectory(directoryUri: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  previewFile(file: FileItem): Promise<void>;
}
