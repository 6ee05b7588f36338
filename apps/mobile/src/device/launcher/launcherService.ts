import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import { Linking, Platform } from 'react-native';

import type { FileItem } from '../../models/inputItem';
import type { LauncherService } from '../../services/launcherService';
import { ServiceError } from '../../services/serviceError';
import { resolveReadableUri } from '../files/platformUris';
import { androidLauncher } from './androidLauncher';
import { iosLauncher } from './iosLauncher';
import { openUrl } from './platformLauncher';

async function previewFile({ uri, name, mimeType }: FileItem): Promise<void> {
  try {
    await viewDocument({
      uri: await resolveReadableUri(uri),
      mimeType,
      headerTitle: name,
    });
  } catch (cause) {
    if (
      isErrorWithCode(cause) &&
      cause.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
    ) {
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
    previewFile,
    openSystemSettings: () => Linking.openSettings(),
  };
}
