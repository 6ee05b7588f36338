import type { DeviceStore } from './deviceState';
import type { FakeProcess } from './fakeProcess';
import type { FakeDisk } from './files/fakeDisk';

/** Holds the parts of the simulated phone that the fake services share. */
export interface FakeContext {
  device: DeviceStore;
  disk: FakeDisk;
  process: FakeProcess;
  generateUuid: () => string;
}
