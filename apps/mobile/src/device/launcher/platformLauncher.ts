import { Linking } from 'react-native';

import type { LauncherService } from '../../services/launcherService';
import { ServiceError } from '../../services/serviceError';

export type PlatformLauncher = Omit<LauncherService, 'openUrl' | 'previewFile'>;

export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new ServiceError('appNotFound', `no app opens url "${url}"`, {
      cause,
    });
  }
}
