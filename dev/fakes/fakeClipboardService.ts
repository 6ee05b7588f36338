import { createTextItem } from '@tiledrop/mobile/src/models/inputItem';
import type { ClipboardService } from '@tiledrop/mobile/src/services/clipboardService';

import type { DeviceStore } from './deviceState';
import type { FakeFileService } from './files/fakeFileService';

/** Creates a clipboard that only the app in the foreground can use. */
export function createFakeClipboardService(
  device: DeviceStore,
  files: FakeFileService
): ClipboardService {
  return {
    async readItem() {
      const { isForeground, clipboardImage, clipboardText } = device.getState();
      if (!isForeground) return null;
      if (clipboardImage) return files.addTemporaryCopy(clipboardImage);
      return clipboardText ? createTextItem(clipboardText) : null;
    },
    async writeText(clipboardText) {
      if (device.getState().isForeground) {
        device.setState({ clipboardText, clipboardImage: null });
      }
    },
  };
}
