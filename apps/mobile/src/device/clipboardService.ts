import { lightFormat } from 'date-fns/lightFormat';
import {
  getImageAsync,
  getStringAsync,
  getUrlAsync,
  hasImageAsync,
  setStringAsync,
} from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createTextItem, type FileItem } from '../models/inputItem';
import type { ClipboardService } from '../services/clipboardService';
import { createFileItem } from './files/createFileItem';
import { translateFileErrors } from './files/fileErrors';
import { resolvePlatformUri } from './files/platformUris';
import { generateCacheUri } from './files/storageUris';

async function saveImage(dataUri: string): Promise<FileItem> {
  const uri = generateCacheUri('png');
  const file = new File(await resolvePlatformUri(uri));
  const base64 = dataUri.slice(dataUri.indexOf(',') + 1);
  await translateFileErrors(() => file.write(base64, { encoding: 'base64' }));
  const name = `IMG_${lightFormat(Date.now(), 'yyyyMMdd_HHmmss')}.png`;
  return createFileItem({ uri, name, mimeType: 'image/png' }, 'temporaryCopy');
}

async function readText(): Promise<string | null> {
  const text = await getStringAsync();
  // "Copy Link" can leave a URL with no string on the iOS pasteboard.
  return text === '' && Platform.OS === 'ios' ? getUrlAsync() : text;
}

export const clipboardService: ClipboardService = {
  async readItem() {
    const image = (await hasImageAsync())
      ? await getImageAsync({ format: 'png' })
      : null;
    if (image) {
      return saveImage(image.data);
    }
    const text = await readText();
    return text?.trim() ? createTextItem(text) : null;
  },

  async writeText(text) {
    await setStringAsync(text);
  },
};
