const DEVELOPMENT_SERVER_PORT = 3000;

/**
 * Returns `configuredUrl`, or else the development server on the host that served `bundleUrl`.
 * A release build always has `configuredUrl`: babel.config.js requires it.
 */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  bundleUrl: string,
): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const hostname = new URL(bundleUrl).hostname || 'localhost';
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
