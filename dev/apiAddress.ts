export const DEFAULT_API_PORT = 8080;

/** Returns the address of the server on the host that served the bundle. */
export function getApiUrl(bundleHostname: string): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return `http://${bundleHostname}:${port}`;
}
