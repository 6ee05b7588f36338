import type { Services } from '@tiledrop/mobile/src/services/services';

export interface Operation {
  /** Names the service and its method, as in `files.writeChunk`. */
  name: string;
  parameters: unknown[];
  run(): Promise<unknown>;
}

/** Wraps an operation. It decides whether and when to call `run`. */
export type Interceptor = (operation: Operation) => Promise<unknown>;

const SYNCHRONOUS_METHODS = [
  'getStorageUri',
  'getDisplayUri',
  'getDisplayPath',
];

function interceptMethods<Target extends object>(
  serviceName: string,
  target: Target,
  intercept: Interceptor
): Target {
  const methods = Object.entries(target)
    .filter(([, value]) => typeof value === 'function')
    .filter(([name]) => !SYNCHRONOUS_METHODS.includes(name))
    .map(([name, method]) => [
      name,
      (...parameters: unknown[]) =>
        intercept({
          name: `${serviceName}.${name}`,
          parameters,
          async run() {
            const result = await method(...parameters);
            // These return a reader, a writer or a connection.
            return name.startsWith('open')
              ? interceptMethods(serviceName, result, intercept)
              : result;
          },
        }),
    ]);
  return { ...target, ...Object.fromEntries(methods) };
}

/** Passes each file, database, keychain and upload call through `intercept`. */
export function interceptServices(
  services: Services,
  intercept: Interceptor
): Services {
  const { archives, files, images, openDatabase, secrets, uploads } = services;
  return {
    ...services,
    ...interceptMethods('database', { openDatabase }, intercept),
    archives: interceptMethods('archives', archives, intercept),
    files: interceptMethods('files', files, intercept),
    images: interceptMethods('images', images, intercept),
    secrets: interceptMethods('secrets', secrets, intercept),
    uploads: interceptMethods('network', uploads, intercept),
  };
}
