import type { ClipboardService } from '@tiledrop/mobile/src/services/clipboardService';

import { type DeviceStore, observeField } from '../../fakes/deviceState';
import { readBrowserFile } from './browserFiles';

async function importClipboard(device: DeviceStore) {
  const [item] = await navigator.clipboard.read();
  if (item?.types.includes('image/png')) {
    const file = new File([await item.getType('image/png')], 'Image.png', {
      type: 'image/png',
    });
    device.setState({
      clipboardImage: await readBrowserFile(file),
      clipboardText: null,
    });
  } else if (item?.types.includes('text/plain')) {
    const blob = await item.getType('text/plain');
    device.setState({ clipboardImage: null, clipboardText: await blob.text() });
  }
}

async function exportClipboard(text: string | null) {
  if (text !== null) await navigator.clipboard.writeText(text);
}

function reportRefusal(error: unknown) {
  console.info(
    'The browser refused clipboard access; using the simulated clipboard.',
    error
  );
}

/** Synchronises the simulated clipboard with the browser's. */
export function connectBrowserClipboard(
  device: DeviceStore,
  clipboard: ClipboardService
): ClipboardService {
  observeField(
    device,
    'clipboardText'
  )((text) => exportClipboard(text).catch(reportRefusal));
  return {
    ...clipboard,
    async readItem() {
      await importClipboard(device).catch(reportRefusal);
      return clipboard.readItem();
    },
  };
}
