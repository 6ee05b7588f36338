import type { DeviceStore } from './deviceState';

/** Runs before an operation such as `files.writeChunk`. Throw to fail it. */
type OperationInterceptor = (operationName: string) => void | Promise<void>;

export type FakeProcess = ReturnType<typeof createFakeProcess>;

/** Represents the app's process, which every I/O operation passes through. */
export function createFakeProcess(device: DeviceStore) {
  let isKilled = false;
  let interceptor: OperationInterceptor | null = null;

  return {
    /** Never settles after `kill`, because a dead process runs no clean-up. */
    async beginOperation(operationName: string): Promise<void> {
      if (!isKilled) await interceptor?.(operationName);
      if (isKilled) await new Promise(() => undefined);
      if (operationName === device.getState().failingOperationName) {
        throw new Error(`Simulated failure of ${operationName}`);
      }
    },
    setInterceptor(nextInterceptor: OperationInterceptor | null) {
      interceptor = nextInterceptor;
    },
    kill() {
      isKilled = true;
    },
  };
}
