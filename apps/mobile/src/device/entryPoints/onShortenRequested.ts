import { Platform } from 'react-native';

import { getSelectedTextModule } from '../../../modules/tiledrop-system/selectedText';
import type { ShareService } from '../../services/shareService';

export const onShortenRequested: ShareService['onShortenRequested'] = (
  listener
) => {
  // iOS lets no app add to another app's text selection menu.
  if (Platform.OS !== 'android') {
    return () => undefined;
  }
  const selectedText = getSelectedTextModule();

  function deliverText(): void {
    const text = selectedText.takeText();
    if (text !== null) {
      listener(text);
    }
  }

  const subscription = selectedText.addListener('onTextSelected', deliverText);
  deliverText();
  return () => subscription.remove();
};
