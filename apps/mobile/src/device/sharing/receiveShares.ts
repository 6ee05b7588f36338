import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import type { IncomingItems } from '../../services/shareService';
import { parseShareEvent } from './parseShareEvent';

// With any other fragment, the library would deliver the link itself as text.
const SHARE_LINK_PATTERN =
  /^[\w.+-]+:\/\/dataUrl=[^#]+#(media|file|weburl|text)$/;

/** Makes the library emit the share that it holds, if any. */
function requestPendingShare(link: string): void {
  Promise.resolve(ShareIntentModule?.getShareIntent(link)).catch(console.error);
}

function watchShareLinks(): void {
  const handleLink = (link: string | null) => {
    if (link && SHARE_LINK_PATTERN.test(link)) {
      requestPendingShare(link);
    }
  };
  handleLink(getLinkingURL());
  addEventListener('url', ({ url }) => handleLink(url));
}

function watchLaunchIntents(): void {
  requestPendingShare('');
  // A share can create a new activity while JavaScript keeps running.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      requestPendingShare('');
    }
  });
}

/** Reports the share that started the app, and every later one. */
export function receiveShares(
  listener: (incoming: IncomingItems) => void
): void {
  ShareIntentModule?.addListener('onChange', ({ value }) => {
    // Android forgets a share once it is emitted; iOS keeps it until cleared.
    if (Platform.OS === 'ios') {
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    }
    parseShareEvent(value).then(listener).catch(console.error);
  });

  if (Platform.OS === 'ios') {
    watchShareLinks();
  } else {
    watchLaunchIntents();
  }
}
