import type {
  SystemDragViewProps,
  SystemDropViewProps,
} from '@tiledrop/mobile/src/services/nativeComponents';
import type { Services } from '@tiledrop/mobile/src/services/services';
import { randomUUID } from 'node:crypto';
import { createElement } from 'react';

import {
  createSharedFakes,
  type HostAdapters,
} from '../fakes/createSharedFakes';
import {
  createDeviceStore,
  type DeviceState,
  getStateAfterRestart,
} from '../fakes/deviceState';
import { createFakeProcess } from '../fakes/fakeProcess';
import type { ShareOutcome } from '../fakes/fakeShareService';
import { FakeDisk } from '../fakes/files/fakeDisk';
import { createFakePickerService } from './fakePickerService';
import { sendNodeUpload } from './sendNodeUpload';
import { sharpImageCodec } from './sharpImageCodec';
import { createSqlJsDatabase, type SqlJsDatabase } from './sqlJsDatabase';

interface FakeServicesOptions extends Partial<DeviceState> {
  /** The address of a server that the test started. */
  apiUrl?: string;
  /** Replaces the real image codec or HTTP client. */
  adapters?: Partial<HostAdapters>;
}

export type FakeServices = ReturnType<typeof createSharedFakes> &
  Services & {
    pickers: ReturnType<typeof createFakePickerService>;
    dismissNextShareSheet(): void;
    /**
     * Kills this process and returns the services of the next one. The
     * committed database, files, keychain and persisted grants remain.
     */
    restart(state?: Partial<DeviceState>): FakeServices;
    /** Kills this process and frees the database's WebAssembly memory. */
    dispose(): void;
  };

/** No HTTP client supports this scheme, so a request fails without a socket. */
const UNREACHABLE_API_URL = 'unreachable://server';

/** Renders a host element, so that `fireEvent(view, 'drop', …)` works. */
function NativeView(props: SystemDragViewProps | SystemDropViewProps) {
  return createElement<typeof props>('View', props);
}

function startProcess(
  { apiUrl = UNREACHABLE_API_URL, adapters, ...state }: FakeServicesOptions,
  disk: FakeDisk,
  database: SqlJsDatabase
): FakeServices {
  const device = createDeviceStore(state);
  const process = createFakeProcess(device);
  const shareOutcomes: ShareOutcome[] = [];

  return {
    ...createSharedFakes(
      { device, disk, process, generateUuid: () => randomUUID() },
      {
        imageCodec: sharpImageCodec,
        sendUpload: sendNodeUpload,
        presentShareSheet: async () => shareOutcomes.shift() ?? 'shared',
        ...adapters,
      }
    ),
    apiUrl,
    openDatabase: () => database.openConnection(process),
    pickers: createFakePickerService(),
    SystemDragView: NativeView,
    SystemDropView: NativeView,

    dismissNextShareSheet: () => void shareOutcomes.push('dismissed'),
    restart(nextState) {
      process.kill();
      return startProcess(
        {
          ...getStateAfterRestart(device.getState()),
          ...nextState,
          apiUrl,
          adapters,
        },
        new FakeDisk(disk.listDescendants()),
        database
      );
    },
    dispose() {
      process.kill();
      database.deleteFile();
    },
  };
}

/** Creates the services of a new phone, with controls for tests. */
export function createFakeServices(
  options: FakeServicesOptions = {}
): FakeServices {
  return startProcess(options, new FakeDisk(), createSqlJsDatabase());
}
