import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileItem } from '../../models/inputItem';
import type { LauncherService } from '../../services/launcherService';
import { ServiceError } from '../../services/serviceError';
import { translateFileErrors } from '../files/fileErrors';
import { resolveReadableUri } from '../files/platformUris';
import { getErrorCode } from '../getErrorCode';
import { androidLauncher } from './androidLauncher';
import { iosLauncher } from './iosLauncher';
import { openUrl } from './platformLauncher';

async function previewFile({ uri, name, mimeType }: FileItem): Promise<void> {
  try {
    const file = new File(await resolveReadableUri(uri));
    await file.preview({ title: name, mimeType });
  } catch (cause) {
    if (getErrorCode(cause) === 'ERR_FILE_PREVIEW_UNSUPPORTED') {
      throw new ServiceError(
        'appNotFound',
        `no app opens mimeType "${mimeType}"`,
        { cause }
      );
    }
    throw cause;
  }
}

export function createLauncherService(): LauncherService {
  return {
    ...(Platform.OS === 'android' ? androidLauncher : iosLauncher),
    openUrl,
    previewFile: (file) => translateFileErrors(() => previewFile(file)),
  };
}
