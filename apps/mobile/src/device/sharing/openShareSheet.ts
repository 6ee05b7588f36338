import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { ShareService } from '../../services/shareService';
import { resolvePlatformUri } from '../files/platformUris';

// The system shows one sheet at a time, and both libraries track one request.
const runExclusively = pLimit(1);

const presentShareSheet: ShareService['openShareSheet'] = async ({
  files,
  text,
}) => {
  const [firstFile] = files;
  // expo-sharing sends one file, and hides the dismissal that iOS reports.
  if (Platform.OS === 'android' && firstFile && files.length === 1 && !text) {
    await shareAsync(await resolvePlatformUri(firstFile.uri), {
      mimeType: firstFile.mimeType,
    });
    return 'shared';
  }
  if (!firstFile && !text) {
    throw new Error('payload has neither files nor text');
  }

  const urls = await Promise.all(
    files.map(({ uri }) => resolvePlatformUri(uri))
  );
  const { success } = await Share.open({
    // react-native-share throws on Android if `urls` is an empty array.
    ...(firstFile && { urls }),
    ...(text && { message: text }),
    failOnCancel: false,
  });
  // Android's chooser returns RESULT_CANCELED after most completed shares too.
  return success || Platform.OS === 'android' ? 'shared' : 'dismissed';
};

export const openShareSheet: ShareService['openShareSheet'] = (payload) =>
  runExclusively(presentShareSheet, payload);
