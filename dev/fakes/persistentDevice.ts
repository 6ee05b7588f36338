import {
  createDeviceStore,
  type DeviceStore,
  getStateAfterRestart,
} from './deviceState';

export const DEVICE_STORAGE_KEY = 'tiledrop-device';

/** Loads the device state from `storage` and writes every change back. */
export function loadPersistentDevice(
  storage: Pick<Storage, 'getItem' | 'setItem'>
): DeviceStore {
  const device = createDeviceStore(
    JSON.parse(storage.getItem(DEVICE_STORAGE_KEY) ?? '{}')
  );
  device.subscribe((state) =>
    storage.setItem(
      DEVICE_STORAGE_KEY,
      JSON.stringify(getStateAfterRestart(state))
    )
  );
  return device;
}
