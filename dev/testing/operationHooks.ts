import type { FakeServices } from './createFakeServices';

/** Runs `action` just before call number `count` of an operation. */
export function runBefore<Result>(
  { process }: FakeServices,
  operationName: string,
  count: number,
  action: () => Result
): Promise<Result> {
  let callCount = 0;
  return new Promise((resolve) =>
    process.setInterceptor((name) => {
      if (name !== operationName) return;
      callCount += 1;
      if (callCount === count) resolve(action());
    })
  );
}

/** Kills the process just before call number `count` of an operation. */
export function killBefore(
  services: FakeServices,
  operationName: string,
  count = 1
) {
  return runBefore(services, operationName, count, services.process.kill);
}
