import { openDatabase } from '@tiledrop/mobile/src/device/openDatabase';
import { randomUUID } from 'expo-crypto';

import { createSharedFakes } from '../../fakes/createSharedFakes';
import { createFakeProcess } from '../../fakes/fakeProcess';
import type { ShareSheetPresenter } from '../../fakes/fakeShareService';
import { loadPersistentDevice } from '../../fakes/persistentDevice';
import { ShareSheet } from '../system/ShareSheet';
import { showSystemSheet } from '../system/showSystemSheet';
import { connectBrowserClipboard } from './browserClipboard';
import { createBrowserDragViews } from './browserDragAndDrop';
import { onBrowserKeyPress } from './browserKeyboard';
import { createBrowserPickers } from './browserPickers';
import { canvasImageCodec } from './canvasImageCodec';
import { getObjectUrl } from './displayUris';
import { loadPersistentDisk } from './persistentDisk';
import { sendBrowserUpload } from './sendBrowserUpload';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

const presentShareSheet: ShareSheetPresenter = async (share) => {
  const outcome = await showSystemSheet<'shared'>(
    'System share sheet',
    (close) => <ShareSheet share={share} onSend={() => close('shared')} />
  );
  return outcome ?? 'dismissed';
};

export async function createPreviewServices(apiUrl: string) {
  const device = loadPersistentDevice(localStorage);
  const disk = await loadPersistentDisk();
  const process = createFakeProcess(device);
  const fakes = createSharedFakes(
    { device, disk, process, generateUuid: randomUUID },
    {
      imageCodec: canvasImageCodec,
      sendUpload: sendBrowserUpload,
      presentShareSheet,
    }
  );
  const files = {
    ...fakes.files,
    getDisplayUri: (uri: string) => getObjectUrl(disk, uri),
  };
  onBrowserKeyPress(fakes.pressKey);

  return {
    ...fakes,
    ...createBrowserDragViews(files),
    apiUrl,
    disk,
    files,
    clipboard: connectBrowserClipboard(device, fakes.clipboard),
    pickers: createBrowserPickers(files),
    async openDatabase() {
      await process.beginOperation('database.open');
      return openDatabase();
    },
  };
}
