const DEVELOPMENT_API_PORT = 3000;

interface ApiUrlSources {
  /** The value of EXPO_PUBLIC_API_URL. */
  configuredUrl: string | undefined;
  /** The `host:port` of Metro, when it serves the bundle. */
  metroHost: string | undefined;
  isDevelopment: boolean;
}

/** A development build defaults to the server on the computer that runs Metro. */
export function resolveApiBaseUrl({
  configuredUrl,
  metroHost,
  isDevelopment,
}: ApiUrlSources): string {
  if (isDevelopment) {
    const { hostname } = new URL(`http://${metroHost ?? 'localhost'}`);
    return configuredUrl || `http://${hostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error('A release build requires EXPO_PUBLIC_API_URL to be an https:// address.');
  }
  return configuredUrl;
}
