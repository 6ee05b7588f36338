const BASE_URL_PATTERN = /^(https?):\/\/[^\s/?#]+[^\s?#]*$/i;

/**
 * Returns the server's base URL without a trailing slash. Requires https
 * outside development, because uploads carry the user's secrets.
 */
export function parseApiUrl(
  value: string | undefined,
  { isDevelopment }: { isDevelopment: boolean }
): string {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  const scheme = BASE_URL_PATTERN.exec(apiUrl)?.[1]?.toLowerCase();
  if (!scheme) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's base URL, but is "${apiUrl}"`
    );
  }
  if (scheme !== 'https' && !isDevelopment) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must use https in a release build, but is "${apiUrl}"`
    );
  }
  return apiUrl;
}
